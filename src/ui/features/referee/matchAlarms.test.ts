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
