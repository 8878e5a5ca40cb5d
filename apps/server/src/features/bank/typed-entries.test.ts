import { startBankCustomer } from '@foiquanto/test/support/bank';
import { expect, test } from 'vitest';

test('a line takes over a typed entry and keeps its description and category', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  const { id } = await user.record({ date: '2027-01-11' });
  bank.addLine('checking');

  await connect();

  expect(await transactions()).toMatchObject([
    { id, description: 'Almoço', categoryId: 'food', source: 'openFinance', date: '2027-01-14' },
  ]);
});

test.each([
  ['four days earlier', { date: '2027-01-10' }],
  ['for another amount', { amountCents: 5001 }],
  ['as income', { type: 'income' as const }],
])('an entry typed %s is not taken over', async (_, fields) => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  await user.record(fields);
  bank.addLine('checking');

  await connect();

  expect(await transactions()).toHaveLength(2);
});

test('an entry typed on another account is not taken over', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  await user.record();
  bank.addLine('card');

  await connect();

  expect(await transactions()).toHaveLength(2);
});

test('a typed entry matches only one of two lines that look alike', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  await user.record();
  bank.addLine('checking');
  bank.addLine('checking');

  await connect();

  expect(await transactions()).toMatchObject([
    { description: 'PAG*IFOOD' },
    { description: 'Almoço' },
  ]);
});

test('entries that look alike all find their lines when the bank is days late', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  await user.record({ date: '2027-01-07' });
  await user.record({ date: '2027-01-10' });
  bank.addLine('checking', { occurredAt: '2027-01-12T15:00:00Z' });
  bank.addLine('checking', { occurredAt: '2027-01-09T15:00:00Z' });

  await connect();

  expect(await transactions()).toHaveLength(2);
});

test('an instalment matches by its number though it is charged weeks later', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  await user.record({ amountCents: 15000, installments: 3, date: '2026-11-25' });
  bank.addLine('checking', { installment: { number: 2, count: 3 } });

  await connect();

  const sources = (await transactions()).map((row) => row.source);
  expect(sources).toEqual(['app', 'openFinance', 'app']);
});

test('a typed transfer matches one line at each end', async () => {
  const { user, bank, connect, passHours, accounts, transactions } = await startBankCustomer();
  await connect();
  const [, , brokerage] = await accounts();
  const { id } = await user.record({ type: 'transfer', toAccountId: brokerage.id });
  bank.addLine('checking', { description: 'TED ENVIADA', amountCents: -5000 });
  bank.addLine('brokerage', { description: 'TED RECEBIDA', amountCents: 5000 });

  await passHours(6);

  expect(await transactions()).toMatchObject([{ id, type: 'transfer', source: 'openFinance' }]);
});
