import { dashboardSchema } from '@foiquanto/contracts/dashboard';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('a new user has a whole dashboard with nothing in it', async () => {
  const user = (await startTestServer()).addUser();

  const dashboard = dashboardSchema.parse(await user.get('/dashboard'));

  expect(dashboard).toMatchObject({
    hasTransactions: false,
    spentCents: 0,
    topCategories: [],
    budget: null,
  });
});

test("the month's spend covers every category, and the chart the top five", async () => {
  const user = (await startTestServer()).addUser();
  const spend = { food: 100, pets: 600, travel: 300, health: 500, housing: 200, leisure: 400 };
  for (const [categoryId, amountCents] of Object.entries(spend)) {
    await user.record({ categoryId, amountCents });
  }

  const { spentCents, topCategories } = await user.get('/dashboard');

  expect(spentCents).toBe(2100);
  const keys = topCategories.map(({ category }) => category.key);
  expect(keys).toEqual(['pets', 'health', 'leisure', 'travel', 'housing']);
});

test('an expense from before its account was added counts as spend only', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ date: '2027-01-13' });

  expect(await user.get('/dashboard')).toMatchObject({ spentCents: 5000, balanceCents: 0 });
});

test.each([
  ['all', { accountCount: 2, balanceCents: -35000, spentCents: 35000 }],
  ['personal', { accountCount: 1, balanceCents: -5000, spentCents: 5000 }],
  ['business', { accountCount: 1, balanceCents: -30000, spentCents: 30000 }],
])('the side "%s" covers its own accounts', async (side, expected) => {
  const user = (await startTestServer()).addUser();
  const card = await user.post('/accounts', { name: 'PJ', type: 'card', kind: 'business' });
  await user.record({ amountCents: 5000 });
  await user.record({ amountCents: 30000, accountId: card.id });

  expect(await user.get(`/dashboard?side=${side}`)).toMatchObject(expected);
});
