import * as v from 'valibot';

export const SPEED = { min: 0.5, max: 2, step: 0.1 } as const;
export const MAX_PITCH_STEP_SEMITONES = 6;
const MAX_TOTAL_PITCH_SEMITONES = 12;
export const ECHO_DEPTHS = [0, 1, 2, 3, 4] as const;
export const VOICES = ['normal', 'male', 'female', 'baby', 'robot', 'chipmunk'] as const;

export const EffectSettingsSchema = v.object({
  speed: v.pipe(v.number(), v.minValue(SPEED.min), v.maxValue(SPEED.max)),
  pitchSemitones: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MAX_PITCH_STEP_SEMITONES),
    v.maxValue(MAX_PITCH_STEP_SEMITONES),
  ),
  echoDepth: v.picklist(ECHO_DEPTHS),
  voice: v.picklist(VOICES),
});

export type EffectSettings = v.InferOutput<typeof EffectSettingsSchema>;

export const NEUTRAL_EFFECTS: EffectSettings = {
  speed: 1,
  pitchSemitones: 0,
  echoDepth: 0,
  voice: 'normal',
};

const VOICE_SEMITONES: Record<EffectSettings['voice'], number> = {
  normal: 0,
  male: -4,
  female: 4,
  baby: 7,
  robot: 0,
  chipmunk: 9,
};

function sameEffects(a: EffectSettings, b: EffectSettings): boolean {
  return (
    a.speed === b.speed &&
    a.pitchSemitones === b.pitchSemitones &&
    a.echoDepth === b.echoDepth &&
    a.voice === b.voice
  );
}

/** The stepper and the voice together. */
export function totalPitch(effects: EffectSettings): { semitones: number; isClamped: boolean } {
  const sum = effects.pitchSemitones + VOICE_SEMITONES[effects.voice];
  const semitones = Math.max(-MAX_TOTAL_PITCH_SEMITONES, Math.min(MAX_TOTAL_PITCH_SEMITONES, sum));
  return { semitones, isClamped: semitones !== sum };
}

export function isNeutral(effects: EffectSettings): boolean {
  return sameEffects(effects, NEUTRAL_EFFECTS);
}
