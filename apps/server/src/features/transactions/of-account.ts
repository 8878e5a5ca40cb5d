import { and, count, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { transactions } from './tables.ts';

/** A transfer belongs to its other account too, for as long as that one exists. */
function heldOnlyBy(id: string): SQL | undefined {
  const { accountId, toAccountId, deletedAt } = transactions;
  return and(
    isNull(deletedAt),
    or(and(eq(accountId, id), isNull(toAccountId)), and(eq(toAccountId, id), isNull(accountId))),
  );
}

export function countTransactionsOf(ctx: Context, accountId: string): number {
  const query = ctx.db.select({ rows: count() }).from(transactions).where(heldOnlyBy(accountId));
  return query.get()?.rows ?? 0;
}

export function removeTransactionsOf(ctx: Context, accountId: string): void {
  const deletedAt = ctx.clock.now();
  ctx.db.update(transactions).set({ deletedAt }).where(heldOnlyBy(accountId)).run();
}
