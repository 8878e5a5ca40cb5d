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

test('an own category can be renamed, though not to a name that is taken', async () => {
  const user = (await startTestServer()).addUser();
  const { id } = await user.post('/categories', { name: 'bebe', look: 'health' });

  const renamed = await user.patch(`/categories/${id}`, { name: 'Bebê' });

  expect(renamed).toMatchObject({ name: 'Bebê', look: 'health' });
  await expect(user.patch(`/categories/${id}`, { name: 'Pets' })).rejects.toThrow('Já existe');
});

test('deleting an own category moves its transactions to Outros and removes its budget', async () => {
  const user = (await startTestServer()).addUser();
  const { id } = await user.post('/categories', { name: 'Bebê' });
  await user.post('/budgets', { categoryId: id, limitCents: 90000 });
  await user.record({ categoryId: id });

  await user.delete(`/categories/${id}`);

  expect(await user.get('/dashboard')).toMatchObject({
    topCategories: [{ category: { key: 'other' }, amountCents: 5000 }],
    budget: null,
  });
});

test.each(['PATCH', 'DELETE'])('%s of a system category is refused', async (method) => {
  const user = (await startTestServer()).addUser();

  expect((await user.send(method, '/categories/food', { name: 'Comida' })).status).toBe(403);
});
