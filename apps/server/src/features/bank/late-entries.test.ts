import { HOUR_MS } from '@foiquanto/domain/time';
import { startBankCustomer } from '@foiquanto/test/support/bank';
import { chatOf } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

/** The bank has already reported R$ 50,00 paid to iFood today. */
async function afterSync(account = 'checking', line = {}) {
  const customer = await startBankCustomer();
  customer.bank.addLine(account, line);
  await customer.connect();
  const descriptions = async () => (await customer.transactions()).map((row) => row.description);
  return { ...customer, descriptions, chat: chatOf(customer.server, customer.user) };
}

test('an entry typed after its line counts once, in the list and in its budget', async () => {
  const { user, passHours, descriptions } = await afterSync();
  await user.post('/budgets', { categoryId: 'delivery', limitCents: 10000 });

  await user.record({ categoryId: 'delivery' });
  await passHours(6);

  expect(await descriptions()).toEqual(['Almoço']);
  expect((await user.get('/alerts')).items).toEqual([]);
});

test.each([
  ['for four days earlier', { date: '2027-01-10' }],
  ['for another amount', { amountCents: 5001 }],
  ['as income', { type: 'income' as const }],
])('a late entry typed %s leaves the line alone', async (_, fields) => {
  const { user, descriptions } = await afterSync();

  await user.record(fields);

  expect(await descriptions()).toContain('PAG*IFOOD');
});

test('a line matches only one of two late entries that look alike', async () => {
  const { user, bank, passHours, descriptions } = await afterSync();

  await user.record();
  await user.record();
  bank.addLine('checking');
  await passHours(6);

  expect(await descriptions()).toEqual(['Almoço', 'Almoço']);
});

test('a purchase typed late matches an instalment by its number', async () => {
  const { user, descriptions } = await afterSync('checking', {
    installment: { number: 2, count: 3 },
  });

  await user.record({ amountCents: 15000, installments: 3, date: '2026-11-25' });

  expect(await descriptions()).toEqual(['Almoço', 'Almoço', 'Almoço']);
});

test.each([
  ['desfazer', ['PAG*IFOOD']],
  ['na verdade foi 60', ['Almoço', 'PAG*IFOOD']],
])('"%s" right after a late entry brings the synced row back', async (text, expected) => {
  const { chat, descriptions } = await afterSync();
  chat.say('almoço 50');

  chat.say(text);

  expect(await descriptions()).toEqual(expected);
});

test('deleting a late entry an hour on deletes the purchase', async () => {
  const { user, passHours, descriptions } = await afterSync();
  const { id } = await user.record();
  await passHours(1);

  await user.delete(`/transactions/${id}`);

  expect(await descriptions()).toEqual([]);
});

test('an entry moved to the account that has its line counts once', async () => {
  const { chat, descriptions } = await afterSync('card');
  chat.say('almoço 50');

  chat.say('foi no crédito');

  expect(await descriptions()).toEqual(['Almoço']);
});

test('a transfer typed late replaces the expense and the income at its ends', async () => {
  const { user, bank, passHours, accounts, transactions } = await afterSync();
  bank.addLine('brokerage', { amountCents: 5000 });
  await passHours(6);

  await user.record({ type: 'transfer', toAccountId: (await accounts())[2].id });

  expect(await transactions()).toMatchObject([{ type: 'transfer' }]);
});

test('a transfer typed between the lines of its two ends counts once', async () => {
  const { server, user, bank, accounts, transactions } = await afterSync();
  server.clock.advance(6 * HOUR_MS);
  await user.record({ type: 'transfer', toAccountId: (await accounts())[2].id });

  bank.addLine('brokerage', { amountCents: 5000 });
  await server.runDueJobs();

  expect(await transactions()).toMatchObject([{ type: 'transfer', source: 'openFinance' }]);
});

test('a synced expense edited into a transfer replaces the income at its other end', async () => {
  const { user, bank, passHours, transactions } = await afterSync();
  bank.addLine('brokerage', { amountCents: 5000 });
  await passHours(6);
  const [income, expense] = await transactions();

  const changes = { type: 'transfer', toAccountId: income.accountId };
  await user.patch(`/transactions/${expense.id}`, changes);

  expect(await transactions()).toMatchObject([{ type: 'transfer' }]);
});

test('a transfer typed late stands for only one of two equal Pix', async () => {
  const first = { description: 'PIX', occurredAt: '2027-01-13T15:00:00Z' };
  const second = { description: 'PIX', occurredAt: '2027-01-14T15:00:00Z' };
  const { user, bank, passHours, accounts, transactions } = await afterSync('checking', first);
  bank.addLine('brokerage', { ...first, amountCents: 5000 });
  bank.addLine('checking', second);
  await passHours(6);

  await user.record({ type: 'transfer', toAccountId: (await accounts())[2].id });
  bank.addLine('brokerage', { ...second, amountCents: 5000 });
  await passHours(6);

  expect(await transactions()).toMatchObject([{ type: 'transfer' }, { type: 'transfer' }]);
});
