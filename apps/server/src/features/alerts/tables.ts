import { ALERT_KINDS } from '@foiquanto/contracts/alerts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const alerts = sqliteTable(
  'alerts',
  {
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    ...ownedByUser,
    kind: text('kind', { enum: ALERT_KINDS }).notNull(),
    title: text('title').notNull(),
    detail: text('detail').notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
    readAt: integer('read_at', { mode: 'timestamp_ms' }),
  },
  (table) => [index('alerts_by_user').on(table.userId)],
);

export type AlertRow = typeof alerts.$inferSelect;
