import { inChunks, type Task } from '../core/task';
import { frameCountOf, type Pcm } from './pcm';

const WAVEFORM_LENGTH = 200;
/** A picture needs a bar's height, not its exact peak; this bounds the work where there is no JIT. */
const MAX_READS_PER_BAR = 2048;

/** The heights, 0 to 1, of `barCount` equal stretches of the sound. */
export async function peaksOf(pcm: Pcm, barCount: number, task?: Task): Promise<number[]> {
  const framesPerBar = frameCountOf(pcm) / barCount;
  // An odd step does not lock onto the period of a tone as easily.
  const step = Math.ceil(framesPerBar / MAX_READS_PER_BAR) | 1;
  const peaks: number[] = [];
  const measureBar = (bar: number) => {
    const [start, end] = [Math.floor(bar * framesPerBar), Math.floor((bar + 1) * framesPerBar)];
    let peak = 0;
    for (const channel of pcm.channels) {
      for (let frame = start; frame < end; frame += step) {
        const sample = channel[frame];
        if (sample > peak) peak = sample;
        else if (-sample > peak) peak = -sample;
      }
    }
    peaks.push(Math.min(1, peak));
  };
  await inChunks(barCount, 1, measureBar, task);
  return peaks;
}

/** The small waveform that a take's record holds. */
export async function waveformOf(pcm: Pcm, task?: Task): Promise<number[]> {
  const peaks = await peaksOf(pcm, WAVEFORM_LENGTH, task);
  return peaks.map((peak) => Math.round(peak * 1000) / 1000);
}
