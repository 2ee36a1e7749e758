import { runInBackground } from '@data/backgroundTask';
import { selectRevision } from '@data/store/connectionSlice';
import { watchState } from '@data/store/store';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { type QueryState, refetchQueries } from './queryState';

/** Refetches `queries` whenever the server's data may have changed. */
export function useRefetchOnChange(getQueries: () => QueryState[]): void {
  const { store } = useRuntime();
  const refetchAfterChange = useEffectEvent(async (isMounted: () => boolean) => {
    // A request in progress can predate the change, and refetching it only waits for it.
    await refetchQueries(getQueries().filter(query => query.isFetching));
    if (isMounted()) {
      await refetchQueries(getQueries());
    }
  });
  useEffect(() => {
    let isMounted = true;
    const unsubscribe = watchState(store, selectRevision, () =>
      runInBackground(
        'refetch',
        refetchAfterChange(() => isMounted),
      ),
    );
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [store]);
}

/** Refetches a screen's `queries` when the user returns to it, and on a change while it has focus. */
export function useRevalidation(queries: QueryState[]): void {
  const navigation = useNavigation();
  const refetchIdle = useEffectEvent(() =>
    refetchQueries(queries.filter(query => !query.isFetching)),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = navigation.addListener('focus', () => {
      clearTimeout(timer);
      // Starting a request re-renders the screen, which must not delay the switch to it.
      timer = setTimeout(() => runInBackground('refetch', refetchIdle()), MOTION_DURATION_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation]);
  useRefetchOnChange(() => (navigation.isFocused() ? queries : []));
}
