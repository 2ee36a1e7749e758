import { buildDeviceTime, buildMatch } from '@dev/testing/builders';

import { listMatchAlarms } from './matchAlarms';

it('schedules one alarm for the end of the half, after a pause', () => {
  const match = buildMatch([0, 'start'], [300, 'pause'], [360, 'resume']);

  expect(listMatchAlarms(match, buildDeviceTime(400))).toMatchObject([
    { delayMs: (1260 - 400) * 1000 },
  ]);
});

it('schedules no alarm in added time', () => {
  expect(listMatchAlarms(buildMatch([0, 'start']), buildDeviceTime(1201))).toEqual([]);
});

it("schedules an alarm for a player's return", () => {
  const match = buildMatch(
    [0, 'start'],
    [10, { type: 'card', cardColour: 'blue', team: 'home', playerLabel: '#7' }],
  );

  expect(listMatchAlarms(match, buildDeviceTime(30))[1]).toMatchObject({
    title: '#7 may return',
    delayMs: 100_000,
  });
});

it("ends the first half at the grade's half length", () => {
  const match = { ...buildMatch([0, 'start']), halfLengthMinutes: 15 };

  expect(listMatchAlarms(match, buildDeviceTime(0))).toMatchObject([{ delayMs: 15 * 60_000 }]);
});

it('ends the second half one half length after it starts', () => {
  const match = buildMatch([0, 'start'], [1300, 'halftime'], [1600, 'resume']);

  expect(listMatchAlarms(match, buildDeviceTime(1600))).toMatchObject([
    { title: 'Second half: time is up', delayMs: 20 * 60_000 },
  ]);
});
