import { buildFixture, TEST_NOW_MS } from '@dev/testing/builders';

import { isAnswerDue, isAvailabilityOpen } from './availability';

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

describe('isAnswerDue', () => {
  it.each([
    ['14 days away', { startsAt: '2027-04-15T20:00:00+10:00' }, true],
    ['15 days away', { startsAt: '2027-04-16T09:00:00+10:00' }, false],
    ['postponed', { status: 'postponed' }, false],
  ])('for a fixture that is %s', (_description, overrides, expected) => {
    expect(isAnswerDue(buildFixture(overrides), TEST_NOW_MS)).toBe(expected);
  });
});
