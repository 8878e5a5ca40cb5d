import { randomUUID } from 'node:crypto';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('an expense lowers the balance of its account', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ amountCents: 15000 });

  expect(await user.get(`/accounts/${user.accountId}`)).toMatchObject({ balanceCents: -15000 });
});

test('the same id sent twice is saved once', async () => {
  const user = (await startTestServer()).addUser();
  const id = randomUUID();

  await user.record({ id });
  await user.record({ id });

  expect((await user.get('/transactions')).items).toHaveLength(1);
});

test('an instalment purchase is one row a month', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ amountCents: 100000, installments: 3 });

  expect((await user.get('/transactions')).items).toMatchObject([
    { date: '2027-03-14', amountCents: 33333, installment: { number: 3, count: 3 } },
    { date: '2027-02-14', amountCents: 33333, installment: { number: 2, count: 3 } },
    { date: '2027-01-14', amountCents: 33334, installment: { number: 1, count: 3 } },
  ]);
});
