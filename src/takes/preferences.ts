import * as v from 'valibot';

import { EffectSettingsSchema, NEUTRAL_EFFECTS } from '../audio/effectSettings';

export const FILTERS = ['all', 'original', 'reversed', 'video'] as const;

export const PreferencesSchema = v.object({
  language: v.string(),
  lastFilter: v.picklist(FILTERS),
  lastEffects: EffectSettingsSchema,
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type Filter = Preferences['lastFilter'];

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  lastFilter: 'all',
  lastEffects: NEUTRAL_EFFECTS,
};
