import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const goals = sqliteTable(
  'goals',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    name: text('name').notNull(),
    targetCents: integer('target_cents').notNull(),
    savedCents: integer('saved_cents').notNull().default(0),
    deadline: text('deadline').notNull(),
    /** Stays set if the goal falls short again, so that it is celebrated once. */
    reachedOn: text('reached_on'),
    /** The deadline that the user was warned of missing. A new deadline can warn anew. */
    warnedDeadline: text('warned_deadline'),
  },
  (table) => [index('goals_by_user').on(table.userId)],
);

export type GoalRow = typeof goals.$inferSelect;
