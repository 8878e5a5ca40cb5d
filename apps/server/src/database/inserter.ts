import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './open.ts';
import { prepared } from './prepared.ts';

/** A prepared insert of one whole row. A column left out is stored as null. */
export function inserter<Table extends SQLiteTable>(
  table: Table,
): (db: Database, row: Table['$inferInsert']) => void {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  // Values are encoded here, since Drizzle's placeholders hand null to encoders that cannot take it.
  const slots = Object.fromEntries(columns.map(([name]) => [name, sql`${sql.placeholder(name)}`]));
  const query = prepared((db) => db.insert(table).values(slots as SQLiteInsertValue<Table>));

  return (db, row: Record<string, unknown>) => {
    const values: Record<string, unknown> = {};
    for (const [name, column] of columns) {
      const value = row[name] ?? column.default ?? null;
      values[name] = value === null ? null : column.mapToDriverValue(value);
    }
    query(db).run(values);
  };
}
