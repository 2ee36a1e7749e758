import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 15_000;

/** Returns the wall time, and re-renders often enough to follow a kick-off or midnight. */
export function useNow(): number {
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getWallTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
