import { ASH, BIRCH, buildFixture } from '@dev/testing/builders';

import { listRecentOutcomes } from './recentResults';

const results = [
  [7, 0],
  [1, 9],
  [2, 1],
  [3, 0],
  [4, 2],
  [5, 2],
].map(([day, awayScore]) =>
  buildFixture({
    status: 'final',
    startsAt: `2027-03-0${day}T09:00:00+11:00`,
    homeScore: 1,
    awayScore,
  }),
);

it("lists an away squad's last five results by kick-off", () => {
  expect(listRecentOutcomes([...results, buildFixture()], BIRCH.id)).toEqual([
    'drawn',
    'lost',
    'won',
    'won',
    'lost',
  ]);
});

it('leaves out results from the given time onwards', () => {
  expect(listRecentOutcomes(results, ASH.id, Date.parse('2027-03-03T09:00:00+11:00'))).toEqual([
    'lost',
    'drawn',
  ]);
});
