import { STORES } from '@foiquanto/contracts/billing';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const subscriptions = sqliteTable(
  'subscriptions',
  {
    store: text('store', { enum: STORES }).notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    externalId: text('external_id').notNull(),
    ...ownedByUser,
    storeProductId: text('store_product_id').notNull(),
    paidUntil: integer('paid_until', { mode: 'timestamp_ms' }).notNull(),
    renews: integer('renews', { mode: 'boolean' }).notNull(),
    checkedAt: integer('checked_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.externalId] }),
    index('subscriptions_by_user').on(table.userId),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
