import { ACCOUNT_KINDS, ACCOUNT_TYPES } from '@foiquanto/domain/accounts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

export const accounts = sqliteTable(
  'accounts',
  {
    /** Order of creation, which decides what stays usable when Premium ends. */
    seq: integer('seq').primaryKey(),
    id: text('id').notNull().unique(),
    ...ownedByUser,
    name: text('name').notNull(),
    kind: text('kind', { enum: ACCOUNT_KINDS }).notNull().default('personal'),
    type: text('type', { enum: ACCOUNT_TYPES }).notNull(),
    openingBalanceCents: integer('opening_balance_cents').notNull().default(0),
    openedOn: text('opened_on').notNull(),
    chosenAsDefault: integer('chosen_as_default', { mode: 'boolean' }).notNull().default(false),
    /** The next two are set while a bank connection feeds the account. */
    connectionId: text('connection_id'),
    bankBalanceCents: integer('bank_balance_cents'),
    /** The bank's id for it. It outlives a disconnection, so that a reconnection resumes here. */
    externalId: text('external_id'),
  },
  (table) => [index('accounts_by_user').on(table.userId)],
);

export type AccountRow = typeof accounts.$inferSelect;
