import { acceptNotices } from '@foiquanto/test/support/notices';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

async function afterOverspending(preferences = {}) {
  const server = await startTestServer();
  const user = server.addUser();
  const notices = await acceptNotices(server, user);
  await user.patch('/me', preferences);
  await user.post('/budgets', { categoryId: 'food', limitCents: 1000 });
  await user.record({ amountCents: 5000 });
  const unread = async () => (await user.get('/dashboard')).alerts;
  return { user, notices, unread };
}

test('an alert also goes to a number that agreed', async () => {
  const { notices, unread } = await afterOverspending();

  expect(await notices()).toEqual([(await unread())[0].message]);
});

test('switched off, an alert stays in the app only', async () => {
  const { notices, unread } = await afterOverspending({ alertsEnabled: false });

  expect(await notices()).toEqual([]);
  expect(await unread()).toHaveLength(1);
});

test('once read, an alert leaves the dashboard and stays in the list', async () => {
  const { user, unread } = await afterOverspending();

  await user.patch(`/alerts/${(await unread())[0].id}`, { readAt: '2027-01-14T15:00:00Z' });

  expect(await unread()).toEqual([]);
  expect((await user.get('/alerts')).items).toHaveLength(1);
});

test('clearing when it was read puts an alert back on the dashboard', async () => {
  const { user, unread } = await afterOverspending();
  const [{ id }] = await unread();
  await user.post('/alerts/read');

  await user.patch(`/alerts/${id}`, { readAt: null });

  expect(await unread()).toMatchObject([{ id }]);
});
