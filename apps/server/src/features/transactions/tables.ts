import type { Transaction } from '@foiquanto/contracts/transactions';
import { TRANSACTION_SOURCES, TRANSACTION_TYPES } from '@foiquanto/domain/transactions';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { accounts } from '../accounts/tables.ts';
import { ownedByUser } from '../users/tables.ts';

export const transactions = sqliteTable(
  'transactions',
  {
    /** Order of arrival, which orders the rows of one day. */
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    ...ownedByUser,
    type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
    amountCents: integer('amount_cents').notNull(),
    date: text('date').notNull(),
    description: text('description').notNull(),
    accountId: text('account_id').references(() => accounts.id, { onDelete: 'set null' }),
    toAccountId: text('to_account_id').references(() => accounts.id, { onDelete: 'set null' }),
    categoryId: text('category_id'),
    /** On the second and later instalments, the id of the first. */
    firstInstallmentId: text('first_installment_id'),
    installment: text('installment', { mode: 'json' }).$type<Transaction['installment']>(),
    source: text('source', { enum: TRANSACTION_SOURCES }).notNull(),
    externalId: text('external_id'),
    receiptKey: text('receipt_key'),
    aiConfidence: real('ai_confidence'),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
    /** A deleted row stays, so that neither a late retry nor a bank sync brings it back. */
    deletedAt: integer('deleted_at', { mode: 'timestamp_ms' }),
  },
  (t) => [
    // The first two hold every column that sums need, so that sums never read the rows.
    index('transactions_by_day').on(
      t.userId,
      t.deletedAt,
      t.date,
      t.seq,
      t.type,
      t.categoryId,
      t.accountId,
      t.amountCents,
      t.source,
    ),
    index('transactions_by_account').on(t.accountId, t.date, t.type, t.amountCents, t.deletedAt),
    index('transactions_by_destination')
      .on(t.toAccountId, t.date)
      .where(sql`to_account_id is not null`),
    index('transactions_by_purchase')
      .on(t.firstInstallmentId)
      .where(sql`first_installment_id is not null`),
    index('transactions_by_receipt')
      .on(t.receiptKey)
      .where(sql`receipt_key is not null`),
  ],
);

export type TransactionRow = typeof transactions.$inferSelect;
