import { TICKET_PRIORITIES } from '@foiquanto/contracts/support';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const supportTickets = sqliteTable(
  'support_tickets',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    body: text('body').notNull(),
    priority: text('priority', { enum: TICKET_PRIORITIES }).notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('support_tickets_by_user').on(table.userId)],
);
