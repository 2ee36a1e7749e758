import { buildFixture } from '@dev/testing/builders';

import { isAvailabilityOpen } from './availability';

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
