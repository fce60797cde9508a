import type { Pcm } from '../audio/pcm';
import { clamp } from '../core/clamp';
import type { Task } from '../core/task';
import type { TimeRange } from '../core/time';
import { alignedSimilarity } from './align';
import { FEATURE_COUNT, featuresOf } from './features';
import { FRAME_MS } from './spectrum';
import { articulationOf, speechOf, type Speech } from './speech';

const MIN_SPEECH_FRAMES = 5;
/** How much higher the attempt's formants may lie than the source's: from a child's copy of a man to the reverse. */
const WARP = { step: 1.15, maxSteps: 2 };
/** One rotation of a long phrase already gives a steady figure. */
const ROTATIONS = { short: [0.35, 0.5, 0.65], long: [0.5], longFromFrames: 200 };
/** Not all of it: a phrase that repeats itself also fits when it is rotated. */
const CHANCE_WEIGHT = 0.75;
/** Any two single words are somewhat alike, so a phrase of fewer frames has to fit better. */
const SHORT_PHRASE = { frames: 80, doubt: 0.12 };
/** From similarity beyond chance to points. */
const SCALE = [
  [0.04, 0],
  [0.13, 20],
  [0.2, 42],
  [0.27, 72],
  [0.35, 84],
  [0.5, 94],
  [0.65, 100],
];
/** An attempt's articulation, as a share of the source's, for no points and for all of them. */
const ARTICULATION = { none: 0.15, full: 0.4 };

export interface Verdict {
  /** From 0 to 100. */
  score: number;
  /** The same for each piece asked about. */
  marks: number[];
}

function onScale(excess: number): number {
  const upper = SCALE.findIndex(([at]) => at >= excess);
  if (upper <= 0) return upper === 0 ? 0 : 100;
  const [[fromAt, from], [toAt, to]] = [SCALE[upper - 1], SCALE[upper]];
  return from + ((to - from) * (excess - fromAt)) / (toAt - fromAt);
}

/** Starts with voices of one size, and goes on in whichever direction fits better. */
async function bestMatch(said: Speech, echoed: Speech, task: Task) {
  const matchAt = async (steps: number) => {
    // Half the warp goes each way, so that neither side runs out of spectrum.
    const half = WARP.step ** (steps / 2);
    const sides = [await featuresOf(said, 1 / half, task), await featuresOf(echoed, half, task)];
    return { sides, ...(await alignedSimilarity(sides[0], sides[1], task)) };
  };
  const level = await matchAt(0);
  let best = level;
  for (const direction of [1, -1]) {
    for (let steps = 1; steps <= WARP.maxSteps; steps++) {
      const match = await matchAt(direction * steps);
      if (match.overall <= best.overall) break;
      best = match;
    }
    if (best !== level) break;
  }
  return best;
}

/** How well the same sounds fit in the wrong order: what this voice in this room gets for nothing. */
async function chanceSimilarity(
  source: Float32Array,
  attempt: Float32Array,
  task: Task,
): Promise<number> {
  const isLong = attempt.length / FEATURE_COUNT >= ROTATIONS.longFromFrames;
  const shares = isLong ? ROTATIONS.long : ROTATIONS.short;
  let sum = 0;
  for (const share of shares) {
    const cut = Math.round((share * attempt.length) / FEATURE_COUNT) * FEATURE_COUNT;
    const rotated = new Float32Array(attempt.length);
    rotated.set(attempt.subarray(cut));
    rotated.set(attempt.subarray(0, cut), attempt.length - cut);
    sum += (await alignedSimilarity(source, rotated, task)).overall;
  }
  return sum / shares.length;
}

/** How well `flipped` says what `source` says, whoever speaks. `pieces` are in the source's time. */
export async function scoreAttempt(
  source: Pcm,
  flipped: Pcm,
  pieces: readonly TimeRange[] = [],
  task: Task = {},
): Promise<Verdict> {
  const [said, echoed] = [await speechOf(source, task), await speechOf(flipped, task)];
  if (Math.min(said.frames.length, echoed.frames.length) < MIN_SPEECH_FRAMES) {
    return { score: 0, marks: pieces.map(() => 0) };
  }
  const best = await bestMatch(said, echoed, task);
  const chance = await chanceSimilarity(best.sides[0], best.sides[1], task);
  const articulation =
    (await articulationOf(echoed, task)) / ((await articulationOf(said, task)) || 1e-9);
  const spoken = clamp(
    (articulation - ARTICULATION.none) / (ARTICULATION.full - ARTICULATION.none),
    0,
    1,
  );
  const doubt = SHORT_PHRASE.doubt * Math.max(0, 1 - said.frames.length / SHORT_PHRASE.frames);
  const toScore = (similarity: number) =>
    Math.round(spoken * onScale(similarity - CHANCE_WEIGHT * chance - doubt));
  const marks = pieces.map(({ startMs, endMs }) => {
    const isInside = (index: number) =>
      said.frames[index] * FRAME_MS >= startMs && said.frames[index] * FRAME_MS < endMs;
    const inside = best.byFrame.filter((_, index) => isInside(index));
    return toScore(
      inside.length ? inside.reduce((sum, value) => sum + value) / inside.length : best.overall,
    );
  });
  return { score: toScore(best.overall), marks };
}
