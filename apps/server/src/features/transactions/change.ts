import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  transactionChangesSchema,
  type Transaction,
  type TransactionChanges,
  type TransactionPatch,
} from '@foiquanto/contracts/transactions';
import { applyChanges, draftOf } from '@foiquanto/domain/drafts';
import { purchaseOf, type Purchase } from '@foiquanto/domain/installments';
import type { Context } from '../../context.ts';
import { found } from '../../refusal.ts';
import { validate } from '../../validate.ts';
import { learnCategory } from '../assistant/learning.ts';
import { replaceSyncedRows, restoreSyncedRows } from '../bank/late-entries.ts';
import { raiseBudgetAlerts } from '../budgets/thresholds.ts';
import type { UserRow } from '../users/tables.ts';
import { checkDraft, requireUsableAccounts, scheduleOf } from './draft.ts';
import type { Recorded } from './record.ts';
import { getTransaction, insertRow, NOT_FOUND, rowsOfPurchase, updateRow } from './rows.ts';

/** Rows keep their ids where they can, since cards and open screens point to them. */
function reschedule(ctx: Context, transaction: Transaction, purchase: Purchase): void {
  const rows = rowsOfPurchase(ctx, transaction);
  const { seq, externalId, ...model } = found(rows[0], NOT_FOUND);
  scheduleOf(transaction.purchaseId, purchase).forEach((scheduled, index) => {
    const row = rows[index];
    if (row) updateRow(ctx, row.id, scheduled);
    else insertRow(ctx.db, { ...model, ...scheduled, id: randomUUID() });
  });
  for (const row of rows.slice(purchase.installments)) {
    updateRow(ctx, row.id, { deletedAt: ctx.clock.now() });
  }
}

/** An instalment's own amount and date, sent back unchanged, must not become its purchase's. */
export function changesIn(patch: TransactionPatch, row: Transaction): TransactionChanges {
  const { installment, ...changes } = patch;
  if (installment && changes.amountCents === row.amountCents) delete changes.amountCents;
  if (installment && changes.date === row.date) delete changes.date;
  return changes;
}

/** Changes a transaction or, for an instalment, its whole purchase. */
export function changeTransaction(
  ctx: Context,
  user: UserRow,
  id: string,
  changes: TransactionChanges,
): Recorded {
  return ctx.commit(() => {
    const before = getTransaction(ctx, user, id);
    requireUsableAccounts(ctx, user, before);
    const current = draftOf(before);
    const changed = applyChanges(current, validate(transactionChangesSchema, changes));
    const draft = checkDraft(ctx, user, changed, current);

    restoreSyncedRows(ctx, before);
    const { amountCents, date, installments, ...shared } = draft;
    for (const row of rowsOfPurchase(ctx, before)) updateRow(ctx, row.id, shared);
    const purchase = { amountCents, date, installments };
    if (!isDeepStrictEqual(purchase, purchaseOf(before))) reschedule(ctx, before, purchase);

    const survives = (before.installment?.number ?? 1) <= installments;
    const transaction = getTransaction(ctx, user, survives ? id : before.purchaseId);
    replaceSyncedRows(ctx, user, transaction);
    if (changes.categoryId && changes.categoryId !== before.categoryId) {
      learnCategory(ctx, user, transaction);
    }
    return { transaction, alerts: raiseBudgetAlerts(ctx, user, transaction) };
  });
}
