import { useTranslation } from 'react-i18next';

import { canRetry } from '../core/errors';
import { errorText } from '../i18n/format';
import { holdsRecording } from '../jobs/reducer';
import { cancelJob, retryJob } from '../jobs/runner';
import type { Job } from '../jobs/types';
import { Notice, type NoticeAction } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { confirmDiscardRecording } from './confirmDiscardRecording';

interface Props {
  job: Job;
  /** Further ways on from a failure. */
  actions?: readonly NoticeAction[];
}

/** A job's progress with Cancel, or its error with Retry. Nothing once it is over. */
export function JobStatus({ job, actions = [] }: Props) {
  const { t } = useTranslation();
  const { id, state, error } = job;
  const mayDrop = async () => !holdsRecording(job) || confirmDiscardRecording();

  if (state === 'done' || state === 'cancelled') return null;
  if (state !== 'failed') {
    const cancel = async () => (await mayDrop()) && cancelJob(id);
    return <Progress label={t(`common.job.${state}`)} fraction={job.progress} onCancel={cancel} />;
  }
  if (!error) return null;
  const retry = { testID: 'job-retry', label: t('common.retry'), onPress: () => retryJob(id) };
  const dismiss = async () => (await mayDrop()) && cancelJob(id);
  return (
    <Notice
      message={errorText(error)}
      actions={canRetry(error) ? [retry, ...actions] : actions}
      onDismiss={dismiss}
    />
  );
}
