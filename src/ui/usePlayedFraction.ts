import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Player } from '../playback/types';

/** How far the player is, from 0 to 1, following the display's rate without a render. */
export function usePlayedFraction(player: Player | null): SharedValue<number> {
  const played = useSharedValue(0);
  useEffect(() => {
    if (!player) return played.set(0);
    let frame = 0;
    const follow = () => {
      cancelAnimationFrame(frame);
      played.set(player.positionMs() / player.durationMs);
      if (player.getState().isPlaying) frame = requestAnimationFrame(follow);
    };
    follow();
    const unsubscribe = player.subscribe(follow);
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [player, played]);
  return played;
}
