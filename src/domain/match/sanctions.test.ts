import { buildDeviceTime, buildMatch } from '@dev/testing/builders';

import { readMatchClock } from './matchClock';
import { computeMatchState } from './matchState';
import { isSecondCaution, listDismissals } from './sanctions';

const blueCard = { type: 'card', cardColour: 'blue', team: 'home', playerLabel: '#7' };

function listRemainingSeconds(match, seconds) {
  const state = computeMatchState(match.events);
  const { clockMs } = readMatchClock(state, buildDeviceTime(seconds));
  return listDismissals(match, state, clockMs).map(({ remainingMs }) => remainingMs / 1000);
}

describe('listDismissals', () => {
  it('pauses with the clock', () => {
    expect(
      listRemainingSeconds(buildMatch([0, 'start'], [100, blueCard], [130, 'pause']), 900),
    ).toEqual([90]);
  });

  it('carries over half-time, counting added time', () => {
    const match = buildMatch([0, 'start'], [1190, blueCard], [1250, 'halftime'], [1500, 'resume']);

    expect(listRemainingSeconds(match, 1510)).toEqual([50]);
  });

  it('runs several countdowns at once', () => {
    const match = buildMatch([0, 'start'], [10, blueCard], [40, { ...blueCard, team: 'away' }]);

    expect(listRemainingSeconds(match, 50)).toEqual([80, 110]);
  });

  it("restarts the countdown on a player's second blue card", () => {
    expect(
      listRemainingSeconds(buildMatch([0, 'start'], [10, blueCard], [40, blueCard]), 50),
    ).toEqual([110]);
  });

  it('drops the countdown of a player who gets a red', () => {
    const match = buildMatch(
      [0, 'start'],
      [10, blueCard],
      [20, { ...blueCard, cardColour: 'red' }],
    );

    expect(listRemainingSeconds(match, 30)).toEqual([]);
  });
});

describe('isSecondCaution', () => {
  it.each([
    [{}, true],
    [{ cardColour: 'yellow' }, false],
    [{ team: 'away' }, false],
    [{ playerLabel: '#8' }, false],
  ])('for a card that differs from the first by %j is %s', (difference, expected) => {
    const state = computeMatchState(buildMatch([0, 'start'], [10, blueCard]).events);

    expect(isSecondCaution(state, { ...blueCard, ...difference })).toBe(expected);
  });
});
