import type { KeyValueStorage, SqlDatabase, SqlStatement } from '@data/services/services';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const STORAGE_KEY = 'dev:sqlite';
const CHUNK_BYTES = 8192;

function encodeBytes(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + CHUNK_BYTES),
    ) as string;
  }
  return text;
}

/** Runs the app's SQL on sql.js, and saves the database file to `storage` after each commit. */
export async function openFakeDatabase(storage: KeyValueStorage): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const stored = await storage.getItem(STORAGE_KEY);
  let file = Uint8Array.from(stored ?? '', character => character.charCodeAt(0));
  return {
    queryRows<Row>({ sql, parameters }: SqlStatement) {
      const database = new Database(file.slice());
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      database.close();
      return Promise.resolve(rows);
    },
    // The statements run on a copy of the file, so a failure leaves the file unchanged.
    async executeTransaction(statements) {
      const database = new Database(file.slice());
      try {
        database.run('BEGIN');
        statements.forEach(({ sql, parameters }) => database.run(sql, parameters));
        database.run('COMMIT');
        const committedFile = database.export().slice();
        await storage.setItem(STORAGE_KEY, encodeBytes(committedFile));
        file = committedFile;
      } finally {
        database.close();
      }
    },
  };
}
