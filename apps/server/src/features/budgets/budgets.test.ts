import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

async function withFoodBudget(now?: string) {
  const server = await startTestServer({ now });
  const user = server.addUser();
  const budget = await user.post('/budgets', { categoryId: 'food', limitCents: 50000 });
  const titles = async () => (await user.get('/alerts')).items.map((alert) => alert.title);
  const nightOf = (day) => {
    server.clock.set(`${day}T21:00:00-03:00`);
    return server.runDueJobs();
  };
  return { server, user, path: `/budgets/${budget.id}`, titles, nightOf };
}

test('the threshold alert says what is left and until when', async () => {
  const { user } = await withFoodBudget();

  await user.record({ amountCents: 42000 });

  expect((await user.get('/alerts')).items).toMatchObject([
    {
      kind: 'budget',
      message: 'Alimentação em 84% do limite. Restam R$\u00a080,00 até 31 de janeiro.',
    },
  ]);
});

test('the threshold and the limit each alert once', async () => {
  const { user, titles } = await withFoodBudget();

  for (const amountCents of [39999, 1, 1000, 9000, 1000]) await user.record({ amountCents });

  expect(await titles()).toEqual(['Alimentação no limite', 'Alimentação em 80% do limite']);
});

test('an expense that crosses both raises only the limit alert, even once corrected', async () => {
  const { user, titles } = await withFoodBudget();

  const { id } = await user.record({ amountCents: 60000 });
  await user.patch(`/transactions/${id}`, { amountCents: 45000 });

  expect(await titles()).toEqual(['Alimentação acima do limite']);
});

test('moving an expense into the category alerts', async () => {
  const { user, titles } = await withFoodBudget();
  const { id } = await user.record({ amountCents: 40000, categoryId: 'leisure' });

  await user.patch(`/transactions/${id}`, { categoryId: 'food' });

  expect(await titles()).toHaveLength(1);
});

test('lowering the threshold under what is already spent alerts', async () => {
  const { user, path, titles } = await withFoodBudget();
  await user.record({ amountCents: 30000 });

  await user.patch(path, { alertPct: 50 });

  expect(await titles()).toEqual(['Alimentação em 60% do limite']);
});

test('a new limit for a category keeps its budget and threshold', async () => {
  const { user, path } = await withFoodBudget();
  await user.patch(path, { alertPct: 50 });

  await user.post('/budgets', { categoryId: 'food', limitCents: 70000 });

  expect((await user.get('/budgets')).items).toMatchObject([{ limitCents: 70000, alertPct: 50 }]);
});

test('a budget carries into the next month, where it alerts anew', async () => {
  const { server, user, path, titles } = await withFoodBudget();
  await user.record({ amountCents: 50000 });
  server.clock.set('2027-02-01T00:00:00-03:00');

  await user.record({ amountCents: 40000 });

  expect(await user.get(path)).toMatchObject({ month: '2027-02', spentCents: 40000 });
  expect(await titles()).toHaveLength(2);
});

test('business accounts, past months and days to come are left out', async () => {
  const { user, path } = await withFoodBudget();
  const shop = await user.post('/accounts', { name: 'PJ', kind: 'business', type: 'checking' });

  await user.record({ accountId: shop.id });
  await user.record({ date: '2026-12-31' });
  await user.record({ date: '2027-01-15' });

  expect(await user.get(path)).toMatchObject({ spentCents: 0 });
});

test('an expense dated ahead alerts on the night that its day comes', async () => {
  const { user, titles, nightOf } = await withFoodBudget();
  await user.record({ amountCents: 50000, date: '2027-01-15' });

  await nightOf('2027-01-14');
  expect(await titles()).toEqual([]);
  await nightOf('2027-01-15');
  expect(await titles()).toEqual(['Alimentação no limite']);
});

test('a predictive alert repeats only after a week', async () => {
  const { user, titles, nightOf } = await withFoodBudget('2027-04-02T12:00:00-03:00');
  await user.record({ amountCents: 30000 });

  await nightOf('2027-04-02');
  await nightOf('2027-04-08');
  expect(await titles()).toEqual(['Alimentação pode estourar']);
  await nightOf('2027-04-09');
  expect(await titles()).toHaveLength(2);
});

test('a pace that ends exactly on the limit is not predicted to pass it', async () => {
  const { user, titles, nightOf } = await withFoodBudget('2027-04-15T12:00:00-03:00');
  await user.record({ amountCents: 25000 });

  await nightOf('2027-04-15');

  expect(await titles()).toEqual([]);
});

test.each([{ categoryId: 'salary' }, { limitCents: 0 }, { alertPct: 101 }, { month: '2027-02' }])(
  'a budget with %o is refused at that field',
  async (fault) => {
    const { user } = await withFoodBudget();

    const reply = await user.send('POST', '/budgets', {
      categoryId: 'pets',
      limitCents: 1,
      ...fault,
    });

    expect(reply).toMatchObject({ status: 400, body: { error: { field: Object.keys(fault)[0] } } });
  },
);

test.each([{ categoryId: 'pets' }, { month: '2027-02' }])(
  'a change of %o is refused, not ignored',
  async (change) => {
    const { user, path } = await withFoodBudget();

    expect((await user.send('PATCH', path, { ...change, limitCents: 1 })).status).toBe(400);
  },
);
