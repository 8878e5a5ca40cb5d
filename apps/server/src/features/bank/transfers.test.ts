import { startBankCustomer } from '@foiquanto/test/support/bank';
import { expect, test, vi } from 'vitest';

const BILL_PAID = { kind: 'cardBill', description: 'PAGAMENTO', amountCents: -90000 } as const;
const BILL_RECEIVED = { ...BILL_PAID, amountCents: 90000 };
const PIX_SENT = { description: 'PIX', amountCents: -5000, occurredAt: '2027-01-14T14:00:00Z' };

/** A customer whose next consent covers the checking account alone. */
async function startWithCheckingOnly() {
  const customer = await startBankCustomer();
  const [checking] = await customer.bank.listAccounts('any');
  vi.spyOn(customer.bank, 'listAccounts').mockResolvedValueOnce([checking]);
  return customer;
}

test('a bill payment seen from both sides is one transfer', async () => {
  const { bank, connect, accounts, transactions } = await startBankCustomer();
  bank.addLine('checking', { ...BILL_PAID, occurredAt: '2027-01-10T15:00:00Z' });
  bank.addLine('card', BILL_RECEIVED);

  await connect();

  const [checking, card] = await accounts();
  expect(await transactions()).toMatchObject([
    { type: 'transfer', amountCents: 90000, accountId: checking.id, toAccountId: card.id },
  ]);
});

test('two equal investments seen from both sides are two transfers', async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  for (let count = 0; count < 2; count += 1) {
    bank.addLine('checking', { kind: 'investment', amountCents: -50000 });
    bank.addLine('brokerage', { kind: 'investment', amountCents: 50000 });
  }

  await connect();

  expect(await transactions()).toMatchObject([{ type: 'transfer' }, { type: 'transfer' }]);
});

test('a deleted transfer is not brought back by its other side', async () => {
  const { user, bank, connect, passHours, transactions } = await startBankCustomer();
  bank.addLine('card', BILL_RECEIVED);
  await connect();
  await user.delete(`/transactions/${(await transactions())[0].id}`);
  bank.addLine('checking', BILL_PAID);

  await passHours(6);

  expect(await transactions()).toEqual([]);
});

test('for a user with no card, a bill is an expense in debts', async () => {
  const { bank, connect, transactions } = await startWithCheckingOnly();
  bank.addLine('checking', BILL_PAID);

  await connect();

  expect(await transactions()).toMatchObject([{ type: 'expense', categoryId: 'debts' }]);
});

test('a bill that was an expense becomes a transfer once its card is connected', async () => {
  const { bank, connect, transactions } = await startWithCheckingOnly();
  bank.addLine('checking', BILL_PAID);
  bank.addLine('card', BILL_RECEIVED);
  await connect();

  await connect([]);

  expect(await transactions()).toMatchObject([{ type: 'transfer', categoryId: null }]);
});

test('an investment by a user with nowhere to keep it goes to a new account', async () => {
  const { bank, connect, accounts, transactions } = await startWithCheckingOnly();
  bank.addLine('checking', { kind: 'investment', amountCents: -50000 });

  await connect();

  const [, investments] = await accounts();
  expect(investments).toMatchObject({ name: 'Investimentos', balanceCents: 50000 });
  expect(await transactions()).toMatchObject([{ type: 'transfer', toAccountId: investments.id }]);
});

test.each([
  ['PIX', '2027-01-14T14:00:02Z'],
  ['TED', '2027-01-14T14:45:00Z'],
])("a %s between two of the user's banks is one transfer", async (method, arrivedAt) => {
  const { bank, connect, accounts, transactions } = await startWithCheckingOnly();
  bank.addLine('checking', { ...PIX_SENT, description: `${method} ENVIADO` });
  bank.addLine('brokerage', { description: method, amountCents: 5000, occurredAt: arrivedAt });
  await connect();

  await connect([]);

  const [from, , to] = await accounts();
  expect(await transactions()).toMatchObject([
    { type: 'transfer', accountId: from.id, toAccountId: to.id },
  ]);
});

test.each([
  ['a Pix received an hour later', { occurredAt: '2027-01-14T15:00:00Z' }],
  ['dividends at that moment', { description: 'DIVIDENDOS' }],
])('a Pix sent and %s of the same amount are an expense and an income', async (_, fields) => {
  const { bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking', PIX_SENT);
  bank.addLine('brokerage', { ...PIX_SENT, amountCents: 5000, ...fields });

  await connect();

  expect(await transactions()).toMatchObject([{ type: 'income' }, { type: 'expense' }]);
});

test('two equal Pix stay transfers when a typed one was matched to an end of each', async () => {
  const { user, bank, connect, passHours, accounts, transactions } = await startBankCustomer();
  const earlier = { ...PIX_SENT, occurredAt: '2027-01-13T14:00:00Z' };
  bank.addLine('checking', PIX_SENT);
  bank.addLine('brokerage', { ...earlier, amountCents: 5000 });
  await connect();
  await user.record({ type: 'transfer', toAccountId: (await accounts())[2].id });
  bank.addLine('checking', earlier);
  bank.addLine('brokerage', { ...PIX_SENT, amountCents: 5000 });

  await passHours(6);

  expect(await transactions()).toMatchObject([{ type: 'transfer' }, { type: 'transfer' }]);
});
