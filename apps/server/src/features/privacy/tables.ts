import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

/** Only ever added to, so that it can show what a user had agreed to at any time. */
export const consents = sqliteTable(
  'consents',
  {
    ...ownedByUser,
    purpose: text('purpose', { enum: ['service', 'whatsappNotices', 'openFinance'] }).notNull(),
    /** The number or the bank that it is about. */
    subject: text('subject'),
    given: integer('given', { mode: 'boolean' }).notNull(),
    noticeVersion: text('notice_version').notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('consents_by_user').on(table.userId)],
);

/** The Marco Civil has these kept for six months, so they alone outlive their user. */
export const accessRecords = sqliteTable(
  'access_records',
  {
    userId: text('user_id').notNull(),
    address: text('address').notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    index('access_records_by_user').on(table.userId),
    index('access_records_by_age').on(table.createdAt),
  ],
);
