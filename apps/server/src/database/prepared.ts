import type { Database } from './open.ts';

/** Builds a query once per database. Building costs several times more than running it. */
export function prepared<Query>(
  build: (db: Database) => { prepare(): Query },
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db).prepare();
    queries.set(db, query);
    return query;
  };
}
