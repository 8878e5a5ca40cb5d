import type { Account } from '@foiquanto/contracts/accounts';
import { isOnSide, type Side } from '@foiquanto/domain/accounts';
import { sumCents } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import { netFlowOfAccount } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { listAccounts, type HeldAccount } from './accounts.ts';

/** Summed on demand, so that no edit, deletion or passing day can leave it stale. */
function balanceOf(ctx: Context, user: UserRow, account: HeldAccount): number {
  if (account.bankBalanceCents !== null) return account.bankBalanceCents;
  const sinceOpening = { from: account.openedOn, to: todayOf(ctx, user) };
  return account.openingBalanceCents + netFlowOfAccount(ctx, account.id, sinceOpening);
}

export function withBalance(ctx: Context, user: UserRow, account: HeldAccount): Account {
  const { seq, userId, chosenAsDefault, externalId, bankBalanceCents, ...shown } = account;
  return {
    ...shown,
    source: account.connectionId === null ? 'manual' : 'openFinance',
    balanceCents: balanceOf(ctx, user, account),
  };
}

export function listBalances(ctx: Context, user: UserRow): Account[] {
  return listAccounts(ctx, user).map((account) => withBalance(ctx, user, account));
}

export function totalBalance(ctx: Context, user: UserRow, side: Side): number {
  const held = listAccounts(ctx, user).filter((account) => isOnSide(account, side));
  return sumCents(held.map((account) => balanceOf(ctx, user, account)));
}
