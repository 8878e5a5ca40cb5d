import { startBankCustomer } from '@foiquanto/test/support/bank';
import { expect, test } from 'vitest';

test("a line gets its direction from its sign and its category from the bank's words", async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking', { description: 'SALARIO', amountCents: 480000 });
  bank.addLine('card', { description: 'PAG*IFOOD', amountCents: -5890 });

  await connect();

  expect(await transactions()).toMatchObject([
    { type: 'expense', amountCents: 5890, categoryId: 'delivery', source: 'openFinance' },
    { type: 'income', amountCents: 480000, categoryId: 'salary', source: 'openFinance' },
  ]);
});

test("a line late at night falls on the user's day", async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking', { occurredAt: '2027-01-01T01:30:00Z' });

  await connect();

  expect(await transactions()).toMatchObject([{ date: '2026-12-31' }]);
});

test('two purchases that look alike stay two, however often they are read', async () => {
  const { bank, connect, passHours, transactions } = await startBankCustomer();
  bank.addLine('card');
  await connect();
  bank.addLine('card');

  await passHours(6);
  await passHours(6);

  expect(await transactions()).toHaveLength(2);
});

test('two accounts may use the same id for different lines', async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking', { externalId: '1' });
  bank.addLine('card', { externalId: '1' });

  await connect();

  expect(await transactions()).toHaveLength(2);
});

test('a line whose id changes is not doubled', async () => {
  const { bank, connect, passHours, transactions } = await startBankCustomer();
  bank.addLine('card', { externalId: 'provisional' });
  await connect();
  bank.removeLine('provisional');
  bank.addLine('card', { externalId: 'settled' });

  await passHours(6);

  expect(await transactions()).toHaveLength(1);
});

test('pending lines and lines with no amount are left out', async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking', { pending: true });
  bank.addLine('card', { amountCents: 0 });

  await connect();

  expect(await transactions()).toEqual([]);
});

test('a synced transaction that the user deleted does not come back', async () => {
  const { user, bank, connect, passHours, transactions } = await startBankCustomer();
  bank.addLine('checking');
  await connect();
  await user.delete(`/transactions/${(await transactions())[0].id}`);

  await passHours(6);

  expect(await transactions()).toEqual([]);
});

test('synced transactions earn no XP', async () => {
  const { user, bank, connect, passHours } = await startBankCustomer();
  await connect();
  const { xp } = await user.get('/me');
  bank.addLine('checking');

  await passHours(6);

  expect(await user.get('/me')).toMatchObject({ xp });
});
