import { DAY_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { ROWS_PER_SLICE } from '../../scheduler/slices.ts';
import { updateAccountRow } from './accounts.ts';

async function addAccounts(user, type, names) {
  const added = [];
  for (const name of names) added.push(await user.post('/accounts', { name, type }));
  return added;
}

async function namesOf(user, flag) {
  const { items } = await user.get('/accounts');
  return items.filter((account) => account[flag]).map((account) => account.name);
}

async function userAfterTrial() {
  const server = await startTestServer();
  const user = server.addUser({ plan: 'trial' });
  const [second, , extra] = await addAccounts(user, 'savings', ['Segunda', 'Terceira', 'Extra']);
  await addAccounts(user, 'card', ['Visa', 'Master', 'Elo', 'Amex']);
  const expense = await user.record({ accountId: extra.id });
  server.clock.advance(30 * DAY_MS);
  return { user, second, extra, expense };
}

test('the free plan refuses a fourth account but still has room for cards', async () => {
  const user = (await startTestServer()).addUser();
  await addAccounts(user, 'savings', ['Segunda', 'Terceira']);

  await expect(addAccounts(user, 'cash', ['Quarta'])).rejects.toThrow('tem até 3 contas');
  await expect(addAccounts(user, 'card', ['Visa', 'Master', 'Elo'])).resolves.toHaveLength(3);
});

test('turning an account into a card does not get round the limit', async () => {
  const user = (await startTestServer()).addUser();
  await addAccounts(user, 'card', ['Visa', 'Master', 'Elo']);

  const changing = user.patch(`/accounts/${user.accountId}`, { type: 'card' });

  await expect(changing).rejects.toThrow('tem até 3 cartões');
});

test('the oldest account and the oldest card start as the defaults', async () => {
  const user = (await startTestServer()).addUser();
  await addAccounts(user, 'card', ['Visa', 'Master']);

  expect(await namesOf(user, 'isDefault')).toEqual(['Corrente', 'Visa']);
});

test('choosing a default card replaces the last choice and leaves the default account', async () => {
  const user = (await startTestServer()).addUser();
  const [, master, elo] = await addAccounts(user, 'card', ['Visa', 'Master', 'Elo']);

  await user.patch(`/accounts/${master.id}`, { isDefault: true });
  await user.patch(`/accounts/${elo.id}`, { isDefault: true });

  expect(await namesOf(user, 'isDefault')).toEqual(['Corrente', 'Elo']);
});

test('when the trial ends, all but the oldest three accounts and cards are locked', async () => {
  const { user } = await userAfterTrial();

  expect(await namesOf(user, 'locked')).toEqual(['Extra', 'Amex']);
});

test('a locked account and its transactions are view-only', async () => {
  const { user, extra, expense } = await userAfterTrial();
  const path = `/transactions/${expense.id}`;
  const locked = 'Extra fica somente para leitura';

  await expect(user.record({ accountId: extra.id })).rejects.toThrow(locked);
  await expect(user.patch(path, { accountId: user.accountId })).rejects.toThrow(locked);
  await expect(user.delete(path)).rejects.toThrow(locked);
  await expect(user.patch(`/accounts/${extra.id}`, { isDefault: true })).rejects.toThrow(locked);
  expect(await user.get(path)).toEqual(expense);
});

test('deleting a usable account unlocks the next oldest', async () => {
  const { user, second } = await userAfterTrial();

  await user.delete(`/accounts/${second.id}`);

  expect(await namesOf(user, 'locked')).toEqual(['Amex']);
});

test('a deleted account takes the transactions that it counted and leaves its transfers', async () => {
  const user = (await startTestServer()).addUser();
  const [wallet] = await addAccounts(user, 'cash', ['Carteira']);
  await user.record({ accountId: wallet.id, installments: 2 });
  await user.record({ type: 'transfer', toAccountId: wallet.id });
  expect(await user.get(`/accounts/${wallet.id}`)).toMatchObject({ transactionCount: 2 });

  await user.delete(`/accounts/${wallet.id}`);

  expect((await user.get('/transactions')).items).toMatchObject([
    { type: 'transfer', accountId: user.accountId, toAccountId: null },
  ]);
});

test('an account with more transactions than are removed at once leaves none behind', async () => {
  const user = (await startTestServer()).addUser();
  for (let rows = 0; rows <= ROWS_PER_SLICE; rows += 72) await user.record({ installments: 72 });

  await user.delete(`/accounts/${user.accountId}`);

  expect((await user.get('/transactions')).items).toEqual([]);
});

test('a connected account can be renamed, but its balance and its end belong to the bank', async () => {
  const { ctx, addUser } = await startTestServer();
  const user = addUser({ plan: 'trial' });
  const path = `/accounts/${user.accountId}`;
  updateAccountRow(ctx, user.accountId, { connectionId: 'bank', bankBalanceCents: 123400 });

  expect(await user.patch(path, { name: 'Itaú' })).toMatchObject({
    name: 'Itaú',
    balanceCents: 123400,
  });
  await expect(user.patch(path, { openingBalanceCents: 1 })).rejects.toThrow('vêm do banco');
  await expect(user.delete(path)).rejects.toThrow('Desconecte o banco');
});
