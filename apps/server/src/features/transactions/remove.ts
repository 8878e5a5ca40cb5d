import type { DeletionScope } from '@foiquanto/contracts/transactions';
import { sumCents } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import { restoreSyncedRows } from '../bank/late-entries.ts';
import type { UserRow } from '../users/tables.ts';
import { requireUsableAccounts } from './draft.ts';
import { getTransaction, rowsOfPurchase, updateRow } from './rows.ts';
import type { TransactionRow } from './tables.ts';

/** What is left becomes the whole purchase, so that a later edit cannot bring the rest back. */
function shortenPurchase(ctx: Context, kept: TransactionRow[]): void {
  const whole = { count: kept.length, totalCents: sumCents(kept.map((row) => row.amountCents)) };
  for (const { id, installment } of kept) {
    updateRow(ctx, id, {
      installment: installment && whole.count > 1 ? { ...installment, ...whole } : null,
    });
  }
}

export function removeTransaction(
  ctx: Context,
  user: UserRow,
  id: string,
  scope: DeletionScope,
): void {
  ctx.commit(() => {
    const transaction = getTransaction(ctx, user, id);
    requireUsableAccounts(ctx, user, transaction);
    restoreSyncedRows(ctx, transaction);
    const rows = rowsOfPurchase(ctx, transaction);
    const firstRemoved = scope === 'all' ? 0 : rows.findIndex((row) => row.id === id);
    for (const row of rows.slice(firstRemoved)) {
      updateRow(ctx, row.id, { deletedAt: ctx.clock.now() });
    }
    shortenPurchase(ctx, rows.slice(0, firstRemoved));
  });
}
