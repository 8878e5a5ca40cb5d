import type { NewTransaction } from '@foiquanto/contracts/transactions';
import { LIMITS } from '@foiquanto/domain/limits';
import type { Context } from '../../context.ts';
import { categoryFor } from '../assistant/learning.ts';
import { recordTransaction } from '../transactions/record.ts';
import type { UserRow } from '../users/tables.ts';
import { isImported } from './known-lines.ts';
import type { Line } from './statement.ts';
import { importedLines, type ImportedLine } from './tables.ts';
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

type Placement = Pick<ImportedLine, 'transactionId' | 'syncedId'>;

function place(ctx: Context, user: UserRow, line: Line): Placement {
  const other = joinOtherSide(ctx, user, line);
  if (other) return { transactionId: other.transactionId, syncedId: other.syncedId };
  const entryId = takeOverTypedEntry(ctx, user, line);
  if (entryId) return { transactionId: entryId, syncedId: null };

  const origin = { source: 'openFinance', externalId: line.externalId } as const;
  const { id } = recordTransaction(ctx, user, asTransaction(ctx, user, line), origin).transaction;
  return { transactionId: id, syncedId: id };
}

/** Puts a line in the books once, as a new transaction or as one that is already there. */
export function importLine(ctx: Context, user: UserRow, line: Line): void {
  if (isImported(ctx, line)) return;
  const row = { ...line, userId: user.id, installmentNumber: line.installment?.number };
  ctx.db
    .insert(importedLines)
    .values({ ...row, ...place(ctx, user, line) })
    .run();
}
