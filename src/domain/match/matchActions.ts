import type { MatchEvent, Team } from '@apiTypes';

import { SECOND_MS } from '../time';
import { type DeviceTime, getHalfEndMs, readMatchClock } from './matchClock';
import {
  computeMatchState,
  getMatchStatus,
  isClockEvent,
  type LocalMatch,
  type LoggedEvent,
  type MatchState,
} from './matchState';

/** A second clock or undo event within this time is a double tap. */
const DOUBLE_TAP_MS = 600;
/** The API's limit, which a clock that was left running would otherwise exceed. */
const MAX_CLOCK_SECONDS = 86_400;

export type MatchAction = Omit<MatchEvent, 'id' | 'sequence' | 'clockSeconds' | 'deviceTime'>;

export function isActionAllowed(state: MatchState, action: MatchAction): boolean {
  const { phase } = state;
  switch (action.type) {
    case 'start':
      return phase === 'notStarted';
    case 'pause':
      return phase === 'running';
    case 'resume':
      return phase === 'paused' || phase === 'halfTime';
    case 'halftime':
      return (phase === 'running' || phase === 'paused') && !state.secondHalf;
    case 'end':
    case 'goal':
    case 'card':
      return getMatchStatus(state) === 'live';
    case 'undo':
      return state.standingEvents.some(
        event =>
          event.id === action.targetEventId &&
          (!isClockEvent(event) || event === state.lastClockEvent),
      );
  }
}

function isDoubleTap(
  previous: LoggedEvent | undefined,
  action: MatchAction,
  now: DeviceTime,
): boolean {
  if (previous?.bootId !== now.bootId || previous.monotonicMs === null) {
    return false;
  }
  const isSameControl =
    (isClockEvent(previous) && isClockEvent(action)) ||
    (previous.type === 'undo' && action.type === 'undo');
  // End is confirmed in a sheet, so it is never accidental.
  return (
    isSameControl &&
    action.type !== 'end' &&
    Math.abs(now.monotonicMs - previous.monotonicMs) < DOUBLE_TAP_MS
  );
}

/** Returns the event that `action` appends to the log, or null when the action has no effect. */
export function createMatchEvent(
  match: LocalMatch,
  action: MatchAction,
  now: DeviceTime,
  id: string,
): LoggedEvent | null {
  const state = computeMatchState(match.events);
  if (
    match.refusalCode !== null ||
    !isActionAllowed(state, action) ||
    isDoubleTap(match.events.at(-1), action, now)
  ) {
    return null;
  }
  const startsSecondHalf = action.type === 'resume' && state.phase === 'halfTime';
  const clockMs = startsSecondHalf
    ? getHalfEndMs(state, match.halfLengthMinutes)
    : readMatchClock(state, now).clockMs;
  return {
    ...action,
    id,
    sequence: match.events.length + 1,
    clockSeconds: Math.min(Math.floor(clockMs / SECOND_MS), MAX_CLOCK_SECONDS),
    deviceTime: new Date(now.wallTimeMs).toISOString(),
    monotonicMs: now.monotonicMs,
    bootId: now.bootId,
    isSynced: false,
  };
}

export function findLatestGoal(
  { standingEvents }: MatchState,
  team: Team,
): LoggedEvent | undefined {
  return standingEvents.filter(event => event.type === 'goal' && event.team === team).at(-1);
}
