import type { Takeover, TakeoverOffer } from '@foiquanto/contracts/bank';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { createAccount, getAccount, listAccounts, updateAccountRow } from '../accounts/accounts.ts';
import type { AccountRow } from '../accounts/tables.ts';
import { netFlowOfAccount } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import type { BankAccount } from './gateway.ts';
import type { ConnectionRow } from './tables.ts';

/** The account that a bank account feeds, or fed before it was disconnected. */
function knownAs({ externalId }: BankAccount, held: AccountRow[]): AccountRow | undefined {
  return held.find((account) => account.externalId === externalId);
}

/** Leaves out those that another connection already feeds. */
export function unlinkedAmong(bankAccounts: BankAccount[], held: AccountRow[]): BankAccount[] {
  return bankAccounts.filter((bankAccount) => !knownAs(bankAccount, held)?.connectionId);
}

export function offerTakeovers(bankAccounts: BankAccount[], held: AccountRow[]): TakeoverOffer[] {
  const known = bankAccounts.map((bankAccount) => knownAs(bankAccount, held));
  const manual = held.filter((account) => !account.connectionId && !known.includes(account));
  return bankAccounts
    .filter((bankAccount) => !knownAs(bankAccount, held))
    .map(({ externalId, name, type }) => {
      const alike = manual.filter((account) => account.type === type);
      const candidates = alike.map((account) => ({ id: account.id, name: account.name }));
      return { externalId, name, type, candidates };
    })
    .filter((offer) => offer.candidates.length > 0);
}

export function accountsFedBy(ctx: Context, user: UserRow, connectionId: string): AccountRow[] {
  return listAccounts(ctx, user).filter((account) => account.connectionId === connectionId);
}

function takeOver(
  ctx: Context,
  user: UserRow,
  { bankAccounts }: ConnectionRow,
  { externalId, accountId }: Takeover,
): void {
  const { name } = getAccount(ctx, user, accountId);
  const offers = offerTakeovers(bankAccounts, listAccounts(ctx, user));
  const offer = offers.find((open) => open.externalId === externalId);
  if (!offer?.candidates.some(({ id }) => id === accountId)) {
    throw new Refusal('invalid', `Junte ${name} a uma só conta do banco, e do mesmo tipo.`);
  }
  updateAccountRow(ctx, accountId, { externalId });
}

export function linkAccounts(
  ctx: Context,
  user: UserRow,
  connection: ConnectionRow,
  takeovers: Takeover[],
): void {
  for (const takeover of takeovers) takeOver(ctx, user, connection, takeover);

  const held = listAccounts(ctx, user);
  for (const bankAccount of unlinkedAmong(connection.bankAccounts, held)) {
    const { externalId, name, type, kind } = bankAccount;
    const account = knownAs(bankAccount, held) ?? createAccount(ctx, user, { name, type, kind });
    updateAccountRow(ctx, account.id, { connectionId: connection.id, externalId });
  }
}

/** Makes a connection's accounts manual ones, which go on from the bank's last balance. */
export function releaseAccounts(ctx: Context, user: UserRow, connectionId: string): void {
  const today = todayOf(ctx, user);
  for (const { id, bankBalanceCents } of accountsFedBy(ctx, user, connectionId)) {
    updateAccountRow(ctx, id, { connectionId: null, bankBalanceCents: null });
    if (bankBalanceCents === null) continue;
    const openingBalanceCents =
      bankBalanceCents - netFlowOfAccount(ctx, id, { from: today, to: today });
    updateAccountRow(ctx, id, { openedOn: today, openingBalanceCents });
  }
}
