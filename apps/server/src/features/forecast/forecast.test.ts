import { DAY_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { recordTransaction } from '../transactions/record.ts';
import { getUser } from '../users/users.ts';

test('a backdated entry does not make a history', async () => {
  const server = await startTestServer();
  const user = server.addUser();
  await user.record({ date: '2026-06-01' });

  server.clock.advance(29 * DAY_MS);

  expect(await user.get('/forecast')).toEqual({ status: 'notEnoughHistory', daysToGo: 1 });
});

test('history begins at the first synced row', async () => {
  const { ctx, addUser } = await startTestServer();
  const { id, accountId, get } = addUser();
  const row = { type: 'expense', accountId, amountCents: 8000, date: '2026-11-01' } as const;

  recordTransaction(ctx, getUser(ctx, id), row, { source: 'openFinance' });

  expect(await get('/forecast')).toMatchObject({ fullMonths: 2, monthlyFlowCents: -4000 });
});

test("the forecast adds the average of the last three full months to today's balance", async () => {
  const server = await startTestServer({ now: '2026-08-20T12:00:00-03:00' });
  const user = server.addUser();
  await user.record({ type: 'income', amountCents: 100000, date: '2026-09-30' });
  await user.record({ type: 'income', amountCents: 90000, date: '2026-10-01' });
  await user.record({ amountCents: 30000, date: '2026-12-31' });
  await user.record({ amountCents: 10000, date: '2027-01-01' });

  server.clock.set('2027-01-14T12:00:00-03:00');

  expect((await user.get('/forecast')).points).toMatchObject([
    { day: '2027-01-14', baselineCents: 150000 },
    { day: '2027-02-13', baselineCents: 170000 },
  ]);
});

test('the free plan is refused more than 30 days', async () => {
  const user = (await startTestServer()).addUser();

  expect(await user.send('GET', '/forecast?months=2')).toMatchObject({ status: 402 });
});

test('a scenario of no amount is refused', async () => {
  const user = (await startTestServer()).addUser();
  const scenario = { name: 'Nada', monthlyDeltaCents: 0, startMonth: '2027-01', months: 6 };

  expect(await user.send('POST', '/scenarios', scenario)).toMatchObject({ status: 400 });
});
