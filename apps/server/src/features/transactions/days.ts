import type { TransactionFilter } from '@foiquanto/contracts/transactions';
import type { Day, Period } from '@foiquanto/domain/calendar';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { matching } from './filter.ts';
import { transactions } from './tables.ts';

/** In order, with the days still to come. */
export function expenseDays(ctx: Context, user: UserRow, period: Period): Day[] {
  return ctx.db
    .selectDistinct({ date: transactions.date })
    .from(transactions)
    .where(matching(ctx, user, { ...period, type: 'expense' }))
    .orderBy(transactions.date)
    .all()
    .map((row) => row.date);
}

export function firstDay(ctx: Context, user: UserRow, filter: TransactionFilter): Day | null {
  const first = ctx.db
    .select({ date: transactions.date })
    .from(transactions)
    .where(matching(ctx, user, filter))
    .orderBy(transactions.date)
    .limit(1)
    .get();
  return first?.date ?? null;
}
