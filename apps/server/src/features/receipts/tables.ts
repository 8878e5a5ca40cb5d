import type { Receipt } from '@foiquanto/contracts/capture';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const receipts = sqliteTable(
  'receipts',
  {
    key: text('key').primaryKey(),
    ...ownedByUser,
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
    items: text('items', { mode: 'json' }).$type<Receipt['items']>().notNull(),
  },
  (table) => [index('receipts_by_user').on(table.userId, table.createdAt, table.key)],
);
