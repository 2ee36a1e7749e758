import type { FixtureStatus, MatchDownload, MatchEvent, MatchEventType, Team } from '@apiTypes';

/** A match event on this device. One that came from the server has no monotonic time. */
export interface LoggedEvent extends MatchEvent {
  monotonicMs: number | null;
  bootId: string | null;
  isSynced: boolean;
}

export type MatchDetails = Omit<MatchDownload, 'events' | 'isClosed'>;

/** A downloaded match of one referee. */
export interface LocalMatch extends MatchDetails {
  userId: string;
  events: LoggedEvent[];
  /** Why the server refuses this log. While it is set, the log is read-only. */
  refusalCode: string | null;
}

type MatchPhase = 'notStarted' | 'running' | 'paused' | 'halfTime' | 'ended';

export interface MatchState {
  phase: MatchPhase;
  score: Record<Team, number>;
  /** Every event except each undo and the event that it reverses. */
  standingEvents: LoggedEvent[];
  lastClockEvent?: LoggedEvent;
  /** Set once the second half has started. */
  secondHalf?: { startSequence: number; firstHalfSeconds: number };
}

const PHASE_AFTER_EVENT: Partial<Record<MatchEventType, MatchPhase>> = {
  start: 'running',
  resume: 'running',
  pause: 'paused',
  halftime: 'halfTime',
  end: 'ended',
};

export function isClockEvent({ type }: { type: MatchEventType }): boolean {
  return type in PHASE_AFTER_EVENT;
}

export function computeMatchState(events: LoggedEvent[]): MatchState {
  const undoneIds = new Set(
    events.filter(event => event.type === 'undo').map(event => event.targetEventId),
  );
  const standingEvents = events.filter(event => event.type !== 'undo' && !undoneIds.has(event.id));
  const state: MatchState = { phase: 'notStarted', score: { home: 0, away: 0 }, standingEvents };
  for (const event of standingEvents) {
    if (event.type === 'goal' && event.team) {
      state.score[event.team] += 1;
    }
    if (event.type === 'resume' && state.lastClockEvent?.type === 'halftime') {
      state.secondHalf = {
        startSequence: event.sequence,
        firstHalfSeconds: state.lastClockEvent.clockSeconds,
      };
    }
    const phase = PHASE_AFTER_EVENT[event.type];
    if (phase) {
      state.phase = phase;
      state.lastClockEvent = event;
    }
  }
  return state;
}

export function getMatchStatus({ phase }: MatchState): FixtureStatus {
  if (phase === 'notStarted') {
    return 'scheduled';
  }
  return phase === 'ended' ? 'final' : 'live';
}
