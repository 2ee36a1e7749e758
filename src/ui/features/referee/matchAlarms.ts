import type { Alarm } from '@data/services/services';
import { toLoggedFixture } from '@domain/match/localMatch';
import { type DeviceTime, getHalfEndMs, readMatchClock } from '@domain/match/matchClock';
import { computeMatchState, type LocalMatch } from '@domain/match/matchState';
import { listDismissals } from '@domain/match/sanctions';
import { describeMatchup } from '@ui/features/fixtures/fixtureText';
import { t } from 'i18next';

import { describePlayer, hideChildName } from './matchText';

/** Returns the future alarms of a running match: the end of the half, and each return from a blue card. */
export function listMatchAlarms(match: LocalMatch, now: DeviceTime): Alarm[] {
  const state = computeMatchState(match.events);
  if (state.phase !== 'running' || match.refusalCode !== null) {
    return [];
  }
  const { clockMs } = readMatchClock(state, now);
  const body = describeMatchup(toLoggedFixture(match));
  return [
    {
      id: match.fixture.id,
      title: t(state.secondHalf ? 'referee.alarm.secondHalf' : 'referee.alarm.firstHalf'),
      body,
      delayMs: getHalfEndMs(state, match.halfLengthMinutes) - clockMs,
    },
    ...listDismissals(match, state, clockMs).map(({ card, remainingMs }) => ({
      id: card.id,
      title: t('referee.alarm.dismissal', { player: describePlayer(match, hideChildName(card)) }),
      body,
      delayMs: remainingMs,
    })),
  ].filter(alarm => alarm.delayMs > 0);
}
