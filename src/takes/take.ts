import * as v from 'valibot';

import { EffectSettingsSchema } from '../audio/effectSettings';
import type { Direction } from '../core/time';

export const TAKES_FOLDER = 'takes';

export const TakeKindSchema = v.picklist([
  'original',
  'reversed',
  'rendered',
  'video_original',
  'video_reversed',
]);

const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

export const TakeSchema = v.object({
  id: v.string(),
  kind: TakeKindSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  /** Relative to the app's folder. Deleting a take deletes it, so it may point nowhere else. */
  fileUri: v.pipe(v.string(), v.regex(/^takes\/\w[\w.-]*$/)),
  mimeType: v.string(),
  durationMs: v.number(),
  sizeBytes: v.number(),
  sampleRate: orNull(v.number()),
  width: orNull(v.number()),
  height: orNull(v.number()),
  /** The other half of the pair, which points back. */
  sourceId: orNull(v.string()),
  /** The take that a render, a boomerang or a muted clip was made from. */
  madeFromId: orNull(v.string()),
  challengeOfId: orNull(v.string()),
  score: orNull(v.number()),
  effects: orNull(EffectSettingsSchema),
  /** The name of the file that was imported. */
  importedName: orNull(v.string()),
  isFromMicrophone: v.optional(v.boolean(), false),
  /** A boomerang or a muted clip, which never had a partner. */
  isStandalone: v.optional(v.boolean(), false),
  /** Two hexadecimal digits a peak. */
  peaks: v.optional(v.string(), ''),
  createdAt: v.string(),
});

export type TakeKind = v.InferOutput<typeof TakeKindSchema>;
export type StoredTake = v.InferOutput<typeof TakeSchema>;

export interface Take extends Omit<StoredTake, 'peaks'> {
  /** About 200 peaks, from 0 to 1. */
  waveform: number[];
}

export function encodePeaks(waveform: readonly number[]): string {
  const hex = (peak: number) => Math.round(peak * 255).toString(16);
  return waveform.map((peak) => hex(peak).padStart(2, '0')).join('');
}

export function takeOf({ peaks, ...take }: StoredTake): Take {
  return { ...take, waveform: (peaks.match(/../g) ?? []).map((hex) => parseInt(hex, 16) / 255) };
}

export function isVideo({ kind }: Pick<Take, 'kind'>): boolean {
  return kind === 'video_original' || kind === 'video_reversed';
}

/** Which way round the take's own file plays. */
export function directionOf({ kind }: Pick<Take, 'kind'>): Direction {
  return kind === 'reversed' || kind === 'video_reversed' ? 'reversed' : 'original';
}

/** True for one half of a pair whose other half was deleted. */
export function lacksPartner(take: Take): boolean {
  return take.sourceId === null && take.kind !== 'rendered' && !take.isStandalone;
}
