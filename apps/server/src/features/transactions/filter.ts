import type { TransactionFilter } from '@foiquanto/contracts/transactions';
import { isOnSide, type Side } from '@foiquanto/domain/accounts';
import { and, eq, gte, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getAccount, listAccounts } from '../accounts/accounts.ts';
import { getCategory } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import { transactions } from './tables.ts';

function touches(accountIds: string[]): SQL | undefined {
  // The unary plus keeps SQLite on the by-day index, which is already in the order that lists need.
  return or(
    inArray(sql`+${transactions.accountId}`, accountIds),
    and(eq(transactions.type, 'transfer'), inArray(sql`+${transactions.toAccountId}`, accountIds)),
  );
}

function onSide(ctx: Context, user: UserRow, side: Side = 'all'): SQL | undefined {
  if (side === 'all') return undefined;
  const held = listAccounts(ctx, user).filter((account) => isOnSide(account, side));
  return touches(held.map((account) => account.id));
}

/** The user's live transactions that pass the filter. */
export function matching(ctx: Context, user: UserRow, filter: TransactionFilter): SQL | undefined {
  const { accountId, categoryId, from, to, source, type, side } = filter;
  return and(
    eq(transactions.userId, user.id),
    isNull(transactions.deletedAt),
    from ? gte(transactions.date, from) : undefined,
    to ? lte(transactions.date, to) : undefined,
    type ? eq(transactions.type, type) : undefined,
    source ? eq(transactions.source, source) : undefined,
    categoryId ? eq(transactions.categoryId, getCategory(ctx, user, categoryId).id) : undefined,
    accountId ? touches([getAccount(ctx, user, accountId).id]) : undefined,
    onSide(ctx, user, side),
  );
}
