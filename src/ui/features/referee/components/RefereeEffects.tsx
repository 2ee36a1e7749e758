import { runInBackground } from '@data/backgroundTask';
import { readDeviceTime } from '@data/matchEventLog/matchLog';
import { selectIsForeground } from '@data/store/connectionSlice';
import { isInProgress } from '@domain/match/localMatch';
import { computeMatchState } from '@domain/match/matchState';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { type ReactNode, useEffect } from 'react';

import { useLocalMatches } from '../hooks/useLocalMatches';
import { listMatchAlarms } from '../matchAlarms';

/** Keeps alarms scheduled, and the screen awake, while a clock runs, whichever screen is open. */
export function RefereeEffects(): ReactNode {
  const { services } = useRuntime();
  const matches = useLocalMatches();
  const isForeground = useAppSelector(selectIsForeground);
  const isClockRunning = matches.some(
    match => isInProgress(match) && computeMatchState(match.events).phase === 'running',
  );

  useEffect(() => {
    const alarms = matches.flatMap(match => listMatchAlarms(match, readDeviceTime(services.clock)));
    runInBackground('schedule alarms', services.alarms.replaceAlarms(alarms));
    // A timer that was suspended in the background would vibrate late.
    const timers = isForeground
      ? alarms.map(({ delayMs }) => setTimeout(() => services.alarms.vibrate(), delayMs))
      : [];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [isForeground, matches, services]);

  useEffect(() => {
    services.setKeepAwake(isClockRunning);
    return () => services.setKeepAwake(false);
  }, [isClockRunning, services]);
  return null;
}
