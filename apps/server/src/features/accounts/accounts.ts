import { randomUUID } from 'node:crypto';
import type { NewAccount } from '@foiquanto/contracts/accounts';
import {
  describeLock,
  findAccountLimit,
  isCard,
  lockedAccounts,
  type AccountType,
} from '@foiquanto/domain/accounts';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { found, Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf, todayOf } from '../users/users.ts';
import { accounts, type AccountRow } from './tables.ts';

/** An account with what the user's plan and other accounts make of it. */
export interface HeldAccount extends AccountRow {
  locked: boolean;
  isDefault: boolean;
}

const accountsOfUser = prepared((db) =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.userId, sql.placeholder('userId')))
    .orderBy(accounts.seq),
);

function defaultAmong(usable: AccountRow[]): AccountRow | undefined {
  return usable.find((account) => account.chosenAsDefault) ?? usable[0];
}

/** Oldest first. */
export function listAccounts(ctx: Context, user: UserRow): HeldAccount[] {
  const plan = planOf(ctx, user);
  const rows = accountsOfUser(ctx.db).all({ userId: user.id });
  const allowed = rows.filter((row) => row.connectionId === null || ALLOWANCES[plan].openFinance);
  const locked = lockedAccounts(allowed, plan);
  const usable = allowed.filter((row) => !locked.includes(row));
  const defaults = [
    defaultAmong(usable.filter((row) => !isCard(row))),
    defaultAmong(usable.filter(isCard)),
  ];
  return rows.map((row) => ({
    ...row,
    locked: !usable.includes(row),
    isDefault: defaults.includes(row),
  }));
}

export function getAccount(ctx: Context, user: UserRow, id: string): HeldAccount {
  const account = listAccounts(ctx, user).find((held) => held.id === id);
  return found(account, 'Conta não encontrada.');
}

export function requireUsableAccount(ctx: Context, user: UserRow, id: string): HeldAccount {
  const account = getAccount(ctx, user, id);
  if (account.locked) throw new Refusal('planLimit', describeLock(account));
  return account;
}

export function requireRoomFor(ctx: Context, user: UserRow, type: AccountType): void {
  const limit = findAccountLimit(listAccounts(ctx, user), type, planOf(ctx, user));
  if (limit) throw new Refusal('planLimit', limit);
}

export function createAccount(ctx: Context, user: UserRow, input: NewAccount): HeldAccount {
  requireRoomFor(ctx, user, input.type);
  const id = randomUUID();
  ctx.db
    .insert(accounts)
    .values({ ...input, id, userId: user.id, openedOn: todayOf(ctx, user) })
    .run();
  return getAccount(ctx, user, id);
}

export function updateAccountRow(ctx: Context, id: string, changes: Partial<AccountRow>): void {
  ctx.db.update(accounts).set(changes).where(eq(accounts.id, id)).run();
}
