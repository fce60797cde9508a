import type { Pcm } from '../audio/pcm';
import type { AppError } from '../core/errors';
import type { Task } from '../core/task';
import type { Uri } from '../platform/files/types';
import type { PickedFile } from '../platform/pick/types';
import type { Draft } from '../takes/draft';

type JobState = 'queued' | 'decoding' | 'reversing' | 'encoding' | 'done' | 'failed' | 'cancelled';

/** What a result screen can play while the files are still being saved. */
export type Preview =
  | { type: 'audio'; name: string; original: Pcm }
  | {
      type: 'video';
      name: string;
      originalUri: Uri;
      reversedUri: Uri;
      durationMs: number;
    };

export interface Job {
  id: string;
  inputUri: Uri;
  type: 'audio' | 'video';
  /** `derived` work starts from a saved take: effects, a selection, a partner, a boomerang. */
  origin: 'recording' | 'import' | 'derived';
  /** The id that the take to open will have: of a pair, the reversed half. */
  takeId: string;
  state: JobState;
  progress: number;
  error: AppError | null;
  /** Dropped when the job is done or cancelled. */
  preview: Preview | null;
  /** An import's file. It is held until the job is done or dismissed, for Retry and "Choose a part". */
  file: PickedFile | null;
  /** True when an earlier launch left this work unfinished. */
  isRecovered: boolean;
}

export interface JobContext extends Task {
  draft: Draft;
  takeId: string;
  setState(state: 'decoding' | 'reversing' | 'encoding'): void;
  setPreview(preview: Preview): void;
}

export interface JobPlan extends Pick<Job, 'inputUri' | 'type' | 'origin'> {
  file?: PickedFile;
  takeId?: string;
  /** A draft that holds the only copy of the input, and so outlives a failure. */
  draft?: Draft;
  isRecovered?: boolean;
  /** Ends by committing its takes. It runs again on Retry. */
  run(context: JobContext): Promise<void>;
}
