export const PLAYERS = { min: 2, max: 8 };
export const MAX_ROUNDS = 16;

/** For each round played, each player's score. The one who recorded the phrase has none. */
export type RoundScores = ReadonlyMap<number, number>;

/** Players take turns to record the phrase. */
export function speakerOf(round: number, playerCount: number): number {
  return round % playerCount;
}

/** Everyone else, starting with the speaker's neighbour. */
export function imitatorsOf(round: number, playerCount: number): number[] {
  return Array.from({ length: playerCount - 1 }, (_, index) => (round + 1 + index) % playerCount);
}

export interface Standing {
  player: number;
  /** An average, because players may have had different numbers of turns. Null before the first. */
  average: number | null;
  /** From 1. Equal averages share a place. */
  place: number;
}

export function standings(rounds: readonly RoundScores[], playerCount: number): Standing[] {
  const averages = Array.from({ length: playerCount }, (_, player) => {
    const scores = rounds.flatMap((round) => round.get(player) ?? []);
    return scores.length ? Math.round(scores.reduce((a, b) => a + b) / scores.length) : null;
  });
  return averages
    .map((average, player) => ({
      player,
      average,
      place: 1 + averages.filter((other) => (other ?? -1) > (average ?? -1)).length,
    }))
    .sort((a, b) => a.place - b.place || a.player - b.player);
}
