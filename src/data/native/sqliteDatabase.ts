import SQLite from 'react-native-sqlite-storage';

import type { SqlDatabase, SqlStatement } from '../services/services';

/**
 * Opens the system's SQLite, which is 3.9 on Android 7: it has no upsert and no pragma functions.
 * On Android, `queryRows` binds every parameter as text, and null as an empty string.
 */
export async function openSqliteDatabase(): Promise<SqlDatabase> {
  // The library's promise mode resolves openDatabase before the file is open, and drops its error.
  const database = await new Promise<SQLite.SQLiteDatabase>((resolve, reject) => {
    // On iOS, location 'default' is Library/LocalDatabase, which is excluded from backups.
    SQLite.openDatabase({ name: 'wfsquad.db', location: 'default' }, resolve, reject);
  });

  function queryRows<Row>({ sql, parameters = [] }: SqlStatement): Promise<Row[]> {
    return new Promise((resolve, reject) => {
      // The typings put a transaction first in both callbacks, but the library passes none.
      database.executeSql(
        sql,
        parameters,
        (resultSet: unknown) => resolve((resultSet as SQLite.ResultSet).rows.raw() as Row[]),
        (error: unknown) => reject(convertToError(error as SQLite.SQLError)),
      );
    });
  }

  function executeTransaction(statements: SqlStatement[]): Promise<void> {
    return new Promise((resolve, reject) => {
      database.transaction(
        transaction => {
          for (const { sql, parameters } of statements) {
            // In callback mode this only queues the statement, and returns no promise.
            void transaction.executeSql(expandReplaceAlias(sql), parameters);
          }
        },
        error => reject(convertToError(error)),
        () => resolve(),
      );
    });
  }

  // SQLite refuses this pragma inside a transaction, and database.executeSql opens none.
  await queryRows({ sql: 'PRAGMA synchronous = FULL' });
  return { queryRows, executeTransaction };
}

/** On Android, the library binds null as '' unless `sql` starts with INSERT, UPDATE or DELETE. */
function expandReplaceAlias(sql: string): string {
  return sql.replace(/^\s*REPLACE\b/i, 'INSERT OR REPLACE');
}

/** The library reports a failed statement as a plain object. */
function convertToError({ message }: SQLite.SQLError): Error {
  return new Error(`SQLite: ${message}`);
}
