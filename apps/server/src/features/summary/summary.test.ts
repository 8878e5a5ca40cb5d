import { acceptNotices } from '@foiquanto/test/support/notices';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

async function withNotices() {
  const server = await startTestServer();
  const user = server.addUser();
  const notices = await acceptNotices(server, user);
  async function noticesAt(wallTime) {
    server.clock.set(`${wallTime}:00-03:00`);
    await server.runDueJobs();
    return notices();
  }
  return { user, noticesAt };
}

test("the summary gives yesterday's spend, the budget and the streak at the user's hour", async () => {
  const { user, noticesAt } = await withNotices();
  await user.patch('/me', { summaryHour: 19 });
  await user.post('/budgets', { categoryId: 'food', limitCents: 50000 });
  await user.record({ amountCents: 5000 });

  expect(await noticesAt('2027-01-15T18:59')).toEqual([]);
  expect(await noticesAt('2027-01-15T19:00')).toEqual([
    'Ontem você gastou R$\u00a050,00. Orçamento do mês: 10% usado, restam R$\u00a0450,00. Sequência: 1 dia.',
  ]);
});

test('no summary goes out on the day of sign-up', async () => {
  const { noticesAt } = await withNotices();

  expect(await noticesAt('2027-01-14T13:00')).toEqual([]);
});

test('a week of downtime is followed by one summary', async () => {
  const { noticesAt } = await withNotices();

  expect(await noticesAt('2027-01-22T15:00')).toHaveLength(1);
});

test('choosing a later hour does not bring a second summary that day', async () => {
  const { user, noticesAt } = await withNotices();
  await noticesAt('2027-01-15T08:00');

  await user.patch('/me', { summaryHour: 10 });

  expect(await noticesAt('2027-01-15T10:00')).toHaveLength(1);
});

test('switched off, the summary stays in the app only', async () => {
  const { user, noticesAt } = await withNotices();
  await user.patch('/me', { summaryEnabled: false });
  await user.record({ amountCents: 5000 });

  expect(await noticesAt('2027-01-15T08:00')).toEqual([]);
  expect(await user.get('/summary')).toMatchObject({ spentYesterdayCents: 5000 });
});
