import { startTestServer } from '@foiquanto/test/support/server';
import type { TestUser } from '@foiquanto/test/support/user';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { recordTransaction } from '../transactions/record.ts';
import { getUser } from '../users/users.ts';

const JANUARY = 'from=2027-01-01&to=2027-01-31';

async function exportSheet(user: TestUser, filter = JANUARY) {
  return readSheet(await user.get<Buffer>(`/reports?format=xlsx&${filter}`));
}

async function exportDescriptions(user: TestUser, filter = JANUARY) {
  return (await exportSheet(user, filter)).slice(1).map(([, description]) => description);
}

test('the sheet has a header, then a row a transaction with dates and signed numbers', async () => {
  const user = (await startTestServer()).addUser();
  await user.record({ amountCents: 123456 });
  await user.record({ type: 'income', categoryId: 'salary', date: '2027-01-05' });
  await user.record({ date: '2026-12-31' });

  expect(await exportSheet(user)).toEqual([
    ['Data', 'Descrição', 'Categoria', 'Conta', 'Valor'],
    [new Date('2027-01-05'), 'Salário', 'Salário', 'Corrente', 50],
    [new Date('2027-01-14'), 'Almoço', 'Alimentação', 'Corrente', -1234.56],
  ]);
});

test('with no period, the sheet runs from the first transaction to the end of this month', async () => {
  const user = (await startTestServer()).addUser();
  await user.record({ date: '2026-12-20', installments: 3 });

  const descriptions = await exportDescriptions(user, 'from=&to=&accountId=');

  expect(descriptions).toEqual(['Almoço 1/3', 'Almoço 2/3']);
});

test('a transfer is one row that names both ends, even a deleted one', async () => {
  const user = (await startTestServer()).addUser();
  const savings = await user.post('/accounts', { name: 'Poupança', type: 'savings' });
  await user.record({ type: 'transfer', description: 'Reserva', toAccountId: savings.id });
  await user.delete(`/accounts/${savings.id}`);

  expect((await exportSheet(user)).slice(1)).toEqual([
    [new Date('2027-01-14'), 'Reserva', 'Transferência', 'Corrente → Conta excluída', 50],
  ]);
});

test('text that looks like a formula or markup stays text', async () => {
  const user = (await startTestServer()).addUser();
  await user.record({ description: '=1+1' });
  await user.record({ description: '</t> & "pão" 🥖' });

  expect(await exportDescriptions(user)).toEqual(['=1+1', '</t> & "pão" 🥖']);
});

test('an instalment is labelled with its number', async () => {
  const user = (await startTestServer()).addUser();
  await user.record({ description: 'Tênis', installments: 3, date: '2026-12-10' });

  expect(await exportDescriptions(user)).toEqual(['Tênis 2/3']);
});

test('an account or a side can be exported alone', async () => {
  const user = (await startTestServer()).addUser();
  const shop = await user.post('/accounts', { name: 'PJ', type: 'checking', kind: 'business' });
  await user.record({ description: 'Embalagens', accountId: shop.id });
  await user.record();

  expect(await exportDescriptions(user, `${JANUARY}&accountId=${shop.id}`)).toEqual(['Embalagens']);
  expect(await exportDescriptions(user, `${JANUARY}&side=personal`)).toEqual(['Almoço']);
});

test('a long statement is exported whole and in order', async () => {
  const { ctx, addUser } = await startTestServer();
  const user = addUser();
  const fields = { type: 'expense', amountCents: 1, date: '2027-01-10', accountId: user.accountId };
  const descriptions = Array.from({ length: 600 }, (_, index) => `Compra ${index}`);
  ctx.commit(() => {
    for (const description of descriptions) {
      recordTransaction(ctx, getUser(ctx, user.id), { ...fields, description }, { source: 'app' });
    }
  });

  expect(await exportDescriptions(user)).toEqual(descriptions);
});
