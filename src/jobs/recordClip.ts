import { durationMsOf, type Pcm } from '../audio/pcm';
import { AppError } from '../core/errors';
import { throwIfCancelled } from '../core/task';
import { decodeAudio } from '../platform/codec/decode';
import { inDraft } from '../takes/draft';
import { startRecording, type LevelReading, type RecordingEnd } from './recorder';
import { requireLongEnough } from './reverseAudio';

interface Options {
  limitMs: number;
  /** Stops the microphone and drops what it heard. */
  signal: AbortSignal;
  onLevel(reading: LevelReading): void;
  onStart(stop: () => void): void;
}

/** Records into memory, for a game. What came before an interruption is kept. */
export function recordClip({ limitMs, signal, onLevel, onStart }: Options): Promise<Pcm> {
  return inDraft(async (draft) => {
    const path = draft.workPath('clip.wav');
    let heardMs = 0;
    const end = await new Promise<RecordingEnd>((onEnd, reject) => {
      const onReading = (reading: LevelReading) => {
        heardMs = reading.elapsedMs;
        onLevel(reading);
      };
      startRecording({ path, limitMs, onLevel: onReading, onEnd }).then(({ stop }) => {
        signal.addEventListener('abort', stop);
        if (signal.aborted) void stop();
        else onStart(stop);
      }, reject);
    });
    throwIfCancelled({ signal });
    if (end.reason === 'failed') throw end.error;
    if (heardMs === 0) throw new AppError('TOO_SHORT');
    const pcm = await decodeAudio(path, { signal, range: { startMs: 0, endMs: limitMs } });
    requireLongEnough(durationMsOf(pcm));
    return pcm;
  });
}
