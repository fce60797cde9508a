import * as fc from 'fast-check';

import { forwardFrames, reversedFrames } from './flip';
import { isIdrFrame } from './idr';
import { targetSize } from './targetSize';

test.each([
  [1920, 1080, 1280, 720],
  [1080, 1920, 720, 1280],
  [3026, 1386, 1280, 586],
  [1000, 1000, 720, 720],
  [641, 361, 640, 360],
])('%dx%d becomes %dx%d', (width, height, ...wanted) => {
  expect(Object.values(targetSize({ width, height }))).toEqual(wanted);
});

test('any size becomes even, within 720p, no larger and of the same shape', () => {
  const side = fc.integer({ min: 100, max: 8000 });
  const property = fc.property(side, side, (width, height) => {
    const size = targetSize({ width, height });
    const [short, long] = [size.width, size.height].sort((a, b) => a - b);
    expect([short % 2, long % 2, short <= 720, long <= 1280, size.width <= width]).toEqual([
      0,
      0,
      true,
      true,
      true,
    ]);
    expect(Math.abs(size.width * height - size.height * width)).toBeLessThanOrEqual(width + height);
  });
  fc.assert(property, { seed: 5 });
});

test('any pace reverses to the same length, with no gap, at no more than 30.5 fps', () => {
  const durations = fc.array(fc.constantFrom(1 / 240, 1 / 60, 1 / 50, 1 / 30, 1 / 24, 0.5), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  const property = fc.property(durations, (all) => {
    let length = 0;
    const frames = all.map((durationSeconds) => ({
      seconds: (length += durationSeconds) - durationSeconds,
      durationSeconds,
    }));
    const reversed = reversedFrames(forwardFrames(frames, length));
    let clock = 0;
    for (const [index, frame] of reversed.entries()) {
      expect(frame.seconds).toBeCloseTo(clock, 6);
      expect(frame.sourceSeconds).toBeLessThan(reversed[index - 1]?.sourceSeconds ?? Infinity);
      clock += frame.durationSeconds;
    }
    expect(clock).toBeCloseTo(length, 6);
    expect(reversed.length).toBeLessThanOrEqual(length * 30.5 + 2);
  });
  fc.assert(property, { seed: 6 });
});

test.each([24, 29.97, 30, 30.4])('at %d fps every frame is kept', (rate) => {
  const frames = Array.from({ length: 100 }, (_, index) => ({
    seconds: index / rate,
    durationSeconds: 1 / rate,
  }));
  expect(forwardFrames(frames, 100 / rate)).toHaveLength(100);
});

test('only a slice of NAL type 5 is an IDR frame', () => {
  const packet = (...types) =>
    Uint8Array.from(types.flatMap((type) => [0, 0, 0, 2, 0x60 | type, 0]));
  expect(
    [packet(6, 7, 8, 5), packet(6, 1), packet(6), packet()].map((bytes) => isIdrFrame(bytes, 4)),
  ).toEqual([true, false, false, false]);
});
