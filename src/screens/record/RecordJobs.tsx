import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { canRetry } from '../../core/errors';
import { useJobs } from '../../jobs/hooks';
import { holdsRecording } from '../../jobs/reducer';
import { cancelJob, forgetJob, jobs } from '../../jobs/runner';
import type { Job } from '../../jobs/types';
import { useTake } from '../../takes/hooks';
import { Notice } from '../../ui/Notice';
import { JobStatus } from '../JobStatus';
import { resultRouteOf } from '../routes';

export function clearRefusals(): void {
  for (const job of jobs.get()) {
    if (job.error && !canRetry(job.error) && !holdsRecording(job)) cancelJob(job.id);
  }
}

function Recovered({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const take = useTake(job.takeId);
  if (!take) return null;
  const open = () => {
    navigation.navigate(resultRouteOf(take), { takeId: take.id });
    forgetJob(job.id);
  };
  return (
    <Notice
      kind="info"
      message={t('record.recovered', { name: take.name })}
      actions={[{ label: t('record.open'), onPress: open }]}
      onDismiss={() => forgetJob(job.id)}
    />
  );
}

/** Every job that is running, has failed, or has brought back a take after a crash. */
export function RecordJobs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useJobs().map((job) => {
    if (job.isRecovered && job.state === 'done') return <Recovered key={job.id} job={job} />;
    const choosePart = {
      testID: 'choose-part',
      label: t('record.choosePart'),
      onPress: () => navigation.navigate('ChoosePart', { jobId: job.id }),
    };
    const isTooLong = job.file !== null && job.error?.details.durationMs !== undefined;
    return <JobStatus key={job.id} job={job} actions={isTooLong ? [choosePart] : []} />;
  });
}
