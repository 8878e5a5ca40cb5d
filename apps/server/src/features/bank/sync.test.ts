import { startBankCustomer } from '@foiquanto/test/support/bank';
import { expect, test, vi } from 'vitest';

test('the first sync reads every page of the last twelve months', async () => {
  const { bank, connect, transactions } = await startBankCustomer();
  for (let count = 0; count < 60; count += 1) {
    bank.addLine('checking', { occurredAt: '2026-02-01T15:00:00Z' });
  }
  bank.addLine('checking', { occurredAt: '2026-01-01T15:00:00Z' });

  await connect();

  expect(await transactions()).toHaveLength(60);
});

test('a bank is read again after six hours, and no sooner', async () => {
  const { bank, connect, passHours, transactions } = await startBankCustomer();
  await connect();
  bank.addLine('checking');

  await passHours(5);
  expect(await transactions()).toHaveLength(0);

  await passHours(1);
  expect(await transactions()).toHaveLength(1);
});

test('a routine sync asks for only the seven days that banks allow often', async () => {
  const { bank, connect, passHours } = await startBankCustomer();
  await connect();
  const listTransactions = vi.spyOn(bank, 'listTransactions');

  await passHours(6);

  expect(listTransactions.mock.lastCall?.[1]).toEqual({ from: '2027-01-08', to: '2027-01-14' });
});

test('a signed webhook syncs at once', async () => {
  const { server, bank, connect, transactions } = await startBankCustomer();
  const { externalId } = await connect();
  bank.addLine('brokerage');

  await fetch(`${server.url}/webhooks/bank`, { method: 'POST', ...bank.signWebhook(externalId) });

  await expect.poll(transactions, { timeout: 20_000 }).toHaveLength(1);
});

test('a webhook with the signature of another body is refused', async () => {
  const { server, bank, connect } = await startBankCustomer();
  const { externalId } = await connect();

  const request = { method: 'POST', ...bank.signWebhook('another'), body: externalId };
  const response = await fetch(`${server.url}/webhooks/bank`, request);

  expect(response.status).toBe(401);
});

test('a failed sync shows as an error and recovers within the hour', async () => {
  const { user, bank, connect, passHours } = await startBankCustomer();
  const { id } = await connect();

  bank.setDown(true);
  await passHours(6);
  expect(await user.get(`/connections/${id}`)).toMatchObject({ status: 'error' });

  bank.setDown(false);
  await passHours(1);
  expect(await user.get(`/connections/${id}`)).toMatchObject({ status: 'active' });
});

test('when Premium lapses, connected accounts are read-only and stop syncing', async () => {
  const { user, bank, connect, passHours, transactions } = await startBankCustomer();
  const { id } = await connect();
  bank.addLine('checking');

  await passHours(31 * 24);

  expect(await transactions()).toEqual([]);
  expect(await user.get(`/connections/${id}`)).toMatchObject({ paused: true });
  await expect(user.record()).rejects.toThrow('402');
});

test('a sync after a long gap brings in all that was missed', async () => {
  const { bank, connect, passHours, transactions } = await startBankCustomer();
  await connect();
  bank.addLine('checking', { occurredAt: '2027-01-13T15:00:00Z' });

  await passHours(20 * 24);

  expect(await transactions()).toHaveLength(1);
});

test('a statement that arrives after the user disconnected is not imported', async () => {
  const { user, bank, connect, passHours, transactions } = await startBankCustomer();
  const { id } = await connect();
  bank.addLine('checking');
  vi.spyOn(bank, 'getBalance').mockImplementationOnce(async () => {
    await user.delete(`/connections/${id}`);
    return 0;
  });

  await passHours(6);

  expect(await transactions()).toEqual([]);
});
