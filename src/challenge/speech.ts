import type { Pcm } from '../audio/pcm';
import { breathe, inChunks, type Task } from '../core/task';
import { BIN_COUNT, BIN_HERTZ, powerSpectra } from './spectrum';

const REGION_EDGES_HERTZ = [750, 1300, 2200];
/** A frame is speech when it is this far above the room's noise and this near to the loud frames. */
const SPEECH = { overNoise: 1.7, underLoud: 0.003 };

/** The frames of a clip in which something is said. */
export interface Speech {
  spectra: Float32Array;
  frames: number[];
  /** The room's own power in each bin. */
  noise: Float32Array;
}

export async function speechOf(pcm: Pcm, task: Task): Promise<Speech> {
  const spectra = await powerSpectra(pcm, task);
  const powers = new Float32Array(spectra.length / BIN_COUNT);
  const noise = new Float32Array(BIN_COUNT);
  const sumFrames = (start: number, end: number) => {
    for (let at = start * BIN_COUNT; at < end * BIN_COUNT; at++)
      powers[(at / BIN_COUNT) | 0] += spectra[at];
  };
  await inChunks(powers.length, 128, sumFrames, task);
  const sorted = powers.slice().sort();
  const [quiet, loud] = [0.08, 0.95].map((share) => sorted[Math.floor(share * sorted.length)]);
  const all = Array.from(powers.keys());
  const quietFrames = all.filter((frame) => powers[frame] <= quiet);
  for (const frame of quietFrames) {
    await breathe(task);
    for (let bin = 0; bin < BIN_COUNT; bin++)
      noise[bin] += spectra[frame * BIN_COUNT + bin] / quietFrames.length;
  }
  const threshold = Math.max(quiet * SPEECH.overNoise, loud * SPEECH.underLoud);
  return { spectra, noise, frames: all.filter((frame) => powers[frame] > threshold) };
}

/** How much the sound moves between the regions of the spectrum. Words do; a hum or a hiss does not. */
export async function articulationOf({ spectra, frames }: Speech, task: Task): Promise<number> {
  const edges = [0, ...REGION_EDGES_HERTZ.map((hertz) => Math.round(hertz / BIN_HERTZ)), BIN_COUNT];
  const meanShape = edges.slice(1).map(() => 0);
  let totalWeight = 0;
  const addFrames = (start: number, end: number) => {
    for (const frame of frames.slice(start, end)) {
      let framePower = 0;
      for (let region = 0; region < meanShape.length; region++) {
        let power = 0;
        for (let bin = edges[region]; bin < edges[region + 1]; bin++)
          power += spectra[frame * BIN_COUNT + bin];
        meanShape[region] += Math.sqrt(power);
        framePower += power;
      }
      totalWeight += Math.sqrt(framePower);
    }
  };
  await inChunks(frames.length, 128, addFrames, task);
  // Each frame's shape has length 1, so their mean is the shorter the more they differ.
  return Math.sqrt(Math.max(0, 1 - Math.hypot(...meanShape) / totalWeight));
}
