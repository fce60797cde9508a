import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { isRecording } from '../jobs/recorder';
import { startAudioImport } from '../jobs/reverseAudio';
import { jobs } from '../jobs/runner';
import type { Job } from '../jobs/types';
import { startVideoImport } from '../jobs/video/reverseVideo';
import { identify } from '../platform/codec/identify';
import { incoming } from '../platform/incoming';
import type { PickedFile } from '../platform/pick/types';
import { leaveLibraryInHistory } from './links';
import { navigationRef } from './routes';

const currentScreen = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** Only for someone who is waiting for it. One who has moved on finds the take in Library. */
function openResult({ type, takeId }: Job): void {
  if (currentScreen() !== 'Record' || isRecording()) return;
  if (Platform.OS === 'web') leaveLibraryInHistory();
  else navigationRef.navigate('Tabs', { screen: 'Library' });
  navigationRef.navigate(type === 'video' ? 'VideoResult' : 'Result', { takeId, autoplay: true });
}

async function importHandedOver(file: PickedFile): Promise<void> {
  // A file that cannot be identified gets its message from the job.
  const info = await identify(file.uri).catch(() => null);
  if (currentScreen()) navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Record' }));
  (info?.hasVideo ? startVideoImport : startAudioImport)(file);
}

/** Imports files that other apps hand over, and opens each new result as soon as it can be played. */
export function Arrivals() {
  useEffect(() => incoming.listen((file) => void importHandedOver(file)), []);
  useEffect(() => {
    const opened = new Set<string>();
    return jobs.subscribe(() => {
      for (const job of jobs.get()) {
        if (!job.preview || job.isRecovered || opened.has(job.id)) continue;
        opened.add(job.id);
        openResult(job);
      }
    });
  }, []);
  return null;
}
