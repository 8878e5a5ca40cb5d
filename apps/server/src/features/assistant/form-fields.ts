import type { TransactionChanges } from '@foiquanto/contracts/transactions';
import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { fieldsOf } from './recording/fields.ts';
import { place, usableAccounts } from './recording/placement.ts';

function unless<Value>(value: Value, ...defaults: Value[]): Value | undefined {
  return defaults.includes(value) ? undefined : value;
}

function pointsToAccount({ method, installments, accountIds, transfer }: Entry): boolean {
  return method !== null || installments > 1 || accountIds.length > 0 || transfer !== null;
}

/**
 * What the form should show for an entry. Nothing is saved and no account is created.
 * Mere defaults are left out, so that they never replace what the user has already typed.
 */
export function fieldsFromEntry(ctx: Context, user: UserRow, given: Entry): TransactionChanges {
  const { entry, from, to } = place(given, usableAccounts(ctx, user));
  const { type, date, installments, description, categoryId } = fieldsOf(ctx, user, entry);
  const isTypeGuessed =
    entry.doubt?.about === 'direction' || (entry.amountCents === null && categoryId === 'other');
  return {
    type: isTypeGuessed ? undefined : type,
    amountCents: entry.amountCents ?? undefined,
    date: unless(date, todayOf(ctx, user)),
    installments: unless(installments, 1),
    description: unless(description, ''),
    categoryId: isTypeGuessed ? undefined : unless(categoryId, ...Object.values(FALLBACK_CATEGORY)),
    accountId: pointsToAccount(given) ? from.candidates[0]?.id : undefined,
    toAccountId: to?.candidates[0]?.id,
  };
}
