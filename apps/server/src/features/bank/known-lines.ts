import { daysBetween, type Period } from '@foiquanto/domain/calendar';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { SETTLING_DAYS, type Line } from './statement.ts';
import { importedLines, type ImportedLine } from './tables.ts';

function keyOf({ accountId, externalId }: Line | ImportedLine): SQL | undefined {
  return and(eq(importedLines.accountId, accountId), eq(importedLines.externalId, externalId));
}

export function isImported(ctx: Context, line: Line): boolean {
  return ctx.db.select().from(importedLines).where(keyOf(line)).get() !== undefined;
}

/** One line, or one at each end of a transfer. */
export function linesOf(ctx: Context, transactionId: string): ImportedLine[] {
  const ofTransaction = eq(importedLines.transactionId, transactionId);
  return ctx.db.select().from(importedLines).where(ofTransaction).all();
}

export function updateLine(ctx: Context, line: ImportedLine, changes: Partial<ImportedLine>): void {
  ctx.db.update(importedLines).set(changes).where(keyOf(line)).run();
}

function looksLike(line: Line, { amountCents, date }: ImportedLine): boolean {
  return (
    line.amountCents === amountCents && Math.abs(daysBetween(date, line.date)) <= SETTLING_DAYS
  );
}

/** A line that left the statement while a new one like it appeared has only changed its id. */
export function followChangedIds(
  ctx: Context,
  accountId: string,
  period: Period,
  statement: Line[],
): void {
  const listed = new Set(statement.map((line) => line.externalId));
  const vanished = ctx.db
    .select()
    .from(importedLines)
    // The first day is left out: the bank's day may start later than the user's.
    .where(and(eq(importedLines.accountId, accountId), gt(importedLines.date, period.from)))
    .orderBy(importedLines.date)
    .all()
    .filter((known) => !listed.has(known.externalId));

  for (const known of vanished) {
    const renamed = statement.find((line) => looksLike(line, known) && !isImported(ctx, line));
    if (renamed) updateLine(ctx, known, { externalId: renamed.externalId });
  }
}
