import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash'),
  emailConfirmedAt: integer('email_confirmed_at', { mode: 'timestamp_ms' }),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  timezone: text('timezone').notNull(),
  trialEndsAt: integer('trial_ends_at', { mode: 'timestamp_ms' }),
  premiumUntil: integer('premium_until', { mode: 'timestamp_ms' }),
  monthlyIncomeCents: integer('monthly_income_cents'),
  summaryHour: integer('summary_hour').notNull().default(8),
  summaryEnabled: integer('summary_enabled', { mode: 'boolean' }).notNull().default(true),
  alertsEnabled: integer('alerts_enabled', { mode: 'boolean' }).notNull().default(true),
  xp: integer('xp').notNull().default(0),
  streakDays: integer('streak_days').notNull().default(0),
  lastActiveDate: text('last_active_date'),
});

export type UserRow = typeof users.$inferSelect;

/** Every table of a user's data spreads this in, so that erasing the user erases it too. */
export const ownedByUser = {
  userId: text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};
