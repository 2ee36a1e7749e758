import type { SqlDatabase } from '../services/services';

/** Entry N upgrades the database from user_version N to N + 1. Append only. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE matches (
      user_id TEXT NOT NULL,
      fixture_id TEXT NOT NULL,
      details_json TEXT NOT NULL,
      refusal_code TEXT,
      PRIMARY KEY (user_id, fixture_id)
    )`,
    `CREATE TABLE match_events (
      user_id TEXT NOT NULL,
      fixture_id TEXT NOT NULL,
      sequence INTEGER NOT NULL,
      event_json TEXT NOT NULL,
      monotonic_ms REAL,
      boot_id TEXT,
      is_synced INTEGER NOT NULL,
      PRIMARY KEY (user_id, fixture_id, sequence)
    )`,
  ],
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const pendingSql = MIGRATIONS.slice(row?.user_version).flat();
  if (pendingSql.length > 0) {
    await database.executeTransaction(
      [...pendingSql, `PRAGMA user_version = ${MIGRATIONS.length}`].map(sql => ({ sql })),
    );
  }
}
