import { meterLevel } from './level';
import { waveformOf } from './peaks';

const sine = (frames, gainAt) =>
  Float32Array.from({ length: frames }, (_, i) => gainAt(i / frames) * Math.sin(i / 7));

test.each([0.3, 10, 40])('the waveform of %d s follows the louder channel', async (seconds) => {
  const frames = Math.round(seconds * 44100);
  const channels = [sine(frames, (at) => (at < 0.5 ? 0.8 : 0)), sine(frames, () => 0.2)];
  const waveform = await waveformOf({ sampleRate: 44100, channels });
  expect(waveform).toHaveLength(200);
  waveform.forEach((peak, bar) => expect(peak).toBeCloseTo(bar < 100 ? 0.8 : 0.2, 1));
});

test.each([
  [0, 0],
  [0.001, 0],
  [10 ** (-30 / 20), 0.5],
  [-1, 1],
  [2, 1],
])('a peak of %d reads %d on the meter', (peak, level) => {
  expect(meterLevel([peak])).toBeCloseTo(level);
});
