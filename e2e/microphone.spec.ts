import { decodeChannels } from '../tests/support/ffmpeg';
import { between, hertzOf } from '../tests/support/signal';
import { tone } from '../tests/support/sounds';
import { downloaded, record } from './support/app';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/test';

test.use({ launchOptions: launchOptions({ microphoneWav: tone(30) }) });

test('with a microphone that gives 16 kHz, 1 kHz stays 1 kHz', async ({ page }) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const headset = new AudioContext({ sampleRate: 16_000 });
      const output = headset.createMediaStreamDestination();
      headset.createMediaStreamSource(await open(constraints)).connect(output);
      output.stream.getAudioTracks()[0].getSettings = () => ({ sampleRate: 16_000 });
      return output.stream;
    };
  });
  await page.goto('/');
  await record(page, 3);
  const [sound] = decodeChannels(await downloaded(page));
  // The median, because a busy machine can drop a block between the two contexts.
  const pitches = Array.from({ length: 21 }, (_, i) =>
    hertzOf(between(sound, 0.2 + i / 10, 0.25 + i / 10)),
  );
  expect(pitches.filter(Number.isFinite).sort((a, b) => a - b)[10]).toBeCloseTo(1000, -1);
});
