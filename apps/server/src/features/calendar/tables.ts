import { APPOINTMENT_SOURCES } from '@foiquanto/domain/appointments';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const appointments = sqliteTable(
  'appointments',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    title: text('title').notNull(),
    startsAt: integer('starts_at', { mode: 'timestamp_ms' }).notNull(),
    note: text('note'),
    source: text('source', { enum: APPOINTMENT_SOURCES }).notNull(),
    reminded: integer('reminded', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('appointments_by_user').on(table.userId, table.startsAt),
    index('appointments_to_remind').on(table.reminded, table.startsAt),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;
