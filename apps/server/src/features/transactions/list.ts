import type { Page } from '@foiquanto/contracts/common';
import type { Transaction, TransactionQuery } from '@foiquanto/contracts/transactions';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cutPage } from '../../http/page.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { matching } from './filter.ts';
import { presentTransaction } from './rows.ts';
import { transactions } from './tables.ts';

function olderThan(cursor: string): SQL {
  const [, date, seq] = /^(\d{4}-\d\d-\d\d)\.(\d+)$/.exec(cursor) ?? [];
  if (!date) throw new Refusal('invalid', 'Cursor inválido.', 'cursor');
  return sql`(${transactions.date}, ${transactions.seq}) < (${date}, ${Number(seq)})`;
}

/** Newest first. */
export function listTransactions(
  ctx: Context,
  user: UserRow,
  query: TransactionQuery,
): Page<Transaction> {
  const { cursor, limit, ...filter } = query;
  const rows = ctx.db
    .select()
    .from(transactions)
    .where(and(cursor ? olderThan(cursor) : undefined, matching(ctx, user, filter)))
    .orderBy(desc(transactions.date), desc(transactions.seq))
    .limit(limit + 1)
    .all();
  const { items, nextCursor } = cutPage(rows, limit, (last) => `${last.date}.${last.seq}`);
  return { items: items.map(presentTransaction), nextCursor };
}
