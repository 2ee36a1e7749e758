import { countDaysUntil, formatTimestamp } from './time';

describe('formatTimestamp', () => {
  it.each(['2027-04-03T09:00:00+11:00', '2027-04-10T09:00:00+10:00'])(
    'shows the wall-clock time of %s',
    timestamp => {
      expect(formatTimestamp(timestamp, 'dateAndTime')).toMatch(/^Sat \d+ Apr, 9:00\u00A0am$/);
    },
  );
});

describe('countDaysUntil', () => {
  it.each([
    ['2027-04-02T23:59:00+11:00', 1],
    ['2027-04-03T00:00:00+11:00', 0],
    ['2027-04-04T00:00:00+11:00', -1],
  ])("counts the association's calendar days at %s", (now, expectedCount) => {
    expect(countDaysUntil('2027-04-03T09:00:00+11:00', Date.parse(now))).toBe(expectedCount);
  });
});
