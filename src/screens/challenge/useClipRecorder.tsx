import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pcm } from '../../audio/pcm';
import { withoutQuietEdges } from '../../challenge/attempt';
import { toAppError, type AppError } from '../../core/errors';
import { untilCancelled } from '../../core/task';
import { recordClip } from '../../jobs/recordClip';
import { prepareToRecord } from '../../jobs/recorder';
import { audioSession } from '../../platform/audio-session';
import { pausePlayback } from '../../playback/stage';
import { Notice } from '../../ui/Notice';
import { useMeter } from '../../ui/RecordingMeter';
import { MicrophoneNotice } from '../MicrophoneNotice';

const COUNT_FROM = 3;
const BEAT_MS = 600;

type Phase = { step: 'counting'; count: number } | { step: 'recording'; stop(): void } | null;
export type ClipRecorder = ReturnType<typeof useClipRecorder>;

/** A count-in, then a recording, which comes back without its quiet edges. */
export function useClipRecorder(limitMs: number, onClip: (clip: Pcm) => void | Promise<void>) {
  const { t } = useTranslation();
  const meter = useMeter();
  const [phase, setPhase] = useState<Phase>(null);
  const [problem, setProblem] = useState<AppError | 'silent' | null>(null);
  const current = useRef<AbortController | null>(null);
  useEffect(() => () => current.current?.abort(), []);

  async function countIn(controller: AbortController) {
    const stopListening = audioSession.onInterruption(() => controller.abort());
    try {
      for (let count = COUNT_FROM; count > 0; count--) {
        setPhase({ step: 'counting', count });
        await untilCancelled(new Promise((resolve) => setTimeout(resolve, BEAT_MS)), controller);
      }
    } finally {
      stopListening();
    }
  }

  async function start() {
    if (current.current) return;
    const controller = (current.current = new AbortController());
    const { signal } = controller;
    audioSession.unlock();
    pausePlayback();
    setProblem(null);
    meter.reset();
    try {
      await prepareToRecord();
      await countIn(controller);
      const onStart = (stop: () => void) => setPhase({ step: 'recording', stop });
      const clip = await withoutQuietEdges(
        await recordClip({ limitMs, signal, onLevel: meter.onLevel, onStart }),
      );
      if (clip) await onClip(clip);
      else setProblem('silent');
    } catch (cause) {
      if (!signal.aborted) setProblem(toAppError(cause));
    } finally {
      current.current = null;
      setPhase(null);
    }
  }

  const notice =
    problem === 'silent' ? (
      <Notice message={t('challenge.silent')} />
    ) : (
      problem && <MicrophoneNotice error={problem} />
    );
  return { phase, meter, limitMs, notice, start };
}
