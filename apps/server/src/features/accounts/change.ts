import type { AccountChanges } from '@foiquanto/contracts/accounts';
import { isCard } from '@foiquanto/domain/accounts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import {
  getAccount,
  listAccounts,
  requireRoomFor,
  requireUsableAccount,
  updateAccountRow,
  type HeldAccount,
} from './accounts.ts';

function requireBankFieldsKept(before: HeldAccount, after: HeldAccount): void {
  if (before.connectionId === null) return;
  if (after.type !== before.type || after.openingBalanceCents !== before.openingBalanceCents) {
    throw new Refusal('conflict', 'O tipo e o saldo de uma conta conectada vêm do banco.');
  }
}

function makeDefault(ctx: Context, user: UserRow, chosen: HeldAccount): void {
  const peers = listAccounts(ctx, user).filter((held) => isCard(held) === isCard(chosen));
  for (const { id } of peers) updateAccountRow(ctx, id, { chosenAsDefault: id === chosen.id });
}

export function changeAccount(
  ctx: Context,
  user: UserRow,
  id: string,
  { isDefault, ...fields }: AccountChanges,
): HeldAccount {
  return ctx.commit(() => {
    const before = requireUsableAccount(ctx, user, id);
    const after = { ...before, ...fields };
    requireBankFieldsKept(before, after);

    // Cards have a limit and a default of their own, apart from the other accounts.
    const changesGroup = isCard(after) !== isCard(before);
    if (changesGroup) requireRoomFor(ctx, user, after.type);
    const chosenAsDefault = before.chosenAsDefault && !changesGroup;

    updateAccountRow(ctx, id, { ...fields, chosenAsDefault });
    if (isDefault) makeDefault(ctx, user, after);
    return getAccount(ctx, user, id);
  });
}
