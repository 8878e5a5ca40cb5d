import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('a time zone is stored under its proper name', async () => {
  const user = (await startTestServer()).addUser();

  await user.patch('/me', { timezone: 'america/manaus' });

  expect(await user.get('/me')).toMatchObject({ timezone: 'America/Manaus' });
});

test.each([
  ['timezone', 'Brasil/Recife'],
  ['summaryHour', 24],
])('a %s of %s is refused at that field', async (field, value) => {
  const user = (await startTestServer()).addUser();

  const reply = await user.send('PATCH', '/me', { [field]: value });

  expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
});
