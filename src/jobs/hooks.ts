import { useSyncExternalStore } from 'react';

import { jobs } from './runner';
import type { Job } from './types';

export function useJobs(): readonly Job[] {
  return useSyncExternalStore(jobs.subscribe, jobs.get);
}

/** One field of the first job that matches, so that progress does not render those who ignore it. */
export function useJobValue<Value>(
  matches: (job: Job) => boolean,
  pick: (job: Job) => Value,
): Value | undefined {
  return useSyncExternalStore(jobs.subscribe, () => {
    const job = jobs.get().find(matches);
    return job && pick(job);
  });
}

export function useJob(id: string | null | undefined): Job | undefined {
  return useJobValue(
    (job) => job.id === id,
    (job) => job,
  );
}
