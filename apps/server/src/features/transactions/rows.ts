import type { Transaction } from '@foiquanto/contracts/transactions';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inserter } from '../../database/inserter.ts';
import { prepared } from '../../database/prepared.ts';
import { found } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { transactions, type TransactionRow } from './tables.ts';

export const NOT_FOUND = 'Transação não encontrada.';

export const insertRow = inserter(transactions);

const rowById = prepared((db) =>
  db
    .select()
    .from(transactions)
    .where(eq(transactions.id, sql.placeholder('id'))),
);

export function presentTransaction(row: TransactionRow): Transaction {
  const { seq, userId, firstInstallmentId, createdAt, deletedAt, ...shown } = row;
  return {
    ...shown,
    purchaseId: firstInstallmentId ?? row.id,
    createdAt: createdAt.toISOString(),
    deletedAt: deletedAt?.toISOString() ?? null,
  };
}

export function isIdTaken(ctx: Context, id: string): boolean {
  return rowById(ctx.db).get({ id }) !== undefined;
}

/** Finds a deleted transaction too. */
export function findTransaction(ctx: Context, user: UserRow, id: string): Transaction | undefined {
  const row = rowById(ctx.db).get({ id });
  return row?.userId === user.id ? presentTransaction(row) : undefined;
}

export function getTransaction(ctx: Context, user: UserRow, id: string): Transaction {
  const transaction = findTransaction(ctx, user, id);
  return found(transaction?.deletedAt === null ? transaction : undefined, NOT_FOUND);
}

/** The instalments of a purchase in order, or the one row of anything else. */
export function rowsOfPurchase(ctx: Context, { purchaseId }: Transaction): TransactionRow[] {
  const { id, firstInstallmentId, deletedAt, seq } = transactions;
  return ctx.db
    .select()
    .from(transactions)
    .where(and(or(eq(id, purchaseId), eq(firstInstallmentId, purchaseId)), isNull(deletedAt)))
    .orderBy(seq)
    .all();
}

export function updateRow(ctx: Context, id: string, changes: Partial<TransactionRow>): void {
  ctx.db.update(transactions).set(changes).where(eq(transactions.id, id)).run();
}

export function moveToCategory(ctx: Context, user: UserRow, fromId: string, toId: string): void {
  ctx.db
    .update(transactions)
    .set({ categoryId: toId })
    .where(and(eq(transactions.userId, user.id), eq(transactions.categoryId, fromId)))
    .run();
}
