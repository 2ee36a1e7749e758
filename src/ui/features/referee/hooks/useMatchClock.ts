import { readDeviceTime } from '@data/matchEventLog/matchLog';
import { type ClockReading, readMatchClock } from '@domain/match/matchClock';
import type { MatchState } from '@domain/match/matchState';
import { SECOND_MS } from '@domain/time';
import { useIsVisible } from '@ui/shared/hooks/useIsVisible';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 200;

/** Re-renders its component once a second while the clock runs. Call it only from small components. */
export function useMatchClock(state: MatchState): ClockReading {
  const { clock } = useRuntime().services;
  const isTicking = useIsVisible() && state.phase === 'running';
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isTicking ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  const readClock = (): ClockReading => readMatchClock(state, readDeviceTime(clock));
  const seconds = useSyncExternalStore(subscribe, () =>
    Math.floor(readClock().clockMs / SECOND_MS),
  );
  const usesWallTime = useSyncExternalStore(subscribe, () => readClock().usesWallTime);
  return { clockMs: seconds * SECOND_MS, usesWallTime };
}
