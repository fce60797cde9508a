import type { EffectSettings } from '../audio/effectSettings';
import type { Direction, TimeRange } from '../core/time';

export interface PlayerState {
  isPlaying: boolean;
  direction: Direction;
  effects: EffectSettings;
  /** The section being repeated, in the active side's time. */
  loop: TimeRange | null;
}

/** Plays one sound either way round. All times are on the active side, at normal speed. */
export interface Player {
  readonly durationMs: number;
  /** A new object after every change, a seek included; fits `useSyncExternalStore`. */
  getState(): PlayerState;
  subscribe(listener: () => void): () => void;
  /** Cheap enough to read on every frame. It is `durationMs` once the sound has played out. */
  positionMs(): number;
  /** At the end, starts from the beginning. */
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  /** Mirrors the position and clears the loop. */
  setDirection(direction: Direction): void;
  setEffects(effects: EffectSettings): void;
  /** Jumps to the section's start when outside it. A section under 0.5 s is not looped. */
  setLoop(section: TimeRange | null): void;
  release(): void;
}
