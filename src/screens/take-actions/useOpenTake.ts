import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useJobValue } from '../../jobs/hooks';
import { launchState } from '../../jobs/launch';
import { jobs, whenSettled } from '../../jobs/runner';
import type { Job } from '../../jobs/types';
import { useTake } from '../../takes/hooks';
import { getTake } from '../../takes/store';
import type { Take } from '../../takes/take';
import { useLatest } from '../../ui/useLatest';

/** What both result screens know of their take, which a job may still be saving. */
export function useOpenTake(takeId: string) {
  const navigation = useNavigation();
  const take = useTake(takeId);
  const partner = useTake(take?.sourceId);
  const savesIt = (job: Job) => job.takeId === takeId;
  const jobState = useJobValue(savesIt, (job) => job.state);
  const preview = useJobValue(savesIt, (job) => job.preview) ?? null;
  const phase = useSyncExternalStore(launchState.subscribe, () => launchState.get().phase);

  const leaveTo = useLatest((screen: 'Record' | 'Library') => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  });
  useEffect(() => {
    if (jobState === 'cancelled') leaveTo('Record');
  }, [jobState, leaveTo]);

  return {
    take,
    partner,
    preview,
    isGone:
      !take && phase === 'ready' && (!jobState || jobState === 'done' || jobState === 'cancelled'),
    goBack: () => leaveTo('Library'),
    /** Makes a handler that waits until the take is saved. */
    whenSaved: (action: (saved: Take) => unknown) => async () => {
      const job = jobs.get().find(savesIt);
      if (job && !getTake(takeId)) await whenSettled(job.id);
      const saved = getTake(takeId);
      if (saved && navigation.isFocused()) await action(saved);
    },
  };
}
