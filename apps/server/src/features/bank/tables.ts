import { CONNECTION_STAGES } from '@foiquanto/contracts/bank';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { accounts } from '../accounts/tables.ts';
import { ownedByUser } from '../users/tables.ts';
import { LINE_KINDS, type BankAccount } from './gateway.ts';

export const connections = sqliteTable(
  'connections',
  {
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    ...ownedByUser,
    institutionId: text('institution_id').notNull(),
    institutionName: text('institution_name').notNull(),
    /** The consent's id at the aggregator. */
    externalId: text('external_id').notNull().unique(),
    consentUrl: text('consent_url').notNull(),
    stage: text('stage', { enum: CONNECTION_STAGES }).notNull(),
    /** Read once, since banks allow only a few account listings a month. */
    bankAccounts: text('bank_accounts', { mode: 'json' }).$type<BankAccount[]>().notNull(),
    lastSyncAt: integer('last_sync_at', { mode: 'timestamp_ms' }),
    /** Null while there is nothing to ask the bank. */
    syncDueAt: integer('sync_due_at', { mode: 'timestamp_ms' }),
  },
  (table) => [index('connections_by_user').on(table.userId)],
);

export type ConnectionRow = typeof connections.$inferSelect;

/**
 * Each statement line that was imported, as the bank gave it. It is kept apart from its
 * transaction, which the user may edit or delete, and which two lines share when it is a transfer.
 */
export const importedLines = sqliteTable(
  'imported_lines',
  {
    ...ownedByUser,
    accountId: text('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    kind: text('kind', { enum: LINE_KINDS }).notNull(),
    amountCents: integer('amount_cents').notNull(),
    date: text('date').notNull(),
    installmentNumber: integer('installment_number'),
    wiredAt: integer('wired_at', { mode: 'timestamp_ms' }),
    transactionId: text('transaction_id').notNull(),
    /** The transaction that the sync made for it. Null if it took over a typed entry instead. */
    syncedId: text('synced_id'),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.externalId] }),
    index('imported_lines_by_amount').on(table.userId, table.amountCents),
    index('imported_lines_by_transaction').on(table.transactionId),
  ],
);

export type ImportedLine = typeof importedLines.$inferSelect;
