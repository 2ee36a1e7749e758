import type { Fixture, RosterPlayer, Team } from '@apiTypes';

import {
  computeMatchState,
  getMatchStatus,
  type LocalMatch,
  type MatchDetails,
} from './matchState';

/** Returns the fixture with the status and score of the local log. */
export function toLoggedFixture({ fixture, events }: LocalMatch): Fixture {
  const state = computeMatchState(events);
  if (events.length === 0) {
    return fixture;
  }
  const score = state.phase === 'notStarted' ? undefined : state.score;
  return {
    ...fixture,
    status: getMatchStatus(state),
    homeScore: score?.home ?? null,
    awayScore: score?.away ?? null,
  };
}

export function getRoster(match: MatchDetails, team: Team): RosterPlayer[] {
  return team === 'home' ? match.homeRoster : match.awayRoster;
}

export function isInProgress(match: LocalMatch): boolean {
  return match.refusalCode === null && getMatchStatus(computeMatchState(match.events)) === 'live';
}

export function hasUnsyncedEvents(match: LocalMatch): boolean {
  return match.events.some(event => !event.isSynced);
}
