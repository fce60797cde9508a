export const MAX_FRAME_RATE = 30;
/** Phones record "30 fps" a little unevenly. */
const TOLERATED_FRAME_RATE = 30.5;
/** Containers round times, Matroska to a millisecond. */
const ROUNDING_SECONDS = 0.0011;

export interface FrameTime {
  seconds: number;
  durationSeconds: number;
}

/** The source's frame at `sourceSeconds`, shown at `seconds`. */
export interface PlannedFrame extends FrameTime {
  sourceSeconds: number;
}

/** Which thirtieth of a second a time falls in. */
function slotOf(seconds: number): number {
  return Math.floor((seconds + ROUNDING_SECONDS) * MAX_FRAME_RATE);
}

/** Whether any second holds more frames than the cap allows. */
function isTooFast(times: readonly number[]): boolean {
  const span = Math.min(MAX_FRAME_RATE, times.length - 1);
  const shortest = span / TOLERATED_FRAME_RATE - ROUNDING_SECONDS;
  return times.some((time, index) => index >= span && time - times[index - span] < shortest);
}

/** The clip from zero to `lengthSeconds` at no more than 30 fps, each frame lasting until the next. */
export function forwardFrames(frames: readonly FrameTime[], lengthSeconds: number): PlannedFrame[] {
  const origin = frames[0].seconds;
  const times = frames.map(({ seconds }) => seconds - origin);
  const thins = isTooFast(times);
  const kept = frames
    .map((frame, index) => ({
      sourceSeconds: frame.seconds,
      seconds: thins ? slotOf(times[index]) / MAX_FRAME_RATE : times[index],
    }))
    .filter(({ seconds }, index, all) => index === 0 || seconds > all[index - 1].seconds)
    .filter(({ seconds }, index) => index === 0 || seconds < lengthSeconds - ROUNDING_SECONDS);
  return kept.map((frame, index) => ({
    ...frame,
    durationSeconds: (kept[index + 1]?.seconds ?? lengthSeconds) - frame.seconds,
  }));
}

/** The same frames last to first, each as long as before. */
export function reversedFrames(forward: readonly PlannedFrame[]): PlannedFrame[] {
  const endOf = ({ seconds, durationSeconds }: FrameTime) => seconds + durationSeconds;
  const lengthSeconds = endOf(forward[forward.length - 1]);
  return forward.map((frame) => ({ ...frame, seconds: lengthSeconds - endOf(frame) })).reverse();
}
