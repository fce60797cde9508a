import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { NEUTRAL_EFFECTS } from '../../src/audio/effectSettings';
import { createPlayer } from '../../src/playback/player';
import { renderPcm } from '../../src/playback/render';
import { hearing } from '../engine/hearing';
import { LIMITS, outOfLimits } from '../engine/limits';
import { MEASUREMENTS } from '../engine/measurements';
import { fakeSpeaker } from './stand-ins/audioApi';

setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc');
const channels = () => [0, 1].map(() => new Float32Array(300 * 44100).fill(0.1));

const hear = hearing(async (frames) => {
  await new Promise((resolve) => setImmediate(resolve));
  return fakeSpeaker.pull(frames);
});

test.each(Object.keys(LIMITS))("the phones' engine: %s", async (name) => {
  const figures = await MEASUREMENTS[name](hear);
  if (process.env.FIGURES) process.stdout.write(`${name} ${JSON.stringify(figures)}\n`);
  expect(outOfLimits(name, figures)).toEqual([]);
});

// Only glibc tells how much is allocated.
const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux(
  '200 seeks and toggles of five minutes do not grow memory, and leaving frees it',
  async () => {
    // The engine and every typed array are allocated with malloc. It frees nodes on a thread of its own.
    const megabytesInUse = async () => {
      for (let round = 0; round < 4; round++) {
        await hear(400);
        collect();
        await new Promise((resolve) => setTimeout(resolve, 40));
      }
      return fakeSpeaker.engineHeapBytes() / 1e6;
    };
    const idle = await megabytesInUse();
    const open = [
      await createPlayer(
        { sampleRate: 44100, channels: channels() },
        { direction: 'reversed', hasEffects: true },
      ),
    ];
    open[0].play();
    const playing = await megabytesInUse();
    for (let count = 0; count < 200; count++) {
      open[0].seek((count * 7919) % 290_000);
      await hear(60);
      open[0].setDirection(count % 2 ? 'reversed' : 'original');
      await hear(60);
    }
    const afterwards = await megabytesInUse();
    open.pop().release();
    const left = await megabytesInUse();
    if (process.env.FIGURES)
      process.stdout.write(`${JSON.stringify({ idle, playing, afterwards, left })}\n`);
    expect(playing - idle).toBeGreaterThan(100);
    expect(playing - idle).toBeLessThan(140);
    expect(afterwards - playing).toBeLessThan(10);
    expect(left - idle).toBeLessThan(20);
  },
);

testOnLinux('rendering five minutes of stereo at half speed needs under 500 MB', async () => {
  const bytesInUse = () => (collect(), collect(), fakeSpeaker.engineHeapBytes());
  const idle = bytesInUse();
  let megabytes;
  fakeSpeaker.onRender = (resultBytes) => (megabytes = (bytesInUse() + resultBytes - idle) / 1e6);
  await renderPcm({ sampleRate: 44100, channels: channels() }, 'reversed', {
    ...NEUTRAL_EFFECTS,
    speed: 0.5,
    echoDepth: 4,
  });
  if (process.env.FIGURES) process.stdout.write(`rendering ${JSON.stringify({ megabytes })}\n`);
  expect(megabytes).toBeGreaterThan(300);
  expect(megabytes).toBeLessThan(500);
});
