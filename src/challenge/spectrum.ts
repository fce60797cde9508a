import { frameCountOf, SAMPLE_RATE, type Pcm } from '../audio/pcm';
import { inChunks, type Task } from '../core/task';

const DECIMATION = 5;
const HALF_TAPS = 10;
const FILTER_TAPS = 2 * HALF_TAPS + 1;
const FFT_SIZE = 256;
export const BIN_COUNT = FFT_SIZE / 2;
export const BIN_HERTZ = SAMPLE_RATE / DECIMATION / FFT_SIZE;
const HOP = 176;
export const FRAME_MS = (1000 * HOP * DECIMATION) / SAMPLE_RATE;
const PRE_EMPHASIS = 0.9;

const table = (length: number, value: (index: number) => number) =>
  Float32Array.from({ length }, (_, index) => value(index));
const hann = (index: number, length: number) => Math.sin((Math.PI * (index + 0.5)) / length) ** 2;

const LOW_PASS = table(FILTER_TAPS, (tap) => {
  const x = (Math.PI * (tap - HALF_TAPS)) / DECIMATION;
  return (hann(tap, FILTER_TAPS) * (x === 0 ? 1 : Math.sin(x) / x)) / DECIMATION;
});
const WINDOW = table(FFT_SIZE, (index) => hann(index, FFT_SIZE));
const COSINES = table(BIN_COUNT, (index) => Math.cos((2 * Math.PI * index) / FFT_SIZE));
const SINES = table(BIN_COUNT, (index) => -Math.sin((2 * Math.PI * index) / FFT_SIZE));
const BIT_REVERSED = Uint8Array.from({ length: FFT_SIZE }, (_, index) =>
  parseInt([...index.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

/** Mono at 8.8 kHz, which holds what tells words apart, with the bass turned down. */
async function speechBand(pcm: Pcm, task: Task): Promise<Float32Array> {
  const length = Math.max(0, Math.floor((frameCountOf(pcm) - FILTER_TAPS) / DECIMATION));
  const band = new Float32Array(length);
  for (const channel of pcm.channels) {
    let previous = 0;
    const filter = (start: number, end: number) => {
      for (let index = start; index < end; index++) {
        // The filter is symmetric, so its two halves share their weights.
        const middle = index * DECIMATION + HALF_TAPS;
        let sum = LOW_PASS[HALF_TAPS] * channel[middle];
        for (let reach = 1; reach <= HALF_TAPS; reach++) {
          sum += LOW_PASS[HALF_TAPS + reach] * (channel[middle - reach] + channel[middle + reach]);
        }
        band[index] += sum - PRE_EMPHASIS * previous;
        previous = sum;
      }
    };
    await inChunks(length, 4096, filter, task);
  }
  return band;
}

/** In place, on input that is already in bit-reversed order. */
function fft(real: Float32Array, imaginary: Float32Array): void {
  for (let half = 1; half < FFT_SIZE; half *= 2) {
    for (let k = 0; k < half; k++) {
      const cosine = COSINES[(k * BIN_COUNT) / half];
      const sine = SINES[(k * BIN_COUNT) / half];
      for (let a = k, b = k + half; a < FFT_SIZE; a += 2 * half, b += 2 * half) {
        const x = real[b] * cosine - imaginary[b] * sine;
        const y = real[b] * sine + imaginary[b] * cosine;
        real[b] = real[a] - x;
        imaginary[b] = imaginary[a] - y;
        real[a] += x;
        imaginary[a] += y;
      }
    }
  }
}

/** The power in each bin of each frame, frame after frame. */
export async function powerSpectra(pcm: Pcm, task: Task): Promise<Float32Array> {
  const band = await speechBand(pcm, task);
  const frameCount = Math.max(0, Math.floor((band.length - FFT_SIZE) / HOP) + 1);
  const spectra = new Float32Array(frameCount * BIN_COUNT);
  const [real, imaginary] = [new Float32Array(FFT_SIZE), new Float32Array(FFT_SIZE)];
  // One transform does two real frames, one in each part.
  const transformPairs = (start: number, end: number) => {
    for (let frame = start; frame < end; frame += 2) {
      const next = Math.min(frame + 1, frameCount - 1);
      for (let index = 0; index < FFT_SIZE; index++) {
        real[BIT_REVERSED[index]] = band[frame * HOP + index] * WINDOW[index];
        imaginary[BIT_REVERSED[index]] = band[next * HOP + index] * WINDOW[index];
      }
      fft(real, imaginary);
      for (let bin = 1; bin < BIN_COUNT; bin++) {
        const mirror = FFT_SIZE - bin;
        const a = real[bin] + real[mirror];
        const b = imaginary[bin] - imaginary[mirror];
        const c = imaginary[bin] + imaginary[mirror];
        const d = real[bin] - real[mirror];
        spectra[frame * BIN_COUNT + bin] = a * a + b * b;
        spectra[next * BIN_COUNT + bin] = next === frame ? a * a + b * b : c * c + d * d;
      }
    }
  };
  await inChunks(frameCount, 16, transformPairs, task);
  return spectra;
}
