import type { Fixture, SquadSummary, Team } from '@apiTypes';

import { HOUR_MS } from './time';

export function compareKickOffs(a: { startsAt: string }, b: { startsAt: string }): number {
  return Date.parse(a.startsAt) - Date.parse(b.startsAt);
}

export const TEAMS: readonly Team[] = ['home', 'away'];

export function getSquad(fixture: Fixture, team: Team): SquadSummary {
  return team === 'home' ? fixture.homeSquad : fixture.awaySquad;
}

export function includesSquad(fixture: Fixture, squadId: string): boolean {
  return fixture.homeSquad.id === squadId || fixture.awaySquad.id === squadId;
}

/** Returns both squads of a fixture from the point of view of `squadId`. */
export function getSides(
  fixture: Fixture,
  squadId: string,
): { own: SquadSummary; opponent: SquadSummary } {
  return fixture.homeSquad.id === squadId
    ? { own: fixture.homeSquad, opponent: fixture.awaySquad }
    : { own: fixture.awaySquad, opponent: fixture.homeSquad };
}

export function formatScore(homeScore: number, awayScore: number): string {
  return `${homeScore}–${awayScore}`;
}

export function formatFixtureScore({ homeScore, awayScore }: Fixture): string | undefined {
  return homeScore === null || awayScore === null ? undefined : formatScore(homeScore, awayScore);
}

/** How long after kick-off a game still counts as upcoming. */
export const UPCOMING_AFTER_KICK_OFF_MS = 2 * HOUR_MS;

export function isUpcoming({ startsAt }: { startsAt: string }, nowMs: number): boolean {
  return nowMs < Date.parse(startsAt) + UPCOMING_AFTER_KICK_OFF_MS;
}

/** How far from its scheduled kick-off a match can plausibly start. */
export const KICK_OFF_TOLERANCE_MS = HOUR_MS;
