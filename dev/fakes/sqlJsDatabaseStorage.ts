import type { SqliteClient, SqlValue } from '@/database/sqliteClient';
import type { DatabaseStorage } from '@/services/adapters/databaseStorage';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

/** Where database files are kept between connections. A `Map` fits. */
interface DatabaseFileStore {
  get(
    accountId: string
  ): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(accountId: string, bytes: Uint8Array): unknown;
  delete(accountId: string): unknown;
}

/** Real SQLite, compiled to WebAssembly, for the browser preview and Jest. */
export class SqlJsDatabaseStorage implements DatabaseStorage {
  /** Runs before each statement. A test throws from it to inject a fault. */
  onStatement: ((source: string) => void) | null = null;
  private readonly connections = new Map<string, SqlJsDatabase>();
  private readonly unsavedAccountIds = new Set<string>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly files: DatabaseFileStore = new Map()
  ) {}

  async openDatabase(accountId: string): Promise<SqliteClient> {
    const bytes = await this.files.get(accountId);
    const connection =
      this.connections.get(accountId) ?? new this.sqlJs.Database(bytes);
    this.connections.set(accountId, connection);

    const executeStatement = (source: string, parameters: SqlValue[]) => {
      this.onStatement?.(source);
      const [result = { columns: [], values: [] }] = connection.exec(
        source,
        parameters
      );
      if (!/^\s*select/i.test(source)) this.scheduleSave(accountId);
      return result;
    };

    return {
      prepareSync: source => ({
        executeSync: parameters => {
          const { columns, values } = executeStatement(source, parameters);
          const rows = values.map(row =>
            Object.fromEntries(
              columns.map((column, index) => [column, row[index]])
            )
          );
          return {
            changes: connection.getRowsModified(),
            getAllSync: () => rows,
            getFirstSync: () => rows[0],
          };
        },
        executeForRawResultSync: parameters => {
          const { values } = executeStatement(source, parameters);
          return { getAllSync: () => values };
        },
      }),
    };
  }

  async closeDatabase(accountId: string): Promise<void> {
    this.saveDatabase(accountId);
    this.connections.get(accountId)?.close();
    this.connections.delete(accountId);
  }

  async deleteDatabase(accountId: string): Promise<void> {
    await this.closeDatabase(accountId);
    await this.files.delete(accountId);
  }

  /** Transactions are synchronous, so a microtask never runs inside one. */
  private scheduleSave(accountId: string): void {
    if (this.unsavedAccountIds.has(accountId)) return;
    this.unsavedAccountIds.add(accountId);
    void Promise.resolve().then(() => this.saveDatabase(accountId));
  }

  private saveDatabase(accountId: string): void {
    const connection = this.connections.get(accountId);
    if (!this.unsavedAccountIds.delete(accountId) || !connection) return;
    // export() reopens the connection, which resets this pragma.
    const foreignKeys = connection.exec('PRAGMA foreign_keys')[0]
      ?.values[0]?.[0];
    this.files.set(accountId, connection.export());
    connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  }
}
