import { useIsFocused } from '@react-navigation/native';

import { useJobs } from '../../jobs/hooks';
import type { Take } from '../../takes/take';
import { JobStatus } from '../JobStatus';

/** The progress or failure of the job that saves a take, and of those that work from it. */
export function TakeJobs({ takeId, halves }: { takeId: string; halves: readonly (Take | null)[] }) {
  const jobs = useJobs();
  if (!useIsFocused()) return null;
  return jobs
    .filter((job) => job.takeId === takeId || halves.some((half) => half?.fileUri === job.inputUri))
    .map((job) => <JobStatus key={job.id} job={job} />);
}
