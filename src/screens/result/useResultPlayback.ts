import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { isNeutral, type EffectSettings } from '../../audio/effectSettings';
import type { Pcm } from '../../audio/pcm';
import { peaksOf } from '../../audio/peaks';
import { soundingRange } from '../../audio/silence';
import { mirrorRange } from '../../core/time';
import type { Player } from '../../playback/types';
import { setPreferences } from '../../takes/library';

/** A slider passes through many values on its way. */
const REMEMBER_AFTER_MS = 600;
const SILENCE_PEAKS = 400;

/** Play and pause as Result does them, and the memory of the effects last used. */
export function useResultPlayback(player: Player, pcm: Pcm, skipsQuietStart: boolean) {
  const state = useSyncExternalStore(player.subscribe, player.getState);
  const { durationMs } = player;
  const sounding = useMemo(
    () =>
      skipsQuietStart
        ? peaksOf(pcm, SILENCE_PEAKS).then((peaks) => soundingRange(peaks, durationMs))
        : null,
    [skipsQuietStart, pcm, durationMs],
  );

  const { effects } = state;
  useEffect(() => (isNeutral(effects) ? undefined : rememberSoon(effects)), [effects]);

  async function play() {
    const isAtAnEnd = player.positionMs() === 0 || player.positionMs() >= durationMs;
    if (sounding && isAtAnEnd && !player.getState().loop) {
      // The pause before Stop would otherwise open the reversed take.
      const range = await sounding;
      const isReversed = player.getState().direction === 'reversed';
      player.seek((isReversed ? mirrorRange(range, durationMs) : range).startMs);
    }
    player.play();
  }

  return { ...state, play, playOrPause: () => (state.isPlaying ? player.pause() : void play()) };
}

let pending: ReturnType<typeof setTimeout> | undefined;

function rememberSoon(lastEffects: EffectSettings): void {
  clearTimeout(pending);
  pending = setTimeout(() => void setPreferences({ lastEffects }), REMEMBER_AFTER_MS);
}
