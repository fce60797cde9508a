import { durationMsOf, slicePcm } from '../audio/pcm';
import { stepOf, throwIfCancelled } from '../core/task';
import { opposite, type TimeRange } from '../core/time';
import { commitTakes, type NewTake } from '../takes/commit';
import { directionOf, isVideo, type Take } from '../takes/take';
import { requireLongEnough } from './reverseAudio';
import { startJob } from './runner';
import { encodeSide, savePair } from './saveSound';
import { originalSoundOf } from './takeSound';
import type { Job, JobContext } from './types';

/** A job that makes new takes from a saved one, whose file it only reads. */
export function deriveFrom(take: Take, run: (context: JobContext) => Promise<void>): Job {
  const type = isVideo(take) ? 'video' : 'audio';
  return startJob({ type, origin: 'derived', inputUri: take.fileUri, run });
}

export function commitOne(
  context: JobContext,
  take: Omit<NewTake, 'id' | 'createdAt'>,
  createdAt = new Date().toISOString(),
) {
  throwIfCancelled(context);
  return commitTakes(context.draft, [{ ...take, id: context.takeId, createdAt }]);
}

/** What a lone half passes on to the partner that is made for it. */
export function partnerFields(take: Take) {
  const { id, importedName, isFromMicrophone, madeFromId, challengeOfId, score } = take;
  return { sourceId: id, importedName, isFromMicrophone, madeFromId, challengeOfId, score };
}

/** A new pair from part of a take. `range` is in the original's time. */
export function startSelection(take: Take, range: TimeRange): Job {
  return deriveFrom(take, async (context) => {
    const part = slicePcm(await originalSoundOf(take, stepOf(context, 0, 0.15)), range);
    requireLongEnough(durationMsOf(part));
    await savePair(part, { createdAt: new Date().toISOString(), madeFromId: take.id }, context);
  });
}

export function startAudioPartner(take: Take): Job {
  return deriveFrom(take, async (context) => {
    const original = await originalSoundOf(take, stepOf(context, 0, 0.15));
    const kind = opposite(directionOf(take));
    context.setState('encoding');
    const path = context.draft.workPath('partner.m4a');
    const file = await encodeSide(original, kind, path, stepOf(context, 0.15, 1));
    await commitOne(context, { ...file, ...partnerFields(take), kind }, take.createdAt);
  });
}
