import { randomUUID } from 'node:crypto';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('an expense lowers the balance of its account', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ amountCents: 15000 });

  expect(await user.get(`/accounts/${user.accountId}`)).toMatchObject({ balanceCents: -15000 });
});

test('the same id sent twice is saved once', async () => {
  const user = (await startTestServer()).addUser();
  const id = randomUUID();

  await user.record({ id });
  await user.record({ id });

  expect((await user.get('/transactions')).items).toHaveLength(1);
});

test('a late retry does not bring back a deleted transaction', async () => {
  const user = (await startTestServer()).addUser();
  const { id } = await user.record();
  await user.delete(`/transactions/${id}`);

  await user.record({ id });

  expect((await user.get('/transactions')).items).toEqual([]);
});

test("another user's id reveals nothing of their transaction", async () => {
  const server = await startTestServer();
  const { id } = await server.addUser().record();

  await expect(server.addUser().record({ id })).rejects.toThrow('gave 404');
});

test('an instalment purchase is one row a month', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ amountCents: 100000, installments: 3 });

  expect((await user.get('/transactions')).items).toMatchObject([
    { date: '2027-03-14', amountCents: 33333, installment: { number: 3, count: 3 } },
    { date: '2027-02-14', amountCents: 33333, installment: { number: 2, count: 3 } },
    { date: '2027-01-14', amountCents: 33334, installment: { number: 1, count: 3 } },
  ]);
});

test('the one-year limit applies to the purchase date and not to its instalments', async () => {
  const user = (await startTestServer()).addUser();

  await user.record({ date: '2028-01-14', installments: 72 });

  expect((await user.get('/transactions?limit=1')).items).toMatchObject([{ date: '2033-12-14' }]);
});

test('a transaction with no category or description goes to Outros', async () => {
  const user = (await startTestServer()).addUser();

  const saved = await user.record({ categoryId: undefined, description: ' ' });

  expect(saved).toMatchObject({ categoryId: 'other', description: 'Outros' });
});

test.each([
  [{ amountCents: 0 }, 'Informe um valor maior que zero.'],
  [{ amountCents: 12.5 }, 'Informe o valor em centavos inteiros.'],
  [{ amountCents: 10_000_000_000 }, 'O valor máximo é R$\u00a099.999.999,99.'],
  [{ date: '2027-02-30' }, 'Data inválida.'],
  [{ date: '2028-01-15' }, 'A data pode ser no máximo daqui a 1 ano.'],
  [{ categoryId: 'salary' }, 'Salário não é uma categoria de despesa.'],
  [{ installments: 73 }, 'O máximo é de 72 parcelas.'],
  [{ amountCents: 2, installments: 3 }, 'Cada parcela precisa ter ao menos 1 centavo.'],
  [{ type: 'income', installments: 2 }, 'Só despesas podem ser parceladas.'],
  [{ type: 'transfer' }, 'Escolha a conta de destino.'],
])('%o is refused with "%s"', async (fields, message) => {
  const user = (await startTestServer()).addUser();

  await expect(user.record(fields)).rejects.toThrow(message);

  expect((await user.get('/transactions')).items).toEqual([]);
});

test('a transfer needs two different accounts', async () => {
  const user = (await startTestServer()).addUser();

  const saving = user.record({ type: 'transfer', toAccountId: user.accountId });

  await expect(saving).rejects.toThrow('Escolha duas contas diferentes.');
});
