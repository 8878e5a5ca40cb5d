import { DAY_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { recordTransaction } from '../transactions/record.ts';
import { getUser, updateUser } from '../users/users.ts';

async function withUser() {
  const server = await startTestServer();
  const user = server.addUser();
  const rewards = () => user.get('/rewards');

  /** All with one reading of the user, as the records of one message are. */
  function recordFrom(source, count = 1) {
    const row = getUser(server.ctx, user.id);
    const lunch = {
      type: 'expense',
      accountId: user.accountId,
      amountCents: 1,
      date: '2027-01-14',
    };
    for (let n = 0; n < count; n++) recordTransaction(server.ctx, row, lunch, { source });
  }

  function startOf(day) {
    server.clock.set(`${day}T00:00:00-03:00`);
    return server.runDueJobs();
  }
  return { server, user, rewards, recordFrom, startOf };
}

test('an instalment purchase earns 10 XP once, and an achievement that carries none', async () => {
  const { user, rewards } = await withUser();

  await user.record({ installments: 10 });

  expect(await rewards()).toMatchObject({ xp: 10, achievements: [{ code: 'firstTransaction' }] });
});

test('only 20 transactions a day earn XP', async () => {
  const { server, rewards, recordFrom } = await withUser();

  recordFrom('app', 23);
  server.clock.advance(DAY_MS);
  recordFrom('app');

  expect(await rewards()).toMatchObject({
    xp: 210,
    level: 2,
    history: [
      { day: '2027-01-15', xp: 10, description: '1 transação anotada' },
      { day: '2027-01-14', xp: 200, description: '20 transações anotadas' },
    ],
  });
});

test('a synced row earns nothing', async () => {
  const { rewards, recordFrom } = await withUser();

  recordFrom('openFinance');

  expect(await rewards()).toMatchObject({ xp: 0, streakDays: 0, achievements: [] });
});

test.each([
  ['whatsappAudio', 'firstWhatsApp'],
  ['receipt', 'firstReceipt'],
])('a first entry from %s unlocks %s', async (source, code) => {
  const { rewards, recordFrom } = await withUser();

  recordFrom(source);

  expect((await rewards()).achievements).toContainEqual(expect.objectContaining({ code }));
});

test('reaching level 5 unlocks its achievement', async () => {
  const { server, user, rewards } = await withUser();
  updateUser(server.ctx, user.id, { xp: 1590 });

  await user.record();

  expect((await rewards()).achievements.map(({ code }) => code)).toContain('level5');
});

test('a budget earns XP once per category', async () => {
  const { user, rewards } = await withUser();
  const food = { categoryId: 'food', limitCents: 50000 };

  await user.delete(`/budgets/${(await user.post('/budgets', food)).id}`);
  await user.post('/budgets', food);

  expect((await rewards()).xp).toBe(25);
});

test("any record keeps the streak going, once a day on the user's calendar", async () => {
  const { server, user, rewards, recordFrom } = await withUser();

  recordFrom('app', 2);
  server.clock.set('2027-01-15T23:59:00-03:00');
  await user.post('/appointments', { title: 'Dentista', startsAt: '2027-01-22T15:00:00-03:00' });
  server.clock.set('2027-01-16T00:00:00-03:00');
  await user.post('/goals', { name: 'Viagem', targetCents: 100, deadline: '2027-04-14' });

  expect(await rewards()).toMatchObject({ streakDays: 3, xp: 20 + 15 });
});

test('a missed day shows a streak of 0, and the next action starts again at 1', async () => {
  const { server, user, rewards } = await withUser();
  await user.record();

  server.clock.advance(2 * DAY_MS);
  expect((await rewards()).streakDays).toBe(0);
  await user.record();
  expect((await rewards()).streakDays).toBe(1);
});

test("Monday's challenge cuts last week's top personal category, and follows its spend", async () => {
  const { user, rewards, startOf } = await withUser();
  const shop = await user.post('/accounts', { name: 'PJ', kind: 'business', type: 'checking' });
  await user.record({ categoryId: 'transport', amountCents: 90000, accountId: shop.id });
  await user.record({ categoryId: 'delivery', amountCents: 20000 });
  await user.record({ categoryId: 'food', amountCents: 5000 });

  await startOf('2027-01-18');
  await user.record({ categoryId: 'delivery', amountCents: 4000 });

  expect((await rewards()).challenges).toMatchObject([
    {
      description: 'Gaste 10% menos com Delivery',
      targetValue: 18000,
      progress: 4000,
      status: 'active',
    },
  ]);
});

test('the challenge passes over fixed bills', async () => {
  const { user, rewards, startOf } = await withUser();
  await user.record({ categoryId: 'housing', amountCents: 150000 });
  await user.record({ categoryId: 'utilities', amountCents: 20000 });
  await user.record({ categoryId: 'leisure', amountCents: 5000 });

  await startOf('2027-01-18');

  expect((await rewards()).challenges).toMatchObject([
    { description: 'Gaste 10% menos com Lazer' },
  ]);
});

test("deleting a challenge's category does not win it", async () => {
  const { user, rewards, startOf } = await withUser();
  const { id } = await user.post('/categories', { name: 'Jogos' });
  await user.record({ categoryId: id });
  await startOf('2027-01-18');

  await user.delete(`/categories/${id}`);
  await startOf('2027-01-25');

  expect((await rewards()).challenges).toEqual([]);
});

test.each([
  [18000, 'done'],
  [18001, 'failed'],
])('a challenge week with %i spent against 18000 ends %s', async (amountCents, status) => {
  const { user, rewards, startOf } = await withUser();
  await user.record({ amountCents: 20000 });
  await startOf('2027-01-18');

  await user.record({ amountCents });
  await startOf('2027-01-25');

  expect((await rewards()).challenges[1]).toMatchObject({ weekStart: '2027-01-18', status });
});
