import type { Fixture } from '@apiTypes';
import { useListRefereeMatchesQuery } from '@data/api/refereeApi';
import { compareKickOffs } from '@domain/fixtures';
import type { LocalMatch } from '@domain/match/matchState';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { QueryState } from '@ui/shared/query/queryState';

import { useLocalMatches } from './useLocalMatches';

export interface Assignment {
  fixture: Fixture;
  /** Set once the match is downloaded. */
  match?: LocalMatch;
}

interface Assignments {
  query: QueryState<Fixture[]>;
  /** The server's list and every downloaded match, soonest first. */
  assignments: Assignment[];
}

export function useAssignments(): Assignments {
  const user = useUser();
  const matches = useLocalMatches();
  const isReferee = useIsReferee();
  const query = useListRefereeMatchesQuery(user && isReferee ? undefined : skipToken);
  const notDownloaded = (query.currentData ?? []).filter(
    ({ id }) => !matches.some(match => match.fixture.id === id),
  );
  const assignments = [
    ...matches.map(match => ({ fixture: match.fixture, match })),
    ...notDownloaded.map(fixture => ({ fixture })),
  ];
  return { query, assignments: assignments.sort((a, b) => compareKickOffs(a.fixture, b.fixture)) };
}

export function useIsReferee(): boolean {
  const user = useUser();
  const hasMatches = useLocalMatches().length > 0;
  return user !== undefined && (hasMatches || user.roles.includes('referee'));
}
