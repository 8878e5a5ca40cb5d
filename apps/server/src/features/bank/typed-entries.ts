import { addDays } from '@foiquanto/domain/calendar';
import { and, between, eq, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { raiseBudgetAlerts } from '../budgets/thresholds.ts';
import { matching } from '../transactions/filter.ts';
import { updateRow } from '../transactions/rows.ts';
import { transactions, type TransactionRow } from '../transactions/tables.ts';
import type { UserRow } from '../users/tables.ts';
import { INSTALLMENT_DAYS, SETTLING_DAYS, type Line } from './statement.ts';
import { importedLines } from './tables.ts';

function movesLike({ accountId, amountCents }: Line): SQL | undefined {
  const isOnAccount = eq(transactions.accountId, accountId);
  const isIncome = eq(transactions.type, 'income');
  const leaves = and(isOnAccount, not(isIncome));
  const arrives = or(and(isOnAccount, isIncome), eq(transactions.toAccountId, accountId));
  return and(
    eq(transactions.amountCents, Math.abs(amountCents)),
    amountCents < 0 ? leaves : arrives,
  );
}

/** An entry matches one line; a transfer matches one at each end. */
function isUnmatched(ctx: Context, { amountCents }: Line): SQL {
  const sameEnd = and(
    eq(importedLines.transactionId, transactions.id),
    eq(sql`sign(${importedLines.amountCents})`, Math.sign(amountCents)),
  );
  return notExists(ctx.db.select().from(importedLines).where(sameEnd));
}

function isWithin(days: number, { date }: Line): SQL {
  return between(transactions.date, addDays(date, -days), addDays(date, days));
}

function findTypedEntry(ctx: Context, user: UserRow, line: Line): TransactionRow | undefined {
  const fits = and(matching(ctx, user, {}), movesLike(line), isUnmatched(ctx, line));
  // Lines come oldest first, so taking the oldest entry leaves the later ones for later lines.
  const oldestThat = (condition: SQL | undefined): TransactionRow | undefined =>
    ctx.db.select().from(transactions).where(and(fits, condition)).orderBy(transactions.date).get();

  if (line.installment) {
    const sameNumber = eq(sql`${transactions.installment} ->> 'number'`, line.installment.number);
    const installment = oldestThat(and(sameNumber, isWithin(INSTALLMENT_DAYS, line)));
    if (installment) return installment;
  }
  return oldestThat(isWithin(SETTLING_DAYS, line));
}

/** Gives the id of the entry that the line took over, if the user had typed one. */
export function takeOverTypedEntry(ctx: Context, user: UserRow, line: Line): string | null {
  const entry = findTypedEntry(ctx, user, line);
  if (!entry) return null;
  // An instalment keeps its place in its purchase's schedule.
  const date = entry.installment ? entry.date : line.date;
  updateRow(ctx, entry.id, { source: 'openFinance', externalId: line.externalId, date });
  raiseBudgetAlerts(ctx, user, entry);
  return entry.id;
}
