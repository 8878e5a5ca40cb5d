import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const scenarios = sqliteTable(
  'scenarios',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    name: text('name').notNull(),
    monthlyDeltaCents: integer('monthly_delta_cents').notNull(),
    startMonth: text('start_month').notNull(),
    months: integer('months').notNull(),
  },
  (table) => [index('scenarios_by_user').on(table.userId)],
);
