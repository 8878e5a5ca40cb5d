import type { NewTransaction } from '@foiquanto/contracts/transactions';
import { LIMITS } from '@foiquanto/domain/limits';
import type { Context } from '../../context.ts';
import { categoryFor } from '../assistant/learning.ts';
import { recordTransaction } from '../transactions/record.ts';
import type { UserRow } from '../users/tables.ts';
import { isImported } from './known-lines.ts';
import type { Line } from './statement.ts';
import { importedLines } from './tables.ts';
import { joinOtherSide, transferEndsOf } from './transfers.ts';
import { takeOverTypedEntry } from './typed-entries.ts';

function describe({ description, installment }: Line): string {
  const suffix = installment ? ` ${installment.number}/${installment.count}` : '';
  return description.slice(0, LIMITS.descriptionCharacters - suffix.length) + suffix;
}

function asTransaction(ctx: Context, user: UserRow, line: Line): NewTransaction {
  const fields = {
    amountCents: Math.abs(line.amountCents),
    date: line.date,
    description: describe(line),
  };
  const ends = transferEndsOf(ctx, user, line);
  if (ends) return { ...fields, ...ends, type: 'transfer' };

  const type = line.amountCents < 0 ? 'expense' : 'income';
  const isBill = line.kind === 'cardBill' && type === 'expense';
  const categoryId = isBill ? 'debts' : categoryFor(ctx, user, line.description, type);
  return { ...fields, type, categoryId, accountId: line.accountId };
}

function record(ctx: Context, user: UserRow, line: Line): string {
  const origin = { source: 'openFinance', externalId: line.externalId } as const;
  return recordTransaction(ctx, user, asTransaction(ctx, user, line), origin).transaction.id;
}

/** Puts a line in the books once, as a new transaction or as one that is already there. */
export function importLine(ctx: Context, user: UserRow, line: Line): void {
  if (isImported(ctx, line)) return;
  const transactionId =
    joinOtherSide(ctx, user, line) ??
    takeOverTypedEntry(ctx, user, line) ??
    record(ctx, user, line);

  const { accountId, externalId, kind, amountCents, date } = line;
  ctx.db
    .insert(importedLines)
    .values({ userId: user.id, accountId, externalId, kind, amountCents, date, transactionId })
    .run();
}
