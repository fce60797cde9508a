import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

import type { Player } from '../playback/types';

/** Calls `onPosition` after every change, and on every frame while playing. Returns how to stop. */
export function followPlayer(player: Player, onPosition: (positionMs: number) => void): () => void {
  let frame = 0;
  const follow = () => {
    cancelAnimationFrame(frame);
    onPosition(player.positionMs());
    if (player.getState().isPlaying) frame = requestAnimationFrame(follow);
  };
  follow();
  const unsubscribe = player.subscribe(follow);
  return () => {
    unsubscribe();
    cancelAnimationFrame(frame);
  };
}

const MIN_MOVE = 1 / 1500;

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };

/** How far the player is through a stretch of its sound, from 0 to 1. It moves without a render. */
export function usePlayedFraction(player: Player | null, startMs = 0, spanMs?: number) {
  const [played] = useState(() => new Animated.Value(0, NATIVE_DRIVER));
  useEffect(() => {
    if (!player) return played.setValue(0);
    const span = spanMs ?? player.durationMs;
    let shown = -1;
    return followPlayer(player, (positionMs) => {
      const fraction = (positionMs - startMs) / span;
      // Across five minutes, most frames would move the playhead by far less than a pixel.
      if (Math.abs(fraction - shown) >= MIN_MOVE) played.setValue((shown = fraction));
    });
  }, [player, played, startMs, spanMs]);
  return played;
}
