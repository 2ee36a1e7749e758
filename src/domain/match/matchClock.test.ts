import { buildDeviceTime, buildMatch, TEST_NOW_MS } from '@dev/testing/builders';

import { HOUR_MS } from '../time';
import { formatClock, readMatchClock } from './matchClock';
import { computeMatchState } from './matchState';

function readClock(match, now) {
  return readMatchClock(computeMatchState(match.events), now);
}

it('excludes paused time', () => {
  const match = buildMatch([0, 'start'], [300, 'pause'], [360, 'resume']);

  expect(readClock(match, buildDeviceTime(1300)).clockMs).toBe(1_240_000);
});

it('ignores a changed wall clock', () => {
  const now = { ...buildDeviceTime(60), wallTimeMs: TEST_NOW_MS - HOUR_MS };

  expect(readClock(buildMatch([0, 'start']), now)).toEqual({
    clockMs: 60_000,
    usesWallTime: false,
  });
});

it.each([40_000, 90_000_000])(
  'uses wall time after a reboot, at an uptime of %d ms',
  monotonicMs => {
    const now = { ...buildDeviceTime(420), monotonicMs, bootId: 'boot-2' };

    expect(readClock(buildMatch([0, 'start']), now)).toEqual({
      clockMs: 420_000,
      usesWallTime: true,
    });
  },
);

it('starts the second half at the half length', () => {
  const match = buildMatch([0, 'start'], [1290, 'halftime'], [1500, 'resume']);

  expect(formatClock(readClock(match, buildDeviceTime(1505)).clockMs)).toBe('20:05');
});
