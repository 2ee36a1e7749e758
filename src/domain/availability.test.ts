import { buildFixture, buildGame, TEST_NOW_MS } from '@dev/testing/builders';

import { countGamesToAnswer, isAvailabilityOpen } from './availability';

const kickOffMs = Date.parse(buildFixture().startsAt);

describe('isAvailabilityOpen', () => {
  it.each([
    ['scheduled', -1, true],
    ['scheduled', 0, false],
    ['postponed', -1, false],
    ['live', -1, false],
  ])('for a %s fixture %d ms from kick-off is %s', (status, offsetMs, expected) => {
    expect(isAvailabilityOpen(buildFixture({ status }), kickOffMs + offsetMs)).toBe(expected);
  });
});

describe('countGamesToAnswer', () => {
  it('counts only open, unanswered games of the next 14 days', () => {
    const games = [
      buildGame({ fixture: buildFixture({ startsAt: '2027-04-15T20:00:00+10:00' }) }),
      buildGame({ fixture: buildFixture({ startsAt: '2027-04-16T09:00:00+10:00' }) }),
      buildGame({ fixture: buildFixture({ status: 'postponed' }) }),
      buildGame({ answer: 'maybe' }),
    ];

    expect(countGamesToAnswer(games, TEST_NOW_MS)).toBe(1);
  });
});
