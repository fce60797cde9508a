import type { EffectSettings } from '../audio/effectSettings';
import { durationMsOf, sourceOf } from '../audio/pcm';
import { stepOf, type Task } from '../core/task';
import { decodeAudio } from '../platform/codec/decode';
import { writeM4a } from '../platform/codec/encode';
import { files } from '../platform/files';
import type { AppPath, Uri } from '../platform/files/types';
import { renderPcm } from '../playback/render';
import type { Direction } from '../core/time';
import type { Take } from '../takes/take';
import { commitOne, deriveFrom } from './derive';
import { encodeSide } from './saveSound';
import { originalSoundOf } from './takeSound';
import type { Job } from './types';

/** One file to another, with no library. */
export async function renderEffects(
  inputUri: Uri,
  outputUri: AppPath,
  settings: EffectSettings,
  task: Task = {},
) {
  const pcm = await decodeAudio(inputUri, stepOf(task, 0, 0.1));
  const rendered = await renderPcm(pcm, 'original', settings, stepOf(task, 0.1, 0.5));
  await writeM4a(sourceOf(rendered), outputUri, stepOf(task, 0.5, 1));
  const sizeBytes = (await files.sizeBytes(outputUri)) ?? 0;
  return { durationMs: durationMsOf(rendered), sizeBytes, sampleRate: rendered.sampleRate };
}

/** Saves one side of a take, as it sounds with `effects`, as a new take. */
export function startEffectsRender(take: Take, direction: Direction, effects: EffectSettings): Job {
  return deriveFrom(take, async (context) => {
    context.setState('encoding');
    const original = await originalSoundOf(take, stepOf(context, 0, 0.05));
    const rendered = await renderPcm(original, direction, effects, stepOf(context, 0.05, 0.5));
    const path = context.draft.workPath('rendered.m4a');
    const file = await encodeSide(rendered, 'original', path, stepOf(context, 0.5, 1));
    await commitOne(context, { ...file, kind: 'rendered', effects, madeFromId: take.id });
  });
}
