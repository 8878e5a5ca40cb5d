import type { TransactionFilter } from '@foiquanto/contracts/transactions';
import type { Side } from '@foiquanto/domain/accounts';
import type { Scope } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { listAccounts, type HeldAccount } from '../../accounts/accounts.ts';
import type { UserRow } from '../../users/tables.ts';
import { inAccount, listOf } from '../wording.ts';

/** The accounts that an answer covers. */
export interface Coverage {
  accounts: HeldAccount[];
  /** Together they select those accounts' transactions. */
  filters: TransactionFilter[];
  /** "no cartão Nubank", "nas contas da empresa". Empty when there is nothing to tell apart. */
  label: string;
}

const SIDE_LABELS: Record<Side, string> = {
  all: 'somando pessoal e empresa',
  personal: 'nas contas pessoais',
  business: 'nas contas da empresa',
};

function singledOut(held: HeldAccount[], { accountIds, onCards }: Scope): HeldAccount[] | null {
  const named = held.filter(({ id }) => accountIds.includes(id));
  if (!onCards) return named.length > 0 ? named : null;
  return (named.length > 0 ? named : held).filter(({ type }) => type === 'card');
}

export function coverageOf(ctx: Context, user: UserRow, scope: Scope): Coverage {
  const held = listAccounts(ctx, user);
  const accounts = singledOut(held, scope);
  if (accounts) {
    const filters = accounts.map(({ id }) => ({ accountId: id }));
    return { accounts, filters, label: listOf(accounts.map(inAccount)) || 'no cartão' };
  }

  const { side } = scope;
  const business = held.filter(({ kind }) => kind === 'business');
  const personal = held.filter(({ kind }) => kind !== 'business');
  const hasBothSides = business.length > 0 && personal.length > 0;
  return {
    accounts: { all: held, business, personal }[side],
    filters: [{ side }],
    label: hasBothSides || side !== 'all' ? SIDE_LABELS[side] : '',
  };
}
