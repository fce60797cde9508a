export type Direction = 'original' | 'reversed';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function opposite(direction: Direction): Direction {
  return direction === 'original' ? 'reversed' : 'original';
}

/** The same sound's range on the other side of a pair. */
export function mirrorRange({ startMs, endMs }: TimeRange, durationMs: number): TimeRange {
  return { startMs: durationMs - endMs, endMs: durationMs - startMs };
}
