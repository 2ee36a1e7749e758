import type { Fixture } from '@apiTypes';
import { useListRefereeMatchesQuery } from '@data/api/refereeApi';
import { compareKickOffs } from '@domain/fixtures';
import type { LocalMatch } from '@domain/match/matchState';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useUser } from '@ui/shared/hooks/useProfile';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import type { QueryState } from '@ui/shared/query/queryState';
import { useSyncExternalStore } from 'react';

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

export function useAssignmentsQuery(): QueryState<Fixture[]> {
  return useListRefereeMatchesQuery(useIsReferee() ? undefined : skipToken);
}

export function useAssignments(): Assignments {
  const query = useAssignmentsQuery();
  // Referee Home stays mounted below the Match Screen, and must not render for its taps.
  const matches = useLocalMatches({ isSubscribed: useIsFocused() });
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
  const { matchLog } = useRuntime();
  const hasMatches = useSyncExternalStore(matchLog.subscribe, () =>
    matchLog.getMatches().some(match => match.userId === user?.id),
  );
  return user !== undefined && (hasMatches || user.roles.includes('referee'));
}
