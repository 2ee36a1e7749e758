import { createMatchEvent, type MatchAction } from '@domain/match/matchActions';
import type { DeviceTime } from '@domain/match/matchClock';
import type { LocalMatch } from '@domain/match/matchState';
import { v4 as createUuid } from 'uuid';

import { Emitter } from '../emitter';
import { Mutex } from '../mutex';
import type { Clock, Services, SqlDatabase, SqlStatement } from '../services/services';
import { buildDeleteStatements, buildSaveStatements, readMatches } from './matchSql';
import { migrateDatabase } from './migrations';

interface MatchKey {
  userId: string;
  fixture: { id: string };
}

export function readDeviceTime(clock: Clock): DeviceTime {
  return { wallTimeMs: clock.getWallTimeMs(), ...clock.getMonotonicTime() };
}

/** The downloaded matches of every referee on this device. Subscribers see a change only after it commits. */
export class MatchLog {
  private readonly changes = new Emitter();
  private readonly mutex = new Mutex();

  private constructor(
    private readonly database: SqlDatabase,
    private matches: readonly LocalMatch[],
  ) {}

  static async openLog(services: Services): Promise<MatchLog> {
    const database = await services.openDatabase();
    await migrateDatabase(database);
    return new MatchLog(database, await readMatches(database));
  }

  readonly subscribe = this.changes.subscribe;
  readonly getMatches = (): readonly LocalMatch[] => this.matches;

  /** Appends the event of an action that happened at `time`. A double tap, or an action that the state rules out, adds nothing. */
  recordAction(key: MatchKey, action: MatchAction, time: DeviceTime): Promise<void> {
    return this.updateMatch(key, match => {
      const event = match && createMatchEvent(match, action, time, createUuid());
      return event ? { ...match, events: [...match.events, event] } : undefined;
    });
  }

  /** Stores the match that `computeMatch` returns for the stored one. Undefined changes nothing. */
  updateMatch(
    key: MatchKey,
    computeMatch: (stored: LocalMatch | undefined) => LocalMatch | undefined,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const stored = this.matches.find(match => isSameMatch(match, key));
      const updated = computeMatch(stored);
      if (updated) {
        await this.commitChange(buildSaveStatements(updated, stored?.events ?? []), [
          ...this.matches.filter(match => match !== stored),
          updated,
        ]);
      }
    });
  }

  deleteMatches(shouldDelete: (match: LocalMatch) => boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const deleted = this.matches.filter(shouldDelete);
      if (deleted.length > 0) {
        await this.commitChange(
          deleted.flatMap(buildDeleteStatements),
          this.matches.filter(match => !deleted.includes(match)),
        );
      }
    });
  }

  private async commitChange(statements: SqlStatement[], matches: LocalMatch[]): Promise<void> {
    await this.database.executeTransaction(statements);
    this.matches = matches;
    this.changes.emit();
  }
}

export function isSameMatch(a: MatchKey, b: MatchKey): boolean {
  return a.userId === b.userId && a.fixture.id === b.fixture.id;
}
