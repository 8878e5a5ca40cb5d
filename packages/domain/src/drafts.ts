import type { Day } from './calendar.ts';
import { purchaseOf, type PurchaseRow } from './installments.ts';
import type { Draft } from './transactions.ts';

export function blankDraft(date: Day): Draft {
  return {
    type: 'expense',
    amountCents: 0,
    date,
    installments: 1,
    description: '',
    accountId: null,
    toAccountId: null,
    categoryId: null,
    receiptKey: null,
  };
}

/** A stored row as it is edited: for an instalment, its whole purchase. */
export function draftOf(row: PurchaseRow & Omit<Draft, 'installments'>): Draft {
  const { type, description, accountId, toAccountId, categoryId, receiptKey } = row;
  return { type, description, accountId, toAccountId, categoryId, receiptKey, ...purchaseOf(row) };
}

export function asTransfer(draft: Draft): Draft {
  return { ...draft, categoryId: null, description: draft.description || 'Transferência' };
}

export function inCategory(draft: Draft, { id, name }: { id: string; name: string }): Draft {
  return { ...draft, toAccountId: null, categoryId: id, description: draft.description || name };
}

export function applyChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  // A category belongs to one type, so it does not survive a change of type.
  const categoryId = (changes.type ?? draft.type) === draft.type ? draft.categoryId : null;
  return { ...draft, categoryId, ...Object.fromEntries(given) };
}

/** Sending only these leaves alone whatever another phone changed meanwhile. */
export function changesBetween(before: Draft, after: Draft): Partial<Draft> {
  const old = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== old.get(name)),
  );
}
