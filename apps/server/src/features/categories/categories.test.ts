import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test("a user's own category is listed after the system ones and takes transactions", async () => {
  const user = (await startTestServer()).addUser();

  const own = await user.post('/categories', { name: 'Bebê', look: 'health' });

  const { items } = await user.get('/categories');
  expect(items[0]).toMatchObject({ key: 'food', name: 'Alimentação', isSystem: true });
  expect(items.at(-1)).toMatchObject({ key: null, name: 'Bebê', icon: 'medkit', isSystem: false });
  expect(await user.record({ categoryId: own.id })).toMatchObject({ categoryId: own.id });
});

test('a name that differs only in accents or capitals is taken', async () => {
  const user = (await startTestServer()).addUser();

  await expect(user.post('/categories', { name: 'saude' })).rejects.toThrow('Já existe');
});

test("another user's category cannot be used", async () => {
  const server = await startTestServer();
  const { id } = await server.addUser().post('/categories', { name: 'Bebê' });

  await expect(server.addUser().record({ categoryId: id })).rejects.toThrow('gave 404');
});
