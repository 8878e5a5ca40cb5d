import { ALLOWANCES, type Plan } from './plans.ts';

export const ACCOUNT_KINDS = ['personal', 'business', 'brokerage'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export const ACCOUNT_TYPES = ['checking', 'savings', 'card', 'investment', 'cash'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_SOURCES = ['manual', 'openFinance'] as const;

/** Which accounts a figure covers. Brokerage accounts are on the personal side. */
export const SIDES = ['all', 'personal', 'business'] as const;
export type Side = (typeof SIDES)[number];

export const DELETED_ACCOUNT_NAME = 'Conta excluída';

/** The oldest accounts and cards that the plan allows stay usable; the rest are view-only. */
export function lockedAccounts<T extends { type: AccountType }>(
  oldestFirst: readonly T[],
  plan: Plan,
): T[] {
  const cards = oldestFirst.filter((account) => account.type === 'card');
  const others = oldestFirst.filter((account) => account.type !== 'card');
  return [...others.slice(ALLOWANCES[plan].accounts), ...cards.slice(ALLOWANCES[plan].cards)];
}
