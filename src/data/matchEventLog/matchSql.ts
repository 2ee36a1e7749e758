import type { MatchEvent } from '@apiTypes';
import type { LocalMatch, LoggedEvent, MatchDetails } from '@domain/match/matchState';

import type { SqlDatabase, SqlStatement } from '../services/services';

interface KeyColumns {
  user_id: string;
  fixture_id: string;
}

interface MatchRow extends KeyColumns {
  details_json: string;
  refusal_code: string | null;
}

interface EventRow extends KeyColumns {
  event_json: string;
  monotonic_ms: number | null;
  boot_id: string | null;
  is_synced: number;
}

export async function readMatches(database: SqlDatabase): Promise<LocalMatch[]> {
  const matchRows = await database.queryRows<MatchRow>({ sql: 'SELECT * FROM matches' });
  const eventRows = await database.queryRows<EventRow>({
    sql: 'SELECT * FROM match_events ORDER BY sequence',
  });
  return matchRows.map(row => ({
    ...(JSON.parse(row.details_json) as MatchDetails),
    userId: row.user_id,
    refusalCode: row.refusal_code,
    events: eventRows
      .filter(event => event.user_id === row.user_id && event.fixture_id === row.fixture_id)
      .map(toLoggedEvent),
  }));
}

function toLoggedEvent(row: EventRow): LoggedEvent {
  return {
    ...(JSON.parse(row.event_json) as MatchEvent),
    monotonicMs: row.monotonic_ms,
    bootId: row.boot_id,
    isSynced: row.is_synced === 1,
  };
}

export function toApiEvent({ monotonicMs, bootId, isSynced, ...event }: LoggedEvent): MatchEvent {
  return event;
}

/** Returns the statements that store `match`, with those of its events that are not in `storedEvents`. */
export function buildSaveStatements(
  match: LocalMatch,
  storedEvents: LoggedEvent[],
): SqlStatement[] {
  const { userId, refusalCode, events, ...details } = match;
  const key = [userId, details.fixture.id];
  return [
    {
      sql: 'REPLACE INTO matches (user_id, fixture_id, details_json, refusal_code) VALUES (?, ?, ?, ?)',
      parameters: [...key, JSON.stringify(details), refusalCode],
    },
    ...events
      .filter((event, index) => event !== storedEvents[index])
      .map(event => ({
        sql: `REPLACE INTO match_events (user_id, fixture_id, sequence, event_json, monotonic_ms, boot_id, is_synced)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
        parameters: [
          ...key,
          event.sequence,
          JSON.stringify(toApiEvent(event)),
          event.monotonicMs,
          event.bootId,
          Number(event.isSynced),
        ],
      })),
  ];
}

export function buildDeleteStatements({ userId, fixture }: LocalMatch): SqlStatement[] {
  return ['match_events', 'matches'].map(table => ({
    sql: `DELETE FROM ${table} WHERE user_id = ? AND fixture_id = ?`,
    parameters: [userId, fixture.id],
  }));
}
