import { DEFAULT_ALERT_PCT } from '@foiquanto/domain/budgets';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

/** One row a category, which serves every month until it is changed or removed. */
export const budgets = sqliteTable(
  'budgets',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    categoryId: text('category_id').notNull(),
    limitCents: integer('limit_cents').notNull(),
    alertPct: integer('alert_pct').notNull().default(DEFAULT_ALERT_PCT),
    /** The last threshold alert: its month, and the level that it told of. */
    alertedMonth: text('alerted_month'),
    alertedLevel: text('alerted_level', { enum: ['near', 'full'] }),
    /** The day of the last predictive alert. */
    predictedOn: text('predicted_on'),
  },
  (table) => [uniqueIndex('budgets_by_category').on(table.userId, table.categoryId)],
);

export type BudgetRow = typeof budgets.$inferSelect;
