import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import { asTransfer, inCategory } from '@foiquanto/domain/drafts';
import { splitPurchase, type Purchase } from '@foiquanto/domain/installments';
import { findFault, findMissingAccount, type Draft } from '@foiquanto/domain/transactions';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { requireUsableAccount } from '../accounts/accounts.ts';
import { getCategory } from '../categories/categories.ts';
import { requireReceipt } from '../receipts/receipts.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import type { TransactionRow } from './tables.ts';

export function requireUsableAccounts(
  ctx: Context,
  user: UserRow,
  ends: Pick<Draft, 'accountId' | 'toAccountId'>,
): void {
  if (ends.accountId !== null) requireUsableAccount(ctx, user, ends.accountId);
  if (ends.toAccountId !== null) requireUsableAccount(ctx, user, ends.toAccountId);
}

function fitToType(ctx: Context, user: UserRow, draft: Draft): Draft {
  if (draft.type === 'transfer') return asTransfer(draft);
  const category = getCategory(ctx, user, draft.categoryId ?? FALLBACK_CATEGORY[draft.type]);
  if (category.type !== draft.type) {
    const kind = draft.type === 'expense' ? 'despesa' : 'receita';
    throw new Refusal('invalid', `${category.name} não é uma categoria de ${kind}.`, 'categoryId');
  }
  return inCategory(draft, category);
}

/** Refuses what may not be stored, and fills in what was left out. */
export function checkDraft(ctx: Context, user: UserRow, given: Draft, before?: Draft): Draft {
  const draft = fitToType(ctx, user, given);
  requireUsableAccounts(ctx, user, draft);
  if (draft.receiptKey !== null) requireReceipt(ctx, user, draft.receiptKey);
  const fault = findMissingAccount(draft, before) ?? findFault(draft, todayOf(ctx, user));
  if (fault) throw new Refusal('invalid', fault.message, fault.field);
  return draft;
}

type Scheduled = Pick<
  TransactionRow,
  'amountCents' | 'date' | 'installment' | 'firstInstallmentId'
>;

/** The columns in which the rows of one purchase differ. */
export function scheduleOf(purchaseId: string, purchase: Purchase): Scheduled[] {
  const whole = {
    count: purchase.installments,
    totalCents: purchase.amountCents,
    purchaseDate: purchase.date,
  };
  return splitPurchase(purchase).map(({ number, amountCents, date }) => ({
    amountCents,
    date,
    installment: whole.count > 1 ? { number, ...whole } : null,
    firstInstallmentId: number > 1 ? purchaseId : null,
  }));
}
