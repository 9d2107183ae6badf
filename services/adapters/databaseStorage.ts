import {
  deleteDatabaseAsync,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqliteClient } from '@/database/sqliteClient';

/** One SQLite file per account. */
export interface DatabaseStorage {
  /** Returns the account's open connection, creating the file on first use. */
  openDatabase(accountId: string): Promise<SqliteClient>;
  closeDatabase(accountId: string): Promise<void>;
  deleteDatabase(accountId: string): Promise<void>;
}

function buildFileName(accountId: string): string {
  return `canoplan-${accountId}.db`;
}

/** Drizzle's driver never finalizes a statement, so this client does after each use. */
function createFinalizingClient(connection: SQLiteDatabase): SqliteClient {
  function runStatement<Result>(
    source: string,
    execute: (statement: SQLiteStatement) => Result
  ): Result {
    const statement = connection.prepareSync(source);
    try {
      return execute(statement);
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: source => ({
      executeSync: parameters =>
        runStatement(source, statement => {
          const result = statement.executeSync(parameters);
          const rows = result.getAllSync();
          return {
            changes: result.changes,
            getAllSync: () => rows,
            getFirstSync: () => rows[0],
          };
        }),
      executeForRawResultSync: parameters =>
        runStatement(source, statement => {
          const rows = statement
            .executeForRawResultSync(parameters)
            .getAllSync();
          return { getAllSync: () => rows };
        }),
    }),
  };
}

export class ExpoDatabaseStorage implements DatabaseStorage {
  private readonly connections = new Map<string, SQLiteDatabase>();

  async openDatabase(accountId: string): Promise<SqliteClient> {
    const connection =
      this.connections.get(accountId) ??
      openDatabaseSync(buildFileName(accountId));
    this.connections.set(accountId, connection);
    return createFinalizingClient(connection);
  }

  async closeDatabase(accountId: string): Promise<void> {
    this.connections.get(accountId)?.closeSync();
    this.connections.delete(accountId);
  }

  async deleteDatabase(accountId: string): Promise<void> {
    // deleteDatabaseAsync rejects a missing file; opening first makes deletion repeatable.
    await this.openDatabase(accountId);
    await this.closeDatabase(accountId);
    await deleteDatabaseAsync(buildFileName(accountId));
  }
}
