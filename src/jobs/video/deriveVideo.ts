import { stepOf } from '../../core/task';
import { loadContainer } from '../../platform/container';
import { directionOf, type Take } from '../../takes/take';
import { commitOne, deriveFrom, partnerFields } from '../derive';
import { requireSpace } from '../space';
import type { Job, JobContext } from '../types';
import { inspectClip } from './clip';
import { finishCut, roughCuts, type Arrangement } from './rearrange';

async function rearranged(take: Take, arrangement: Arrangement, context: JobContext) {
  const { draft } = context;
  context.setState('reversing');
  const clip = await inspectClip(take.fileUri, null);
  const [cut] = await roughCuts(
    clip,
    [arrangement],
    draft.workPath('cut'),
    stepOf(context, 0, 0.5),
  );
  context.setState('encoding');
  return finishCut(clip, cut, draft.workPath('clip.mp4'), stepOf(context, 0.5, 1));
}

const standalone = (take: Take) =>
  ({ kind: 'video_reversed', isStandalone: true, madeFromId: take.id }) as const;

/** Forwards, then backwards. */
export function startBoomerang(take: Take): Job {
  const arrangement: Arrangement =
    directionOf(take) === 'original' ? ['original', 'reversed'] : ['reversed', 'original'];
  return deriveFrom(take, async (context) =>
    commitOne(context, { ...(await rearranged(take, arrangement, context)), ...standalone(take) }),
  );
}

/** A reversed clip without its sound. The picture is copied, not encoded again. */
export function startMute(reversed: Take): Job {
  return deriveFrom(reversed, async (context) => {
    const { fileUri: uri, mimeType, durationMs, width, height } = reversed;
    const path = context.draft.workPath('muted.mp4');
    context.setState('encoding');
    await requireSpace(reversed.sizeBytes);
    await (await loadContainer()).writeMedia(path, { picture: { uri } }, context);
    await commitOne(context, {
      path,
      mimeType,
      durationMs,
      width,
      height,
      ...standalone(reversed),
    });
  });
}

export function startVideoPartner(take: Take): Job {
  const kind = take.kind === 'video_original' ? 'video_reversed' : 'video_original';
  return deriveFrom(take, async (context) => {
    const file = await rearranged(take, ['reversed'], context);
    await commitOne(context, { ...file, ...partnerFields(take), kind }, take.createdAt);
  });
}
