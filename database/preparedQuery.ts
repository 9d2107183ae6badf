import type { Database } from './connection';

/** Calls `prepareQuery` once for each connection. Drizzle takes longer to build a small query than SQLite to run it. */
export function memoizeQuery<Query>(
  prepareQuery: (database: Database) => Query
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return database => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
