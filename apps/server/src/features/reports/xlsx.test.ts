import { startSandbox } from '@foiquanto/test/support/sandbox';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, expect, test } from 'vitest';
import { recordTransaction } from '../transactions/record.ts';
import { getUser } from '../users/users.ts';

const TRICKY_TEXTS = ['=1+1', '</t> & "pão" 🥖'];
const MANY = Array.from({ length: 300 }, (_, index) => `Compra ${index}`);

let sheet, descriptions;

async function fillBooks({ ctx }, user) {
  await user.record({ type: 'income', categoryId: 'salary', date: '2026-11-05' });
  await user.record({ amountCents: 123456, date: '2026-11-06' });
  await user.record({ description: 'Tênis', installments: 3, date: '2026-12-20' });
  for (const description of TRICKY_TEXTS) await user.record({ description });

  const savings = await user.post('/accounts', { name: 'Poupança', type: 'savings' });
  await user.record({ type: 'transfer', description: 'Reserva', toAccountId: savings.id });
  await user.delete(`/accounts/${savings.id}`);
  const shop = await user.post('/accounts', { name: 'PJ', type: 'checking', kind: 'business' });
  await user.record({ description: 'Embalagens', accountId: shop.id });

  const fields = { type: 'expense', amountCents: 1, date: '2027-01-10', accountId: user.accountId };
  ctx.commit(() => {
    for (const description of MANY) {
      recordTransaction(ctx, getUser(ctx, user.id), { ...fields, description }, { source: 'app' });
    }
  });
}

beforeAll(async () => {
  const server = await startSandbox();
  const user = server.addUser();
  await fillBooks(server, user);
  sheet = await readSheet(await user.get('/reports?format=xlsx&from=&to=&side=personal'));
  descriptions = sheet.map(([, description]) => description);
  return () => server.stop();
});

test('the sheet has a header, then a row a transaction with dates and signed numbers', () => {
  expect(sheet.slice(0, 3)).toEqual([
    ['Data', 'Descrição', 'Categoria', 'Conta', 'Valor'],
    [new Date('2026-11-05'), 'Salário', 'Salário', 'Corrente', 50],
    [new Date('2026-11-06'), 'Almoço', 'Alimentação', 'Corrente', -1234.56],
  ]);
});

test('an open period lists instalments up to the end of this month', () => {
  const installments = descriptions.filter((text) => text.startsWith('Tênis'));

  expect(installments).toEqual(['Tênis 1/3', 'Tênis 2/3']);
});

test('a transfer is one row that names both ends, even a deleted one', () => {
  expect(sheet.filter((row) => row.includes('Reserva'))).toEqual([
    [new Date('2027-01-14'), 'Reserva', 'Transferência', 'Corrente → Conta excluída', 50],
  ]);
});

test.each(TRICKY_TEXTS)('%s stays text', (text) => {
  expect(descriptions).toContain(text);
});

test('the side that was not asked for is left out', () => {
  expect(descriptions).not.toContain('Embalagens');
});

test('a long statement is exported whole and in order', () => {
  expect(descriptions.filter((text) => text.startsWith('Compra'))).toEqual(MANY);
});
