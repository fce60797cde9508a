import { useState } from 'react';

import { clamp } from '../../core/clamp';
import { MIN_LOOP_MS } from '../../core/limits';
import type { TimeRange } from '../../core/time';
import type { Player } from '../../playback/types';

export type Edge = keyof TimeRange;
export type Section = ReturnType<typeof useSection>;

/** The A and B markers, in the active side's time. They start at the two ends. */
export function useSection(player: Player) {
  const { durationMs } = player;
  const [marked, setMarked] = useState<TimeRange | null>(null);
  const range = marked ?? { startMs: 0, endMs: durationMs };

  function place(next: TimeRange, isSettled: boolean) {
    setMarked(next.startMs === 0 && next.endMs === durationMs ? null : next);
    if (isSettled && player.getState().loop) player.setLoop(next);
  }

  return {
    range,
    isMarked: marked !== null,
    canLoop: range.endMs - range.startMs >= MIN_LOOP_MS,
    /** A handle stops at the other. The loop follows once the drag has settled. */
    drag(edge: Edge, timeMs: number, isSettled: boolean) {
      const [min, max] = edge === 'startMs' ? [0, range.endMs] : [range.startMs, durationMs];
      place({ ...range, [edge]: clamp(timeMs, min, max) }, isSettled);
    },
    /** A marker set past the other sends that one back to its end. */
    setAtPlayhead(edge: Edge) {
      const next = { ...range, [edge]: player.positionMs() };
      const whole = { startMs: 0, endMs: durationMs, [edge]: next[edge] };
      place(next.startMs < next.endMs ? next : whole, true);
    },
    clear() {
      setMarked(null);
      player.setLoop(null);
    },
  };
}
