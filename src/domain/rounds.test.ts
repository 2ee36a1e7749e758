import { buildFixture } from '@dev/testing/builders';

import { findCurrentRound, groupRounds } from './rounds';

const rounds = groupRounds(
  [
    [1, '03-06'],
    [1, '03-06'],
    [1, '03-24'],
    [2, '03-13'],
    [2, '03-13'],
    [2, '03-14'],
    [3, '03-20'],
  ].map(([round, day]) => buildFixture({ round, startsAt: `2027-${day}T09:00:00+11:00` })),
);

describe('findCurrentRound', () => {
  it.each([
    ['the first round before the season', '02-01', 1],
    ['the next round, although an earlier one has a rescheduled fixture', '03-10', 2],
    ["today's round after its kick-offs", '03-13', 2],
    ['a round on its second day', '03-14', 2],
    ['the last round after the season', '03-30', 3],
  ])('returns %s', (_description, day, expectedNumber) => {
    expect(findCurrentRound(rounds, Date.parse(`2027-${day}T20:00:00+11:00`)).number).toBe(
      expectedNumber,
    );
  });
});
