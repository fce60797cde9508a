import { durationMsOf, sourceOf, type Pcm } from '../audio/pcm';
import { waveformOf } from '../audio/peaks';
import { stepOf, throwIfCancelled, type Task } from '../core/task';
import type { Direction } from '../core/time';
import { M4A_MIME_TYPE, writeM4a } from '../platform/codec/encode';
import type { AppPath } from '../platform/files/types';
import { commitTakes, type NewTake } from '../takes/commit';
import { newId } from '../takes/ids';
import { encodingBytes, requireSpace } from './space';
import type { JobContext } from './types';

type Origin = Partial<
  Pick<NewTake, 'importedName' | 'isFromMicrophone' | 'madeFromId' | 'challengeOfId' | 'score'>
> & { createdAt: string };

/** Encodes one side of a sound, and returns what its take needs to know of the file. */
export async function encodeSide(pcm: Pcm, direction: Direction, path: AppPath, task: Task) {
  const source = sourceOf(pcm, direction);
  await requireSpace(encodingBytes(source));
  const [waveform] = await Promise.all([waveformOf(pcm), writeM4a(source, path, task)]);
  if (direction === 'reversed') waveform.reverse();
  const { sampleRate } = pcm;
  return { path, mimeType: M4A_MIME_TYPE, durationMs: durationMsOf(pcm), sampleRate, waveform };
}

/** Saves a sound and its reversal, which gets the job's take id. `kept` is an original to use as it is. */
export async function savePair(
  original: Pcm,
  origin: Origin,
  context: JobContext,
  kept?: { path: AppPath; mimeType: string },
): Promise<void> {
  const { draft, takeId } = context;
  const encode = (direction: Direction, task: Task) =>
    encodeSide(original, direction, draft.workPath(`${direction}.m4a`), task);
  context.setState('encoding');
  const reversed = await encode('reversed', stepOf(context, 0.15, kept ? 1 : 0.58));
  const forward = kept
    ? { ...reversed, ...kept, waveform: [...reversed.waveform].reverse() }
    : await encode('original', stepOf(context, 0.58, 1));
  throwIfCancelled(context);
  const originalId = newId();
  await commitTakes(draft, [
    { ...origin, ...forward, id: originalId, kind: 'original', sourceId: takeId },
    { ...origin, ...reversed, id: takeId, kind: 'reversed', sourceId: originalId },
  ]);
}
