import type { Fixture } from '@apiTypes';

import { groupItems } from './collections';
import { compareKickOffs } from './fixtures';
import { countDaysUntil } from './time';

export interface Round {
  number: number;
  finalsName?: string;
  /** The median kick-off, which one rescheduled fixture does not move. */
  startsAt: string;
  fixtures: Fixture[];
}

/** Groups fixtures that are sorted by round and kick-off. */
export function groupRounds(fixtures: Fixture[]): Round[] {
  return groupItems(fixtures, fixture => fixture.round).map(({ key, items }) => {
    const median = items[Math.floor((items.length - 1) / 2)] ?? items[0];
    return {
      number: key,
      finalsName: median.finalsName,
      startsAt: median.startsAt,
      fixtures: items,
    };
  });
}

/** Returns the round with a fixture today, or else the next round, or else the last one. */
export function findCurrentRound(rounds: Round[], nowMs: number): Round | undefined {
  const isToday = ({ startsAt }: { startsAt: string }): boolean =>
    countDaysUntil(startsAt, nowMs) === 0;
  const futureRounds = rounds
    .filter(round => Date.parse(round.startsAt) > nowMs)
    .sort(compareKickOffs);
  return (
    rounds.find(isToday) ??
    rounds.find(round => round.fixtures.some(isToday)) ??
    futureRounds[0] ??
    rounds.at(-1)
  );
}
