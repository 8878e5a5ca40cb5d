import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { getUser } from '../users/users.ts';
import { changeTransaction } from './change.ts';

async function oldestFirst(user) {
  return (await user.get('/transactions')).items.reverse();
}

async function userWithPurchase() {
  const user = (await startTestServer()).addUser();
  await user.record({ description: 'Tênis', amountCents: 40000, installments: 4 });
  return { user, rows: await oldestFirst(user) };
}

test('a change leaves the fields that it does not give', async () => {
  const { ctx, addUser } = await startTestServer();
  const user = addUser();
  const before = await user.record();

  const changes = { amountCents: 4500, date: undefined };
  const { transaction } = changeTransaction(ctx, getUser(ctx, user.id), before.id, changes);

  expect(transaction).toEqual({ ...before, amountCents: 4500 });
});

test('an expense turned into income loses its expense category', async () => {
  const user = (await startTestServer()).addUser();
  const { id } = await user.record();

  const changed = await user.patch(`/transactions/${id}`, { type: 'income' });

  expect(changed.categoryId).toBe('otherIncome');
});

test('editing one instalment changes the whole purchase', async () => {
  const { user, rows } = await userWithPurchase();

  await user.patch(`/transactions/${rows[2].id}`, { amountCents: 80000, description: 'Bota' });

  const expected = rows.map(({ id, date }) => ({
    id,
    date,
    amountCents: 20000,
    description: 'Bota',
  }));
  expect(await oldestFirst(user)).toMatchObject(expected);
});

test.each([
  [1, [40000]],
  [3, [13334, 13333, 13333]],
  [5, [8000, 8000, 8000, 8000, 8000]],
])('a purchase changed to %i instalments keeps its total', async (installments, amounts) => {
  const { user, rows } = await userWithPurchase();

  await user.patch(`/transactions/${rows[3].id}`, { installments });

  expect((await oldestFirst(user)).map((row) => row.amountCents)).toEqual(amounts);
});

test('deleting an instalment takes the whole purchase', async () => {
  const { user, rows } = await userWithPurchase();

  await user.delete(`/transactions/${rows[2].id}`);

  expect(await oldestFirst(user)).toEqual([]);
});

test('deleting "this and the following" leaves a shorter purchase', async () => {
  const { user, rows } = await userWithPurchase();

  await user.delete(`/transactions/${rows[2].id}?scope=following`);

  expect(await oldestFirst(user)).toMatchObject([
    { amountCents: 10000, installment: { number: 1, count: 2, totalCents: 20000 } },
    { amountCents: 10000, installment: { number: 2, count: 2, totalCents: 20000 } },
  ]);
});

test('a later edit does not bring deleted instalments back', async () => {
  const { user, rows } = await userWithPurchase();
  await user.delete(`/transactions/${rows[2].id}?scope=following`);

  await user.patch(`/transactions/${rows[0].id}`, { date: '2027-01-10' });

  expect(await oldestFirst(user)).toMatchObject([{ date: '2027-01-10' }, { date: '2027-02-10' }]);
});

test('an instalment that is read, renamed and sent back whole keeps its purchase', async () => {
  const { user, rows } = await userWithPurchase();

  await user.patch(`/transactions/${rows[1].id}`, { ...rows[1], description: 'Bota' });

  expect(await oldestFirst(user)).toEqual(rows.map((row) => ({ ...row, description: 'Bota' })));
});
