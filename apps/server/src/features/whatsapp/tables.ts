import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Button } from '../assistant/message.ts';
import { ownedByUser, users } from '../users/tables.ts';
import type { Template } from './gateway.ts';
import type { ReceivedMessage } from './incoming.ts';

export const whatsAppNumbers = sqliteTable(
  'whatsapp_numbers',
  {
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    ...ownedByUser,
    /** Always with Brazil's ninth digit. */
    e164: text('e164').notNull(),
    verifiedAt: integer('verified_at', { mode: 'timestamp_ms' }),
    codeHash: text('code_hash'),
    codeExpiresAt: integer('code_expires_at', { mode: 'timestamp_ms' }),
    wrongCodes: integer('wrong_codes').notNull().default(0),
    acceptsNotices: integer('accepts_notices', { mode: 'boolean' }).notNull().default(false),
    unreachable: integer('unreachable', { mode: 'boolean' }).notNull().default(false),
    /** The next two are how WhatsApp itself names this number. */
    waPhone: text('wa_phone'),
    waUserId: text('wa_user_id'),
    /** Opens the 24 hours in which free text can be sent. */
    lastWroteAt: integer('last_wrote_at', { mode: 'timestamp_ms' }),
  },
  (t) => [
    uniqueIndex('whatsapp_numbers_by_user').on(t.userId, t.e164),
    uniqueIndex('whatsapp_numbers_one_owner')
      .on(t.e164)
      .where(sql`verified_at is not null`),
    index('whatsapp_numbers_by_wa_phone').on(t.waPhone),
    index('whatsapp_numbers_by_wa_user').on(t.waUserId),
  ],
);

export type NumberRow = typeof whatsAppNumbers.$inferSelect;

/** Messages that were acknowledged and are not yet answered. */
export const whatsAppInbox = sqliteTable(
  'whatsapp_inbox',
  {
    /** Never reused, since a worker holds on to it while it waits for a download. */
    seq: integer('seq').primaryKey({ autoIncrement: true }),
    ...ownedByUser,
    numberId: text('number_id')
      .notNull()
      .references(() => whatsAppNumbers.id, { onDelete: 'cascade' }),
    messageId: text('message_id').notNull(),
    address: text('address').notNull(),
    sentAt: integer('sent_at', { mode: 'timestamp_ms' }).notNull(),
    quotedId: text('quoted_id'),
    content: text('content', { mode: 'json' }).$type<ReceivedMessage['content']>().notNull(),
  },
  (t) => [
    index('whatsapp_inbox_by_user').on(t.userId),
    index('whatsapp_inbox_by_number').on(t.numberId, t.sentAt),
  ],
);

export type InboxRow = typeof whatsAppInbox.$inferSelect;

/** Our messages. One that was sent stays, since it can still fail or be quoted. */
export const whatsAppOutbox = sqliteTable(
  'whatsapp_outbox',
  {
    /** Never reused, since a worker holds on to it while it waits for Meta. */
    seq: integer('seq').primaryKey({ autoIncrement: true }),
    /** The next two are null on the hint to a sender who is nobody's. */
    userId: text('user_id').references(() => users.id, { onDelete: 'cascade' }),
    numberId: text('number_id').references(() => whatsAppNumbers.id, { onDelete: 'cascade' }),
    queue: text('queue', { enum: ['replies', 'notices'] }).notNull(),
    address: text('address').notNull(),
    text: text('text').notNull(),
    buttons: text('buttons', { mode: 'json' }).$type<Button[]>().notNull(),
    /** What carries the text when free text cannot be sent. */
    template: text('template').$type<Template>().notNull(),
    /** Meta said that the 24 hours are over, whatever our own count says. */
    windowClosed: integer('window_closed', { mode: 'boolean' }).notNull().default(false),
    /** The id of the user's message that this answers. */
    answersId: text('answers_id'),
    /** The failures that may be this message's own doing, which are retried only so often. */
    faults: integer('faults').notNull().default(0),
    expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
    /** Meta's id for it, once accepted. */
    sentId: text('sent_id'),
  },
  (t) => [
    index('whatsapp_outbox_by_user').on(t.userId),
    index('whatsapp_outbox_by_number').on(t.numberId),
    index('whatsapp_outbox_by_expiry').on(t.expiresAt),
    // Finds a sent message by its id, and a recipient's unsent ones by their lack of one.
    index('whatsapp_outbox_by_sent_id').on(t.sentId, t.queue, t.address),
  ],
);

export type OutboxRow = typeof whatsAppOutbox.$inferSelect;

/** Counts what may happen only so many times. Keys are hashed, so a row names nobody. */
export const whatsAppTallies = sqliteTable(
  'whatsapp_tallies',
  {
    key: text('key').primaryKey(),
    count: integer('count').notNull(),
    expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (t) => [index('whatsapp_tallies_by_expiry').on(t.expiresAt)],
);
