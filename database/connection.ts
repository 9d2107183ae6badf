import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';
import migrations from './migrations/migrations';
import type { SqliteClient } from './sqliteClient';

/** A connection or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult>;

/** A newer version of the app has migrated the database, and an edit by this one could drop its data. */
export class SchemaTooNewError extends Error {}

/** Drizzle identifies a migration by its creation time, and ignores those that it does not know. */
function assertKnownSchema(database: Database): void {
  const latestTime = Math.max(
    ...migrations.journal.entries.map(entry => entry.when)
  );
  const unknownMigrations = database.all(
    sql`SELECT 1 FROM __drizzle_migrations WHERE created_at > ${latestTime}`
  );
  if (unknownMigrations.length > 0)
    throw new SchemaTooNewError(
      `created_at of every migration must be <= ${latestTime}`
    );
}

/** Applies pending migrations in one transaction, so a failure leaves the file as it was. */
export async function connectDatabase(client: SqliteClient): Promise<Database> {
  const database = drizzle(client as SQLiteDatabase, { casing: 'snake_case' });
  // With foreign keys on, a migration that rebuilds a table deletes its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database, migrations);
  assertKnownSchema(database);
  database.run(sql`PRAGMA foreign_keys = ON`);
  return database;
}
