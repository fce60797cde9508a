import { useEffect, useState } from 'react';

import type { Pcm } from '../audio/pcm';
import { toAppError, type AppError } from '../core/errors';
import { originalSoundOf } from '../jobs/takeSound';
import { getTake } from '../takes/store';

/** A saved take's sound the right way round, decoded once. Pass null while there is nothing to load. */
export function useSound(takeId: string | null) {
  const [sound, setSound] = useState<{ pcm?: Pcm; error?: AppError; fraction?: number }>({});
  useEffect(() => {
    const take = getTake(takeId);
    if (!take) return;
    const controller = new AbortController();
    const { signal } = controller;
    let shown = 0;
    const onProgress = (fraction: number) => {
      if (fraction > shown + 0.05 && !signal.aborted) setSound({ fraction: (shown = fraction) });
    };
    originalSoundOf(take, { signal, onProgress }).then(
      (pcm) => !signal.aborted && setSound({ pcm }),
      (cause) => !signal.aborted && setSound({ error: toAppError(cause) }),
    );
    return () => controller.abort();
  }, [takeId]);
  return sound;
}
