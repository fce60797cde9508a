import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toAppError, type AppError } from '../../core/errors';
import { MAX_AUDIO_MS } from '../../core/limits';
import { startRecording, type Recording, type RecordingEnd } from '../../jobs/recorder';
import { createRecordingDraft, type RecordingDraft } from '../../jobs/recordingDraft';
import { cancelJob } from '../../jobs/runner';
import { audioSession } from '../../platform/audio-session';
import { useMeter } from '../../ui/RecordingMeter';
import { showToast } from '../../ui/toast';
import { confirmDiscardRecording } from '../confirmDiscardRecording';

interface Session {
  recording?: Recording;
  isDiscarded?: boolean;
  jobId?: string;
}

/** The Record tab's microphone, from the first tap until its job has started. */
export function useRecording() {
  const { t } = useTranslation();
  const meter = useMeter();
  const [isRecording, setIsRecording] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // A ref, because a second tap can come before the first has rendered.
  const current = useRef<Session | null>(null);

  // A screen over the tabs may play, and on iOS that would silence the microphone. So the take ends first.
  const tabs = useNavigation().getParent();
  useEffect(() => tabs?.addListener('blur', () => void current.current?.recording?.stop()), [tabs]);

  async function start() {
    const session: Session = {};
    current.current = session;
    audioSession.unlock();
    setError(null);
    let draft: RecordingDraft | undefined;
    const onEnd = (end: RecordingEnd) => {
      if (session.isDiscarded) void draft?.discard();
      else session.jobId = draft?.reverse().id;
      if (end.reason === 'failed') setError(end.error);
      if (end.reason === 'interrupted') showToast(t('record.interrupted'));
      current.current = null;
      setIsRecording(false);
      meter.reset();
    };
    try {
      draft = await createRecordingDraft();
      const { path } = draft;
      const { onLevel } = meter;
      session.recording = await startRecording({ path, limitMs: MAX_AUDIO_MS, onLevel, onEnd });
      setIsRecording(true);
    } catch (cause) {
      await draft?.discard();
      current.current = null;
      setError(toAppError(cause));
    }
  }

  async function discard() {
    const session = current.current;
    if (!session || !(await confirmDiscardRecording())) return;
    session.isDiscarded = true;
    // It may have ended by itself while the question was open.
    if (session.jobId) cancelJob(session.jobId);
    else await session.recording?.stop();
  }

  return {
    meter,
    isRecording,
    error,
    clearError: () => setError(null),
    /** A tap while the microphone is still opening does nothing. */
    toggle: () => void (current.current ? current.current.recording?.stop() : start()),
    discard,
  };
}
