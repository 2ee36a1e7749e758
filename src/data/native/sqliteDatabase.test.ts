import { NativeModules } from 'react-native';
import initSqlJs, { type SqlValue } from 'sql.js';

import { openSqliteDatabase } from './sqliteDatabase';

interface Batch {
  executes: { sql: string; params: SqlValue[] }[];
}

const CREATE_TABLE = { sql: 'CREATE TABLE events (id TEXT PRIMARY KEY)' };
const INSERT_EVENT = { sql: 'INSERT INTO events VALUES (?)', parameters: ['event-1'] };
const SELECT_EVENTS = { sql: 'SELECT id FROM events' };

// Only the native module is replaced, so these tests run the library's own transaction queue.
beforeEach(async () => {
  const engine = new (await initSqlJs()).Database();
  engine.run('PRAGMA synchronous = NORMAL');

  function executeStatement({ sql, params }: Batch['executes'][number]) {
    const rows: unknown[] = [];
    // The Android module binds null as an empty string, except in these three statements.
    const isTyped = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
    const values = isTyped ? params : params.map(value => String(value ?? ''));
    try {
      engine.each(sql, values, row => rows.push(row), jest.fn());
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: String(error) } };
    }
  }

  NativeModules.SQLite = {
    open: (_options: unknown, onSuccess: () => void) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: (batch: Batch, onSuccess: (results: unknown[]) => void) =>
      setImmediate(() => onSuccess(batch.executes.map(executeStatement))),
  };
});

describe('openSqliteDatabase', () => {
  it('sets synchronous to FULL', async () => {
    const database = await openSqliteDatabase();

    expect(await database.queryRows({ sql: 'PRAGMA synchronous' })).toEqual([{ synchronous: 2 }]);
  });

  it('returns the rows of a committed transaction', async () => {
    const database = await openSqliteDatabase();

    await database.executeTransaction([CREATE_TABLE, INSERT_EVENT]);

    expect(await database.queryRows(SELECT_EVENTS)).toEqual([{ id: 'event-1' }]);
  });

  it('stores a null parameter of REPLACE as NULL', async () => {
    const database = await openSqliteDatabase();

    await database.executeTransaction([
      { sql: 'CREATE TABLE matches (refusal_code TEXT)' },
      { sql: 'REPLACE INTO matches VALUES (?)', parameters: [null] },
    ]);

    const rows = await database.queryRows({ sql: 'SELECT * FROM matches' });
    expect(rows).toEqual([{ refusal_code: null }]);
  });

  it('rolls back and rejects when a statement fails', async () => {
    const database = await openSqliteDatabase();
    await database.executeTransaction([CREATE_TABLE]);

    const transaction = database.executeTransaction([INSERT_EVENT, INSERT_EVENT]);

    await expect(transaction).rejects.toThrow('UNIQUE');
    expect(await database.queryRows(SELECT_EVENTS)).toEqual([]);
  });

  it('reads the user_version that a transaction set', async () => {
    const database = await openSqliteDatabase();

    await database.executeTransaction([{ sql: 'PRAGMA user_version = 3' }]);

    expect(await database.queryRows({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 3 }]);
  });

  it('rejects a query that fails', async () => {
    const database = await openSqliteDatabase();

    await expect(database.queryRows(SELECT_EVENTS)).rejects.toThrow('no such table');
  });
});
