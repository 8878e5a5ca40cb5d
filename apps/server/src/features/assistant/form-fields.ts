import type { TransactionChanges } from '@foiquanto/contracts/transactions';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { fieldsOf } from './recording/fields.ts';
import { place, usableAccounts } from './recording/placement.ts';

/** What the form should show for an entry. Nothing is saved and no account is created. */
export function fieldsFromEntry(ctx: Context, user: UserRow, given: Entry): TransactionChanges {
  const { entry, from, to } = place(given, usableAccounts(ctx, user));
  return {
    ...fieldsOf(ctx, user, entry),
    amountCents: entry.amountCents ?? undefined,
    accountId: from.candidates[0]?.id,
    toAccountId: to?.candidates[0]?.id,
  };
}
