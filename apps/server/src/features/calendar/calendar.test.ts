import { acceptNotices } from '@foiquanto/test/support/notices';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

async function withDentist() {
  const server = await startTestServer();
  const user = server.addUser();
  const notices = await acceptNotices(server, user);
  const dentist = { title: 'Dentista', startsAt: '2027-01-14T15:00:00-03:00' };
  const { id } = await user.post('/appointments', dentist);
  async function noticesAt(time) {
    server.clock.set(`2027-01-14T${time}:00-03:00`);
    await server.runDueJobs();
    return notices();
  }
  return { user, path: `/appointments/${id}`, noticesAt };
}

test("a month holds the appointments of the user's own days", async () => {
  const user = (await startTestServer()).addUser({ timezone: 'America/Rio_Branco' });

  await user.post('/appointments', { title: 'Janeiro', startsAt: '2027-01-31T23:59:00-05:00' });
  await user.post('/appointments', { title: 'Fevereiro', startsAt: '2027-02-01T00:00:00-05:00' });

  expect((await user.get('/calendar?month=2027-01')).appointments).toMatchObject([
    { title: 'Janeiro' },
  ]);
});

test('an instalment still to come marks its day', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ installments: 2 });

  expect((await user.get('/calendar?month=2027-02')).expenseDays).toEqual(['2027-02-14']);
});

test('one reminder goes out, 30 minutes ahead', async () => {
  const { noticesAt } = await withDentist();

  expect(await noticesAt('14:29')).toEqual([]);
  expect(await noticesAt('14:30')).toEqual(['Lembrete: Dentista, hoje, às 15h.']);
  expect(await noticesAt('14:31')).toHaveLength(1);
});

test('an appointment moved after its reminder gets another', async () => {
  const { user, path, noticesAt } = await withDentist();
  await noticesAt('14:30');

  await user.patch(path, { startsAt: '2027-01-14T17:05:00-03:00' });

  expect((await noticesAt('16:35'))[1]).toBe('Lembrete: Dentista, hoje, às 17h05.');
});

test('an appointment that began during downtime gets no reminder', async () => {
  const { noticesAt } = await withDentist();

  expect(await noticesAt('15:01')).toEqual([]);
});
