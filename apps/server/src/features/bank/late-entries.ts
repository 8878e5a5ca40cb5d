import type { Transaction } from '@foiquanto/contracts/transactions';
import { daysBetween } from '@foiquanto/domain/calendar';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { rowsOfPurchase, updateRow } from '../transactions/rows.ts';
import { transactions, type TransactionRow } from '../transactions/tables.ts';
import type { UserRow } from '../users/tables.ts';
import { linesOf, updateLine } from './known-lines.ts';
import { INSTALLMENT_DAYS, SETTLING_DAYS } from './statement.ts';
import { importedLines, type ImportedLine } from './tables.ts';

/** A change or deletion this soon takes back what was typed, rather than what the bank reported. */
const SLIP_MS = 10 * MINUTE_MS;

/** What a transaction does to one account. */
type Movement = Pick<ImportedLine, 'accountId' | 'amountCents'>;

const anyLine = prepared((db) =>
  db
    .select({ userId: importedLines.userId })
    .from(importedLines)
    .where(eq(importedLines.userId, sql.placeholder('userId'))),
);

function movementsOf({ type, amountCents, accountId, toAccountId }: TransactionRow): Movement[] {
  const movements: Movement[] = [];
  const signedCents = type === 'income' ? amountCents : -amountCents;
  if (accountId) movements.push({ accountId, amountCents: signedCents });
  if (toAccountId) movements.push({ accountId: toAccountId, amountCents });
  return movements;
}

/** An entry matches one line; a transfer matches one at each end. */
function hasRoomFor(ctx: Context, row: TransactionRow, line: ImportedLine): boolean {
  const isEnd = movementsOf(row).some(
    ({ accountId, amountCents }) =>
      accountId === line.accountId && amountCents === line.amountCents,
  );
  const direction = Math.sign(line.amountCents);
  return isEnd && !linesOf(ctx, row.id).some((held) => Math.sign(held.amountCents) === direction);
}

/** Lines that still stand in the books as the sync recorded them. */
function unclaimedLines(ctx: Context, userId: string, movement: Movement): ImportedLine[] {
  return ctx.db
    .select(getTableColumns(importedLines))
    .from(importedLines)
    .innerJoin(transactions, eq(transactions.id, importedLines.syncedId))
    .where(
      and(
        eq(importedLines.userId, userId),
        eq(importedLines.amountCents, movement.amountCents),
        eq(importedLines.accountId, movement.accountId),
        isNull(transactions.deletedAt),
      ),
    )
    .all();
}

function findLine(ctx: Context, row: TransactionRow, movement: Movement): ImportedLine | undefined {
  const daysApart = (line: ImportedLine): number => Math.abs(daysBetween(row.date, line.date));
  const daysAllowed = (line: ImportedLine): number =>
    line.installmentNumber === row.installment?.number ? INSTALLMENT_DAYS : SETTLING_DAYS;

  return unclaimedLines(ctx, row.userId, movement)
    .filter((line) => daysApart(line) <= daysAllowed(line))
    .sort((a, b) => daysApart(a) - daysApart(b))
    .find(({ transactionId }) =>
      linesOf(ctx, transactionId).every((line) => hasRoomFor(ctx, row, line)),
    );
}

function replaceAt(ctx: Context, row: TransactionRow, movement: Movement): void {
  const syncedId = findLine(ctx, row, movement)?.transactionId;
  if (!syncedId) return;
  updateRow(ctx, syncedId, { deletedAt: ctx.clock.now() });
  for (const line of linesOf(ctx, syncedId)) updateLine(ctx, line, { transactionId: row.id });
}

/** An entry that the bank has already reported takes the place of the synced transaction. */
export function replaceSyncedRows(ctx: Context, user: UserRow, entry: Transaction): void {
  if (!anyLine(ctx.db).get({ userId: user.id })) return;
  for (const row of rowsOfPurchase(ctx, entry)) {
    for (const movement of movementsOf(row)) replaceAt(ctx, row, movement);
  }
}

/** Before an entry that was just typed is changed or deleted, brings back what it replaced. */
export function restoreSyncedRows(ctx: Context, entry: Transaction): void {
  if (ctx.clock.now().getTime() - Date.parse(entry.createdAt) > SLIP_MS) return;
  for (const line of rowsOfPurchase(ctx, entry).flatMap((row) => linesOf(ctx, row.id))) {
    if (line.syncedId === null) continue;
    updateRow(ctx, line.syncedId, { deletedAt: null });
    updateLine(ctx, line, { transactionId: line.syncedId });
  }
}
