import * as fc from 'fast-check';

import { sourceOf } from './pcm';

const stereo = fc
  .float32Array({ noNaN: true, minLength: 1, maxLength: 300 })
  .map((left) => ({ sampleRate: 44100, channels: [left, left.map((sample) => -sample)] }));
const reversed = (pcm) => ({ ...pcm, channels: sourceOf(pcm, 'reversed').read(0, Infinity) });

test('reversal mirrors each channel on its own', () => {
  const channels = [Float32Array.of(1, 2, 3), Float32Array.of(4, 5, 6)];
  expect(reversed({ sampleRate: 44100, channels }).channels).toEqual([
    Float32Array.of(3, 2, 1),
    Float32Array.of(6, 5, 4),
  ]);
  expect(channels[0]).toEqual(Float32Array.of(1, 2, 3));
});

test('reversing twice is the identity', () => {
  fc.assert(
    fc.property(stereo, (pcm) => {
      expect(reversed(reversed(pcm))).toEqual(pcm);
    }),
    { seed: 1 },
  );
});

test('any piece of a reversed source is that piece of the whole reversal', () => {
  fc.assert(
    fc.property(stereo, fc.nat(320), fc.nat(320), (pcm, start, length) => {
      expect(sourceOf(pcm, 'reversed').read(start, start + length)).toEqual(
        reversed(pcm).channels.map((channel) => channel.slice(start, start + length)),
      );
    }),
    { seed: 2 },
  );
});
