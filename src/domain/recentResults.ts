import type { Fixture } from '@apiTypes';

import { compareKickOffs, includesSquad } from './fixtures';

const RECENT_RESULT_COUNT = 5;

export type Outcome = 'won' | 'drawn' | 'lost';

function getOutcome(fixture: Fixture, squadId: string): Outcome {
  const homeMargin = (fixture.homeScore ?? 0) - (fixture.awayScore ?? 0);
  const margin = fixture.homeSquad.id === squadId ? homeMargin : -homeMargin;
  if (margin === 0) {
    return 'drawn';
  }
  return margin > 0 ? 'won' : 'lost';
}

/** Returns a squad's last five results before `beforeMs`, oldest first. */
export function listRecentOutcomes(
  fixtures: Fixture[],
  squadId: string,
  beforeMs = Infinity,
): Outcome[] {
  return fixtures
    .filter(
      fixture =>
        fixture.status === 'final' &&
        includesSquad(fixture, squadId) &&
        Date.parse(fixture.startsAt) < beforeMs,
    )
    .sort(compareKickOffs)
    .slice(-RECENT_RESULT_COUNT)
    .map(fixture => getOutcome(fixture, squadId));
}
