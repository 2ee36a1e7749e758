import { buildDeviceTime, buildMatch } from '@dev/testing/builders';

import { createMatchEvent } from './matchActions';

function listTypes(match) {
  return match.events.map(event => event.type);
}

it.each(['start', 'pause'])(
  'records one event when a double tap on Start sends %s',
  secondAction => {
    expect(listTypes(buildMatch([0, 'start'], [0.2, secondAction]))).toEqual(['start']);
  },
);

it('records no goal before the start', () => {
  expect(listTypes(buildMatch([0, { type: 'goal', team: 'home' }]))).toEqual([]);
});

it('records no second half-time', () => {
  const match = buildMatch([0, 'start'], [10, 'halftime'], [20, 'resume'], [30, 'halftime']);

  expect(listTypes(match)).toEqual(['start', 'halftime', 'resume']);
});

it('undoes no clock event but the latest', () => {
  const match = buildMatch(
    [0, 'start'],
    [10, 'pause'],
    [20, { type: 'undo', targetEventId: 'event-0' }],
  );

  expect(listTypes(match)).toEqual(['start', 'pause']);
});

it('records nothing in a read-only log', () => {
  const match = { ...buildMatch(), refusalCode: 'fixture_reassigned' };

  expect(createMatchEvent(match, { type: 'start' }, buildDeviceTime(0), 'event')).toBeNull();
});
