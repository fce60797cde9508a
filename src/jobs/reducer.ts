import type { AppError } from '../core/errors';
import type { Job, Preview } from './types';

export type JobEvent =
  | { type: 'step'; state: 'decoding' | 'reversing' | 'encoding' }
  | { type: 'progress'; fraction: number }
  | { type: 'preview'; preview: Preview }
  | { type: 'done' }
  | { type: 'cancelled' }
  | { type: 'failed'; error: AppError }
  | { type: 'retry' };

export function isRunning({ state }: Job): boolean {
  return state !== 'done' && state !== 'failed' && state !== 'cancelled';
}

/** Whether dropping the job would lose the only copy of a recording. */
export function holdsRecording({ origin, error }: Job): boolean {
  return origin === 'recording' && error?.code !== 'TOO_SHORT' && error?.code !== 'CRASHED';
}

/** Returns `job` itself for an event that changes nothing, or that comes after the job has ended. */
export function reduceJob(job: Job, event: JobEvent): Job {
  if (job.state === 'failed') {
    if (event.type === 'retry') return { ...job, state: 'queued', progress: 0, error: null };
    if (event.type !== 'cancelled') return job;
  } else if (!isRunning(job)) {
    return job;
  }
  switch (event.type) {
    case 'step':
      return { ...job, state: event.state };
    case 'progress': {
      // Whole percents that only rise: a bar needs no more renders than that.
      const progress = Math.min(1, Math.floor(event.fraction * 100) / 100);
      return progress > job.progress ? { ...job, progress } : job;
    }
    case 'preview':
      return { ...job, preview: event.preview };
    case 'done':
      return { ...job, state: 'done', progress: 1, preview: null, file: null };
    case 'cancelled':
      return { ...job, state: 'cancelled', error: null, preview: null, file: null };
    case 'failed':
      // A video's preview is one of the partial files that are now deleted.
      return {
        ...job,
        state: 'failed',
        error: event.error,
        preview: job.type === 'audio' ? job.preview : null,
      };
    case 'retry':
      return job;
  }
}
