import { audioOutput } from '../platform/audio-output';
import { audioSession } from '../platform/audio-session';

/** Longer than the longest echo. */
const IDLE_SLEEP_MS = 15_000;

interface Performer {
  pause(): void;
}

let current: Performer | null = null;
let sleepTimer: ReturnType<typeof setTimeout> | undefined;
let stopListening: (() => void) | undefined;

export function pausePlayback(): void {
  current?.pause();
}

/** One player sounds at a time, and an interruption pauses it. */
export function takeStage(performer: Performer): void {
  if (current !== performer) pausePlayback();
  current = performer;
  clearTimeout(sleepTimer);
  stopListening ??= audioSession.onInterruption(pausePlayback);
  // During a call the system refuses.
  audioSession.beginPlayback().catch(() => performer.pause());
}

/** The engine sleeps when it has been silent for a while, to spare the battery. */
export function restStage(performer: Performer, isLeaving = false): void {
  if (current !== performer) return;
  if (isLeaving) current = null;
  clearTimeout(sleepTimer);
  sleepTimer = setTimeout(sleep, IDLE_SLEEP_MS);
}

function sleep(): void {
  audioOutput.sleep().catch(() => {});
}
