import type { Unsubscribe } from '@data/services/services';
import type { LocalMatch } from '@domain/match/matchState';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useMemo, useSyncExternalStore } from 'react';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** The user's downloaded matches. They stay available after a 401, so that an open match continues. */
export function useLocalMatches({ isSubscribed } = { isSubscribed: true }): LocalMatch[] {
  const { matchLog } = useRuntime();
  const userId = useAppSelector(state => state.session.userId);
  const matches = useSyncExternalStore(
    isSubscribed ? matchLog.subscribe : skipSubscription,
    matchLog.getMatches,
  );
  return useMemo(() => matches.filter(match => match.userId === userId), [matches, userId]);
}
