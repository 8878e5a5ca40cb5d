import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { getUser } from '../users/users.ts';
import { recordTransaction } from './record.ts';

async function shopkeeper() {
  const { ctx, addUser, clock } = await startTestServer();
  const user = addUser();
  const shop = await user.post('/accounts', { name: 'PJ', type: 'checking', kind: 'business' });
  const { accountId } = user;
  const bill = {
    type: 'expense',
    description: 'Luz',
    amountCents: 15000,
    date: '2026-12-31',
    accountId,
  };

  recordTransaction(ctx, getUser(ctx, user.id), bill, { source: 'whatsappText' });
  await user.record({ description: 'Almoço', amountCents: 5000 });
  await user.record({
    description: 'Venda',
    type: 'income',
    amountCents: 90000,
    accountId: shop.id,
  });
  await user.record({
    description: 'Retirada',
    type: 'transfer',
    accountId: shop.id,
    toAccountId: accountId,
  });
  return { user, shop, clock };
}

async function listed(user, query) {
  return (await user.get(`/transactions?${query}`)).items.map((row) => row.description);
}

test.each([
  ['', ['Retirada', 'Venda', 'Almoço', 'Luz']],
  ['categoryId=food', ['Almoço']],
  ['from=2026-12-01&to=2026-12-31', ['Luz']],
  ['source=whatsappText', ['Luz']],
  ['side=business', ['Retirada', 'Venda']],
  ['side=personal', ['Retirada', 'Almoço', 'Luz']],
])('the filter "%s" lists %j', async (query, descriptions) => {
  const { user } = await shopkeeper();

  expect(await listed(user, query)).toEqual(descriptions);
});

test('a transfer is listed under both of its accounts', async () => {
  const { user, shop } = await shopkeeper();

  expect(await listed(user, `accountId=${shop.id}`)).toEqual(['Retirada', 'Venda']);
  expect(await listed(user, `accountId=${user.accountId}`)).toEqual(['Retirada', 'Almoço', 'Luz']);
});

test('a transfer is neither spend nor income', async () => {
  const { user } = await shopkeeper();

  expect(await user.get('/transactions/totals')).toEqual({
    incomeCents: 90000,
    expenseCents: 20000,
  });
});

test("a later transaction counts once the user's own day comes", async () => {
  const { user, clock } = await shopkeeper();
  await user.record({ amountCents: 700, date: '2027-01-15' });

  clock.set('2027-01-14T23:59:00-03:00');
  expect(await user.get('/transactions/totals')).toMatchObject({ expenseCents: 20000 });
  clock.set('2027-01-15T00:00:00-03:00');
  expect(await user.get('/transactions/totals')).toMatchObject({ expenseCents: 20700 });
});

test('a transaction that arrives between pages repeats and hides nothing', async () => {
  const { user } = await shopkeeper();
  const { nextCursor } = await user.get('/transactions?limit=2');

  await user.record({ description: 'Café' });

  expect(await user.get(`/transactions?limit=2&cursor=${nextCursor}`)).toMatchObject({
    items: [{ description: 'Almoço' }, { description: 'Luz' }],
    nextCursor: null,
  });
});
