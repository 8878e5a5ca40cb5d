import type { Totals, TransactionFilter } from '@foiquanto/contracts/transactions';
import { upToToday, type Period } from '@foiquanto/domain/calendar';
import type { TransactionType } from '@foiquanto/domain/transactions';
import { and, between, desc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { accounts } from '../accounts/tables.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { matching } from './filter.ts';
import { transactions } from './tables.ts';

export interface CategoryTotal {
  categoryId: string;
  amountCents: number;
}

export interface DescriptionTotal {
  description: string;
  amountCents: number;
}

function sumOf(type: TransactionType): SQL<number> {
  return sql`coalesce(sum(${transactions.amountCents}) filter (where ${transactions.type} = ${type}), 0)`;
}

/** A transaction dated later counts once its day comes. */
export function counted(ctx: Context, user: UserRow, filter: TransactionFilter): SQL | undefined {
  const today = todayOf(ctx, user);
  return matching(ctx, user, { ...filter, to: filter.to && filter.to < today ? filter.to : today });
}

export function totalsOf(ctx: Context, user: UserRow, filter: TransactionFilter): Totals {
  const totals = ctx.db
    .select({ incomeCents: sumOf('income'), expenseCents: sumOf('expense') })
    .from(transactions)
    .where(counted(ctx, user, filter))
    .get();
  return totals ?? { incomeCents: 0, expenseCents: 0 };
}

/** Largest first. */
export function spendByCategory(
  ctx: Context,
  user: UserRow,
  filter: TransactionFilter,
): CategoryTotal[] {
  return ctx.db
    .select({ categoryId: sql<string>`${transactions.categoryId}`, amountCents: sumOf('expense') })
    .from(transactions)
    .where(counted(ctx, user, { ...filter, type: 'expense' }))
    .groupBy(transactions.categoryId)
    .orderBy((row) => desc(row.amountCents))
    .all();
}

export function totalsByDescription(
  ctx: Context,
  user: UserRow,
  filter: TransactionFilter,
): DescriptionTotal[] {
  return ctx.db
    .select({ description: transactions.description, amountCents: sumOf(filter.type ?? 'expense') })
    .from(transactions)
    .where(counted(ctx, user, filter))
    .groupBy(transactions.description)
    .all();
}

const personalSpendQuery = prepared((db) =>
  db
    .select({ cents: sumOf('expense') })
    .from(transactions)
    // SQLite never reorders a cross join, so it always starts from the by-day index.
    .crossJoin(accounts)
    .where(
      and(
        eq(transactions.userId, sql.placeholder('userId')),
        isNull(transactions.deletedAt),
        between(transactions.date, sql.placeholder('from'), sql.placeholder('to')),
        eq(transactions.categoryId, sql.placeholder('categoryId')),
        eq(accounts.id, transactions.accountId),
        ne(accounts.kind, 'business'),
      ),
    ),
);

/** What counts against a category's budget. It runs for every expense recorded. */
export function personalSpend(
  ctx: Context,
  user: UserRow,
  categoryId: string,
  period: Period,
): number {
  const soFar = upToToday(period, todayOf(ctx, user));
  return personalSpendQuery(ctx.db).get({ userId: user.id, categoryId, ...soFar })?.cents ?? 0;
}

/** What came into an account less what left it, transfers included. */
export function netFlowOfAccount(ctx: Context, accountId: string, { from, to }: Period): number {
  const sumWhere = (amount: SQL<number>, account: SQL): number =>
    ctx.db
      .select({ cents: amount })
      .from(transactions)
      .where(and(account, between(transactions.date, from, to), isNull(transactions.deletedAt)))
      .get()?.cents ?? 0;

  const own = sql<number>`${sumOf('income')} - ${sumOf('expense')} - ${sumOf('transfer')}`;
  return (
    sumWhere(own, eq(transactions.accountId, accountId)) +
    sumWhere(sumOf('transfer'), eq(transactions.toAccountId, accountId))
  );
}
