import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('a refund is not income, so the stated income still stands in', async () => {
  const user = (await startTestServer()).addUser();
  await user.patch('/me', { monthlyIncomeCents: 100000 });

  await user.record({ amountCents: 90000 });
  await user.record({ type: 'income', categoryId: 'refunds', amountCents: 50000 });

  expect((await user.get('/dashboard')).health.points.saving).toBe(20);
});

test('money in a business account is no reserve', async () => {
  const user = (await startTestServer()).addUser();
  const shop = { name: 'PJ', kind: 'business', type: 'checking', openingBalanceCents: 900000 };

  await user.post('/accounts', shop);
  await user.record();

  expect((await user.get('/dashboard')).health.points.reserve).toBe(0);
});
