import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { Pcm } from '../audio/pcm';
import { toAppError, type AppError } from '../core/errors';
import type { Direction } from '../core/time';
import { createPlayer } from '../playback/player';
import type { Player } from '../playback/types';

/** A player that pauses when another screen covers this one, and is freed when this one is left. */
export function usePlayer(pcm: Pcm | undefined, direction: Direction, hasEffects = false) {
  const [made, setMade] = useState<{ pcm?: Pcm; player?: Player; error?: AppError }>({});
  useEffect(() => {
    if (!pcm) return;
    let isWanted = true;
    const making = createPlayer(pcm, { direction, hasEffects });
    making.then(
      (player) => isWanted && setMade({ pcm, player }),
      (cause) => isWanted && setMade({ pcm, error: toAppError(cause) }),
    );
    return () => {
      isWanted = false;
      making.then(
        (player) => player.release(),
        () => {},
      );
    };
  }, [pcm, direction, hasEffects]);
  const { player = null, error = null } = made.pcm === pcm ? made : {};
  useFocusEffect(useCallback(() => () => player?.pause(), [player]));
  return { player, error };
}
