import { breathe, inChunks, type Task } from '../core/task';
import { BIN_COUNT, BIN_HERTZ } from './spectrum';
import type { Speech } from './speech';

const BAND_COUNT = 18;
const BAND_RANGE_HERTZ = { low: 280, high: 3700 };
const CEPSTRUM_COUNT = 10;
export const FEATURE_COUNT = 2 * CEPSTRUM_COUNT;
const DELTA_WEIGHT = 0.8;
const DETAIL_DISCOUNT = 0.2;
/** Each band is levelled off this far below its usual level, so that room noise does not count. */
const FLOOR_SHARE = 0.01;

const toMel = (hertz: number) => Math.log(1 + hertz / 700);

/** Triangles on the mel scale. `warp` moves them as a shorter or longer vocal tract moves formants. */
function melFilters(warp: number): { firstBin: number; weights: Float32Array }[] {
  const [low, high] = [toMel(BAND_RANGE_HERTZ.low), toMel(BAND_RANGE_HERTZ.high)];
  const edge = (index: number) => {
    const hertz = 700 * (Math.exp(low + ((high - low) * index) / (BAND_COUNT + 1)) - 1);
    return Math.min(BIN_COUNT - 1 - (BAND_COUNT + 1 - index), (warp * hertz) / BIN_HERTZ);
  };
  return Array.from({ length: BAND_COUNT }, (_, band) => {
    const [from, peak, to] = [edge(band), edge(band + 1), edge(band + 2)];
    const firstBin = Math.ceil(from);
    const weights = Float32Array.from({ length: Math.floor(to) - firstBin + 1 }, (_weight, index) =>
      Math.min((firstBin + index - from) / (peak - from), (to - firstBin - index) / (to - peak)),
    );
    return { firstBin, weights };
  });
}

const DCT = Float32Array.from({ length: CEPSTRUM_COUNT * BAND_COUNT }, (_, at) =>
  Math.cos((Math.PI * Math.floor(at / BAND_COUNT) * ((at % BAND_COUNT) + 0.5)) / BAND_COUNT),
);

async function bandPowers({ spectra, frames, noise }: Speech, warp: number, task: Task) {
  const filters = melFilters(warp);
  const noises = filters.map(({ firstBin, weights }) =>
    weights.reduce((sum, weight, index) => sum + weight * noise[firstBin + index], 0),
  );
  const powers = new Float32Array(frames.length * BAND_COUNT);
  const means = new Float32Array(BAND_COUNT);
  const filterFrames = (start: number, end: number) => {
    for (let frame = start; frame < end; frame++) {
      for (let band = 0; band < BAND_COUNT; band++) {
        const { firstBin, weights } = filters[band];
        const at = frames[frame] * BIN_COUNT + firstBin;
        let sum = 0;
        for (let index = 0; index < weights.length; index++)
          sum += weights[index] * spectra[at + index];
        powers[frame * BAND_COUNT + band] = sum;
        means[band] += sum / frames.length;
      }
    }
  };
  await inChunks(frames.length, 128, filterFrames, task);
  const floors = means.map((mean, band) => FLOOR_SHARE * mean + noises[band] / 2 + 1e-12);
  return { powers, floors };
}

/** Gives a column no mean and a spread of `weight`. That removes the voice's and the room's colour. */
function normalise(features: Float32Array, column: number, weight: number): void {
  const count = features.length / FEATURE_COUNT;
  let [sum, squares] = [0, 0];
  for (let at = column; at < features.length; at += FEATURE_COUNT) {
    sum += features[at];
    squares += features[at] * features[at];
  }
  const mean = sum / count;
  const scale = weight / (Math.max(0, squares / count - mean * mean) + 1e-6) ** 0.5;
  for (let at = column; at < features.length; at += FEATURE_COUNT)
    features[at] = (features[at] - mean) * scale;
}

/** For each speech frame, the spectrum's broad shape and how it moves, as a vector of length 1. */
export async function featuresOf(speech: Speech, warp: number, task: Task): Promise<Float32Array> {
  const { powers, floors } = await bandPowers(speech, warp, task);
  const count = speech.frames.length;
  const features = new Float32Array(count * FEATURE_COUNT);
  const toCepstra = (start: number, end: number) => {
    for (let frame = start; frame < end; frame++) {
      for (let band = 0; band < BAND_COUNT; band++) {
        const level = Math.log(powers[frame * BAND_COUNT + band] + floors[band]);
        for (let order = 0; order < CEPSTRUM_COUNT; order++) {
          features[frame * FEATURE_COUNT + order] += level * DCT[order * BAND_COUNT + band];
        }
      }
    }
  };
  await inChunks(count, 128, toCepstra, task);
  for (let order = 0; order < CEPSTRUM_COUNT; order++) {
    await breathe(task);
    const at = (frame: number) =>
      features[Math.max(0, Math.min(count - 1, frame)) * FEATURE_COUNT + order];
    for (let frame = 0; frame < count; frame++) {
      features[frame * FEATURE_COUNT + CEPSTRUM_COUNT + order] =
        at(frame + 1) - at(frame - 1) + 0.5 * (at(frame + 2) - at(frame - 2));
    }
    // The finer the detail, the more it tells of the speaker rather than the words.
    const weight = 1 / (1 + DETAIL_DISCOUNT * order);
    normalise(features, order, weight);
    normalise(features, CEPSTRUM_COUNT + order, weight * DELTA_WEIGHT);
  }
  const toUnitLength = (start: number, end: number) => {
    for (let from = start * FEATURE_COUNT; from < end * FEATURE_COUNT; from += FEATURE_COUNT) {
      let squares = 1e-9;
      for (let at = from; at < from + FEATURE_COUNT; at++) squares += features[at] * features[at];
      const scale = 1 / Math.sqrt(squares);
      for (let at = from; at < from + FEATURE_COUNT; at++) features[at] *= scale;
    }
  };
  await inChunks(count, 256, toUnitLength, task);
  return features;
}
