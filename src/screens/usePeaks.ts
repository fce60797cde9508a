import { useEffect, useMemo, useState } from 'react';

import { durationMsOf, slicePcm, type Pcm } from '../audio/pcm';
import { peaksOf } from '../audio/peaks';
import { mirrorRange, type Direction, type TimeRange } from '../core/time';

const PEAK_COUNT = 240;

/** The peaks of one side of a sound, or of a stretch of that side. Empty until they are measured. */
export function usePeaks(pcm: Pcm, direction: Direction, range?: TimeRange): readonly number[] {
  const durationMs = durationMsOf(pcm);
  const shown = range ?? { startMs: 0, endMs: durationMs };
  const { startMs, endMs } = direction === 'original' ? shown : mirrorRange(shown, durationMs);
  const [peaks, setPeaks] = useState<readonly number[]>([]);
  useEffect(() => {
    const controller = new AbortController();
    const part = slicePcm(pcm, { startMs: Math.max(0, startMs), endMs });
    peaksOf(part, PEAK_COUNT, controller).then(setPeaks, () => {});
    return () => controller.abort();
  }, [pcm, startMs, endMs]);
  return useMemo(
    () => (direction === 'original' ? peaks : [...peaks].reverse()),
    [peaks, direction],
  );
}
