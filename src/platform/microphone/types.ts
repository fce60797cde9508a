import type { AppError } from '../../core/errors';
import type { AppPath } from '../files/types';

export interface CaptureListener {
  /** Every 50 to 100 ms, with what was just recorded. */
  onSamples(samples: ArrayLike<number>, sampleRate: number): void;
  /** The capture cannot go on: the microphone was taken away, or a write failed with `error`. */
  onLost(error?: AppError): void;
}

export interface Capture {
  /** Resolves once everything recorded is in the file. It does not reject. */
  stop(): Promise<void>;
}

export interface Microphone {
  /** Shows the system's prompt the first time. Rejects with MICROPHONE_DENIED. */
  requestAccess(): Promise<void>;
  /** Streams a mono 16-bit WAV to `path`, unprocessed. Its header's sizes may stay unfilled. */
  capture(path: AppPath, listener: CaptureListener): Promise<Capture>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}
