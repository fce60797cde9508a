import { inChunks, type Task } from '../core/task';
import { FEATURE_COUNT } from './features';

/** How far, in frames, the attempt may run ahead or behind an even pace. */
const REACH = { share: 0.18, min: 12, max: 40 };
/** What it costs to hold one side still. Without it, any two phrases can be bent to fit. */
const STALL_COST = 0.15;
const CHUNK_CELLS = 2000;

const [BOTH, SOURCE, ATTEMPT] = [0, 1, 2];

/** By dynamic time warping: for each source frame, how like the attempt is there, from -1 to 1. */
export async function alignedSimilarity(source: Float32Array, attempt: Float32Array, task: Task) {
  const [rows, columns] = [source.length / FEATURE_COUNT, attempt.length / FEATURE_COUNT];
  const slope = (columns - 1) / (rows - 1);
  const reach = Math.ceil(
    Math.max(REACH.min, slope + 1, Math.min(REACH.max, REACH.share * columns)),
  );
  const width = 2 * reach + 1;
  const firstColumnOf = (row: number) => Math.round(row * slope) - reach;
  const likeness = new Float32Array(rows * width);
  const steps = new Uint8Array(rows * width);
  // Both are one column to the right, so that there is a place before the first.
  let above = new Float32Array(columns + 1).fill(-Infinity);
  let totals = new Float32Array(columns + 1).fill(-Infinity);
  above[0] = 0;

  const fillRows = (start: number, end: number) => {
    for (let row = start; row < end; row++) {
      const first = firstColumnOf(row);
      const [from, to] = [Math.max(0, first), Math.min(columns, first + width)];
      totals[from] = -Infinity;
      for (let column = from; column < to; column++) {
        let cosine = 0;
        for (
          let a = row * FEATURE_COUNT, b = column * FEATURE_COUNT, last = a + FEATURE_COUNT;
          a < last;
          a += 2, b += 2
        ) {
          cosine += source[a] * attempt[b] + source[a + 1] * attempt[b + 1];
        }
        // A step on both sides counts twice, so that every path has the same weight.
        let best = above[column] + 2 * cosine;
        let step = BOTH;
        const stalled = cosine - STALL_COST;
        if (above[column + 1] + stalled > best) {
          best = above[column + 1] + stalled;
          step = SOURCE;
        }
        if (totals[column] + stalled > best) {
          best = totals[column] + stalled;
          step = ATTEMPT;
        }
        totals[column + 1] = best;
        likeness[row * width + column - first] = cosine;
        steps[row * width + column - first] = step;
      }
      [above, totals] = [totals, above];
    }
  };
  await inChunks(rows, Math.ceil(CHUNK_CELLS / width), fillRows, task);

  const byFrame = new Float32Array(rows);
  for (let row = rows - 1, column = columns - 1; row >= 0 && column >= 0;) {
    const cell = row * width + column - firstColumnOf(row);
    byFrame[row] = likeness[cell];
    if (steps[cell] !== ATTEMPT) row--;
    if (steps[cell] !== SOURCE) column--;
  }
  return { overall: above[columns] / (rows + columns), byFrame };
}
