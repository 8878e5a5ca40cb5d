import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../features/users/tables.ts';

export const jobRuns = sqliteTable('job_runs', {
  job: text('job').primaryKey(),
  ranAt: integer('ran_at', { mode: 'timestamp_ms' }).notNull(),
});

/** The last day, on the user's own calendar, on which each per-user job ran. */
export const userJobRuns = sqliteTable(
  'user_job_runs',
  {
    ...ownedByUser,
    job: text('job').notNull(),
    ranOn: text('ran_on').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.job] })],
);
