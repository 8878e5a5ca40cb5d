import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ...ownedByUser,
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);
