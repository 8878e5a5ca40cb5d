import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

const TRIP = { name: 'Viagem', targetCents: 600000, deadline: '2027-04-14' };

async function withGoal() {
  const server = await startTestServer();
  const user = server.addUser();
  const { id } = await user.post('/goals', TRIP);
  const alertsOn = async (day) => {
    server.clock.set(`${day}T21:00:00-03:00`);
    await server.runDueJobs();
    return (await user.get('/alerts')).items;
  };
  return { server, user, path: `/goals/${id}`, alertsOn };
}

test('with no income known, a goal gets a suggestion and no verdict on it', async () => {
  const { user, path } = await withGoal();

  expect(await user.get(path)).toMatchObject({ suggestedMonthlyCents: 200000, surplusCents: null });
});

test('the stated income stands in for the deadline that fits', async () => {
  const { user, path } = await withGoal();

  await user.patch('/me', { monthlyIncomeCents: 300000 });
  await user.record({ amountCents: 200000 });

  expect(await user.get(path)).toMatchObject({
    surplusCents: 100000,
    fittingDeadline: '2027-07-14',
  });
});

test('recorded income replaces the stated one, leaving business accounts out', async () => {
  const { user, path } = await withGoal();
  const shop = await user.post('/accounts', { name: 'PJ', kind: 'business', type: 'checking' });
  await user.patch('/me', { monthlyIncomeCents: 300000 });

  await user.record({ type: 'income', amountCents: 250000 });
  await user.record({ type: 'income', amountCents: 900000, accountId: shop.id });

  expect(await user.get(path)).toMatchObject({ surplusCents: 250000, fittingDeadline: null });
});

test("the surplus agrees with the forecast's average to the centavo", async () => {
  const { server, user, path } = await withGoal();
  await user.record({ type: 'income', amountCents: 100000, date: '2027-02-01' });
  await user.record({ amountCents: 20000, date: '2027-02-01' });

  server.clock.set('2027-05-01T12:00:00-03:00');

  expect((await user.get(path)).surplusCents).toBe(26667);
  expect((await user.get('/forecast')).monthlyFlowCents).toBe(26667);
});

test('a goal reached twice alerts and earns XP once', async () => {
  const { user, path } = await withGoal();

  await user.post(`${path}/contributions`, { amountCents: 600000 });
  await user.patch(path, { savedCents: 500000 });
  await user.post(`${path}/contributions`, { amountCents: 100000 });

  expect((await user.get('/alerts')).items).toMatchObject([{ title: 'Meta alcançada: Viagem' }]);
  expect(await user.get('/me')).toMatchObject({ xp: 50 });
});

test('a goal that will be missed warns once, 30 days ahead', async () => {
  const { alertsOn } = await withGoal();

  expect(await alertsOn('2027-03-14')).toEqual([]);
  expect(await alertsOn('2027-03-15')).toMatchObject([{ title: 'Meta em risco: Viagem' }]);
  expect(await alertsOn('2027-03-16')).toHaveLength(1);
});

test("a goal that one more month's surplus will reach does not warn", async () => {
  const { user, alertsOn } = await withGoal();

  await user.patch('/me', { monthlyIncomeCents: 600000 });

  expect(await alertsOn('2027-03-15')).toEqual([]);
});

test('a deadline in the past is refused', async () => {
  const { user } = await withGoal();

  const reply = await user.send('POST', '/goals', { ...TRIP, deadline: '2027-01-13' });

  expect(reply).toMatchObject({ status: 400, body: { error: { field: 'deadline' } } });
});

test('an overdue goal can still be edited', async () => {
  const { server, user, path } = await withGoal();

  server.clock.set('2027-05-01T12:00:00-03:00');

  expect(await user.patch(path, { ...TRIP, name: 'Férias' })).toMatchObject({ name: 'Férias' });
});

test('savings cannot be added past the largest amount', async () => {
  const { user, path } = await withGoal();
  await user.patch(path, { savedCents: MAX_AMOUNT_CENTS });

  const reply = await user.send('POST', `${path}/contributions`, { amountCents: 1 });

  expect(reply.status).toBe(400);
});
