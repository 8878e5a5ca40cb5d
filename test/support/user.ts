import { randomUUID } from 'node:crypto';
import type { NewTransaction, Transaction } from '@foiquanto/contracts/transactions';
import { TRIAL_DAYS } from '@foiquanto/domain/plans';
import { DAY_MS } from '@foiquanto/domain/time';
import type { Context } from '@foiquanto/server/context';
import { createAccount } from '@foiquanto/server/features/accounts/accounts';
import { openSession } from '@foiquanto/server/features/auth/sessions';
import { createUser, todayOf, updateUser } from '@foiquanto/server/features/users/users';
import { createClient, type Client } from './client.ts';

export const PASSWORD = 'senha-de-teste';
const PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$6PayRA8keoHDmPcgmmILhA$FyARdDDPiqIpucoPYytuK1c30itGdMsLmcccACf9vas';

export interface UserOptions {
  plan?: 'free' | 'trial';
  timezone?: string;
}

export interface TestUser extends Client {
  id: string;
  email: string;
  token: string;
  /** The user's one account, "Corrente", which starts empty. */
  accountId: string;
  /** Posts a transaction: R$ 50,00 of lunch today, unless told otherwise. */
  record(fields?: Partial<NewTransaction>): Promise<Transaction>;
}

/** A signed-in user, made without the cost of hashing a password. */
export function addUser(ctx: Context, url: string, { plan, timezone }: UserOptions = {}): TestUser {
  const { id, email } = createUser(ctx, `${randomUUID()}@example.com`, PASSWORD_HASH);
  const trialEnd = new Date(ctx.clock.now().getTime() + TRIAL_DAYS * DAY_MS);
  const user = updateUser(ctx, id, { timezone, trialEndsAt: plan === 'trial' ? trialEnd : null });
  const accountId = createAccount(ctx, user, { name: 'Corrente', type: 'checking' }).id;
  const token = openSession(ctx, id);
  const client = createClient(url, token);

  function record(fields: Partial<NewTransaction> = {}): Promise<Transaction> {
    const { type = 'expense' } = fields;
    const lunch = type === 'expense' && { description: 'Almoço', categoryId: 'food' };
    const date = todayOf(ctx, user);
    return client.post('/transactions', {
      type,
      accountId,
      amountCents: 5000,
      date,
      ...lunch,
      ...fields,
    });
  }

  return { ...client, id, email, token, accountId, record };
}
