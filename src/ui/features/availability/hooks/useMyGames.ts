import type { Game } from '@apiTypes';
import { useListMyGamesQuery } from '@data/api/availabilityApi';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { isAnswerDue } from '@domain/availability';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useNow } from '@ui/shared/hooks/useNow';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { QueryState } from '@ui/shared/query/queryState';
import { useMemo } from 'react';

import { useQueueOverlay } from './useQueuedAvailability';

/** The upcoming games of the user and their children, as the server has them. For a guest it has no data. */
export function useMyGames(): QueryState<Game[]> {
  return useListMyGamesQuery(useAppSelector(selectIsSignedIn) ? undefined : skipToken);
}

export function useToAnswerCount(): number {
  const games = useMyGames().currentData;
  const applyQueued = useQueueOverlay();
  const nowMs = useNow();
  const dueGames = useMemo(
    () => games?.filter(game => isAnswerDue(game.fixture, nowMs)) ?? [],
    [games, nowMs],
  );

  return dueGames.filter(game => !applyQueued(game, game.fixture.id).answer).length;
}
