import type { Transaction, TransactionChanges } from '@foiquanto/contracts/transactions';
import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import { purchaseOf } from '@foiquanto/domain/installments';
import { sharesWord, type Correction, type Details } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { HeldAccount } from '../../accounts/accounts.ts';
import type { UserRow } from '../../users/tables.ts';
import { categoryFor, isUnnamed } from '../learning.ts';
import { placePayment, usableAccounts } from '../recording/placement.ts';
import { accountIdAt } from '../recording/save.ts';

export function correctedAmount(
  currentCents: number,
  correction: Correction,
  installments = 1,
): number {
  const { amountCents } = correction.details;
  if (amountCents === null) return currentCents;
  switch (correction.amountIs) {
    case 'total':
      return amountCents;
    case 'added':
      return currentCents + amountCents;
    case 'taken':
      return currentCents - amountCents;
    case 'perInstallment':
      return amountCents * installments;
  }
}

/** Unless the words tell, an account of the destination's type replaces it, and any other the source. */
function movedEnd(
  before: Transaction,
  accounts: HeldAccount[],
  details: Details,
): TransactionChanges {
  const named = accounts.filter(({ id }) => details.accountIds.includes(id));
  const namedLike = (id: string | null): HeldAccount | undefined => {
    const current = accounts.find((account) => account.id === id);
    return named.find(({ type }) => type === current?.type);
  };
  const [first] = named;
  if (!first) return {};

  const source = namedLike(before.accountId);
  const destination = namedLike(before.toAccountId);
  const end = details.end ?? (destination && destination !== source ? 'to' : 'from');
  if (end === 'to') return { toAccountId: (destination ?? first).id };
  return { accountId: (source ?? first).id };
}

function accountChanges(
  ctx: Context,
  user: UserRow,
  before: Transaction,
  details: Details,
): TransactionChanges {
  const { accountIds, method, installments, type } = details;
  const accounts = usableAccounts(ctx, user);
  if (before.type === 'transfer') return movedEnd(before, accounts, details);

  // Only locked accounts were named: passing one on gets the form's own refusal.
  const namesUsable = accounts.some(({ id }) => accountIds.includes(id));
  if (accountIds.length > 0 && !namesUsable) return { accountId: accountIds[0] };

  const becomesSplit = (installments ?? 1) > 1 && before.installment === null;
  if (!namesUsable && method === null && !becomesSplit) return {};
  const current = accounts.find(({ id }) => id === before.accountId);
  const payment = {
    type: type ?? before.type,
    method,
    installments: installments ?? 1,
    accountIds,
  };
  const end = placePayment(payment, accounts);
  if (namesUsable) return { accountId: accountIdAt(ctx, user, end) };

  // "Foi no crédito" keeps to the bank that the record is at, where that bank has a card.
  const wanted = end.candidates[0]?.type;
  if (current?.type === wanted) return {};
  const sibling = accounts.find(
    (one) => one.type === wanted && sharesWord(one.name, current?.name ?? ''),
  );
  return { accountId: sibling?.id ?? accountIdAt(ctx, user, end) };
}

/** "Na verdade foi 32 o uber" names the record, and leaves "Uber pro centro" as it is. */
function newDescription(before: Transaction, { description, details }: Correction): string | null {
  const onlyNamesIt =
    details.amountCents !== null && sharesWord(description ?? '', before.description);
  return onlyNamesIt ? null : description;
}

function purposeChanges(
  ctx: Context,
  user: UserRow,
  before: Transaction,
  correction: Correction,
): TransactionChanges {
  const renamed = newDescription(before, correction);
  // Left empty, a description follows its category's name.
  const description = renamed ?? (isUnnamed(before) ? '' : before.description);
  if (before.type === 'transfer') return { description };

  const type = correction.details.type ?? before.type;
  const named = correction.details.categoryId;
  if (named !== null) {
    const categoryId = named === FALLBACK_CATEGORY.expense ? FALLBACK_CATEGORY[type] : named;
    return { type, categoryId, description };
  }
  if (renamed === null && type === before.type) return {};

  const guessed = categoryFor(ctx, user, description, type);
  const keepsCategory = type === before.type && guessed === FALLBACK_CATEGORY[type];
  return { type, description, categoryId: keepsCategory ? before.categoryId : guessed };
}

/** Only the fields that the correction really changes. */
export function changesFor(
  ctx: Context,
  user: UserRow,
  before: Transaction,
  correction: Correction,
): TransactionChanges {
  const purchase = purchaseOf(before);
  const current: Record<string, unknown> = { ...before, ...purchase };
  const corrected: TransactionChanges = {
    amountCents: correctedAmount(purchase.amountCents, correction, purchase.installments),
    date: correction.details.date ?? purchase.date,
    installments: correction.details.installments ?? purchase.installments,
    ...purposeChanges(ctx, user, before, correction),
    ...accountChanges(ctx, user, before, correction.details),
  };
  const changed = Object.entries(corrected).filter(([field, value]) => value !== current[field]);
  return Object.fromEntries(changed);
}
