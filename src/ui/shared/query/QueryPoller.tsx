import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useIsVisible } from '../hooks/useIsVisible';
import { type QueryState, refetchQueries } from './queryState';

const POLL_INTERVAL_MS = 15_000;

/** Refetches `queries` in order, periodically, while the screen is visible. */
export function QueryPoller({ queries }: { queries: QueryState[] }): ReactNode {
  const isVisible = useIsVisible();
  const pollQueries = useEffectEvent(async () => {
    for (const query of queries) {
      await refetchQueries([query]);
    }
  });

  useEffect(() => {
    const timer = isVisible ? setInterval(() => void pollQueries(), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isVisible]);

  return null;
}
