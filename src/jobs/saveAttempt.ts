import type { Pcm } from '../audio/pcm';
import type { Attempt } from '../challenge/attempt';
import { stepOf } from '../core/task';
import { newId } from '../takes/ids';
import { getTake } from '../takes/store';
import { startJob } from './runner';
import { savePair } from './saveSound';
import type { Job, JobContext } from './types';

/** A saved take, or a fresh phrase that becomes one under this id when an attempt at it is first saved. */
export interface ChallengeSource {
  takeId: string;
  unsaved?: Pcm;
}

export function freshSource(unsaved: Pcm): ChallengeSource {
  return { takeId: newId(), unsaved };
}

/** Saves the attempt and its flip as a pair, linked to what was imitated. */
export function startSavingAttempt(attempt: Attempt, { takeId, unsaved }: ChallengeSource): Job {
  async function run(context: JobContext) {
    const origin = () => ({ createdAt: new Date().toISOString(), isFromMicrophone: true });
    if (unsaved && !getTake(takeId)) {
      await savePair(unsaved, origin(), { ...context, ...stepOf(context, 0, 0.5), takeId });
    }
    await savePair(
      attempt.spoken,
      { ...origin(), challengeOfId: takeId, score: attempt.score },
      context,
    );
  }
  return startJob({ type: 'audio', origin: 'derived', inputUri: '', run });
}
