import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';
import migrations from './migrations/migrations';
import type { SqliteClient } from './sqliteClient';

/** A connection or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult>;

/** Applies pending migrations in one transaction, so a failure leaves the file as it was. */
export async function connectDatabase(client: SqliteClient): Promise<Database> {
  const database = drizzle(client as SQLiteDatabase, { casing: 'snake_case' });
  // With foreign keys on, a migration that rebuilds a table deletes its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
  return database;
}
