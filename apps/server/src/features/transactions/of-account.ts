import { and, count, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { repeatUntilDone, ROWS_PER_SLICE } from '../../scheduler/slices.ts';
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

/** Also detaches them, which deleting the account would otherwise do to all of them at once. */
export function removeTransactionsOf(ctx: Context, accountId: string): Promise<void> {
  const removed = { deletedAt: ctx.clock.now(), accountId: null, toAccountId: null };
  return repeatUntilDone(
    ctx.db.update(transactions).set(removed).where(heldOnlyBy(accountId)).limit(ROWS_PER_SLICE),
  );
}
