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

export function isCard({ type }: { type: AccountType }): boolean {
  return type === 'card';
}

export function isOnSide({ kind }: { kind: AccountKind }, side: Side): boolean {
  return side === 'all' || (kind === 'business') === (side === 'business');
}

export function hasBothSides(accounts: readonly { kind: AccountKind }[]): boolean {
  const business = accounts.filter((account) => isOnSide(account, 'business'));
  return business.length > 0 && business.length < accounts.length;
}

/** The limit that one more account of this type would pass, in words. Null while there is room. */
export function findAccountLimit(
  held: readonly { type: AccountType; locked: boolean }[],
  type: AccountType,
  plan: Plan,
): string | null {
  const { cards, accounts } = ALLOWANCES[plan];
  const [limit, noun] = isCard({ type }) ? [cards, 'cartões'] : [accounts, 'contas'];
  const peers = held.filter((account) => !account.locked && isCard(account) === isCard({ type }));
  return peers.length < limit ? null : `O plano grátis tem até ${limit} ${noun}.`;
}

export function describeLock({ name }: { name: string }): string {
  return `No plano grátis, ${name} fica somente para leitura.`;
}

/** The oldest accounts and cards that the plan allows stay usable; the rest are view-only. */
export function lockedAccounts<T extends { type: AccountType }>(
  oldestFirst: readonly T[],
  plan: Plan,
): T[] {
  const cards = oldestFirst.filter(isCard);
  const others = oldestFirst.filter((account) => !isCard(account));
  return [...others.slice(ALLOWANCES[plan].accounts), ...cards.slice(ALLOWANCES[plan].cards)];
}
