import { CHALLENGE_STATUSES, XP_REASONS } from '@foiquanto/domain/rewards';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

/** The XP history. A row for an achievement is also the record that it is unlocked. */
export const xpGains = sqliteTable(
  'xp_gains',
  {
    seq: integer('seq').primaryKey(),
    ...ownedByUser,
    reason: text('reason', { enum: XP_REASONS }).notNull(),
    /** By reason: the day, the budget's category, the goal's id or the achievement's code. */
    subject: text('subject').notNull(),
    xp: integer('xp').notNull(),
    earnedAt: integer('earned_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [uniqueIndex('xp_gains_by_subject').on(table.userId, table.reason, table.subject)],
);

export type XpGainRow = typeof xpGains.$inferSelect;

export const challenges = sqliteTable(
  'challenges',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    weekStart: text('week_start').notNull(),
    categoryId: text('category_id').notNull(),
    description: text('description').notNull(),
    targetValue: integer('target_value').notNull(),
    /** Set when the week ends. Until then the spend is summed on demand. */
    finalProgress: integer('final_progress'),
    status: text('status', { enum: CHALLENGE_STATUSES }).notNull().default('active'),
  },
  (table) => [uniqueIndex('challenges_by_week').on(table.userId, table.weekStart)],
);

export type ChallengeRow = typeof challenges.$inferSelect;
