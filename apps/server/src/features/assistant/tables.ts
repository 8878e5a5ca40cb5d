import { CATEGORY_TYPES } from '@foiquanto/domain/categories';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import { CHANNELS, type Reply } from './message.ts';

export const conversations = sqliteTable(
  'conversations',
  {
    id: integer('id').primaryKey(),
    ...ownedByUser,
    channel: text('channel', { enum: CHANNELS }).notNull(),
    threadId: text('thread_id').notNull(),
    startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
    /** The user's day on which it began, which is the day it counts on. */
    dayKey: text('day_key').notNull(),
    lastMessageAt: integer('last_message_at', { mode: 'timestamp_ms' }).notNull(),
    question: text('question', { mode: 'json' }).$type<OpenQuestion>(),
  },
  (table) => [
    index('conversations_by_thread').on(table.userId, table.threadId, table.startedAt),
    index('conversations_by_day').on(table.userId, table.dayKey),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;

/** Each message with the reply that it got. */
export const exchanges = sqliteTable(
  'exchanges',
  {
    /** Order of arrival. */
    seq: integer('seq').primaryKey(),
    ...ownedByUser,
    messageId: text('message_id').notNull(),
    threadId: text('thread_id').notNull(),
    sentAt: integer('sent_at', { mode: 'timestamp_ms' }).notNull(),
    text: text('text').notNull(),
    reply: text('reply', { mode: 'json' }).$type<Reply>().notNull(),
  },
  (table) => [
    uniqueIndex('exchanges_by_message').on(table.userId, table.messageId),
    index('exchanges_by_thread').on(table.userId, table.threadId),
  ],
);

export type ExchangeRow = typeof exchanges.$inferSelect;

export const learnedCategories = sqliteTable(
  'learned_categories',
  {
    ...ownedByUser,
    keyword: text('keyword').notNull(),
    type: text('type', { enum: CATEGORY_TYPES }).notNull(),
    categoryId: text('category_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyword, table.type] })],
);
