import type { Game } from '@apiTypes';
import { useListMyGamesQuery } from '@data/api/availabilityApi';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { QueryState } from '@ui/shared/query/queryState';
import { useMemo } from 'react';

import { useQueuedAvailability, type WithSyncState } from './useQueuedAvailability';

export type MyGame = WithSyncState<Game>;

/** The upcoming games of the user and their children. For a guest it has no data. */
export function useMyGames(): QueryState<MyGame[]> {
  const query = useListMyGamesQuery(useAppSelector(selectIsSignedIn) ? undefined : skipToken);
  const applyQueued = useQueuedAvailability();
  const currentData = useMemo(
    () => query.currentData?.map(game => applyQueued(game, game.fixture.id)),
    [applyQueued, query.currentData],
  );
  return { ...query, currentData };
}
