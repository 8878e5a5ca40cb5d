import { startBankCustomer } from '@foiquanto/test/support/bank';
import { expect, test } from 'vitest';
import { consents } from '../privacy/tables.ts';
import { getUser } from '../users/users.ts';
import { disconnectBanks } from './disconnect.ts';

test('disconnecting revokes the consent and keeps the transactions', async () => {
  const { user, bank, connect, transactions } = await startBankCustomer();
  bank.addLine('checking');
  const { id, externalId } = await connect();

  await user.delete(`/connections/${id}`);

  expect(await bank.getConsent(externalId)).toBe('ended');
  expect(await transactions()).toHaveLength(1);
});

test("a disconnected account goes on from the bank's last balance", async () => {
  const { user, bank, connect, accounts } = await startBankCustomer();
  bank.addLine('checking');
  bank.setBalance('checking', 100000);
  const { id } = await connect();

  await user.delete(`/connections/${id}`);
  await user.record({ amountCents: 1000 });

  expect((await accounts())[0]).toMatchObject({ source: 'manual', balanceCents: 99000 });
});

test('connecting again resumes the same accounts and doubles nothing', async () => {
  const { user, bank, connect, accounts, transactions } = await startBankCustomer();
  bank.addLine('card');
  await user.delete(`/connections/${(await connect()).id}`);

  await connect([]);

  expect(await accounts()).toHaveLength(3);
  expect(await transactions()).toHaveLength(1);
});

test('a connection stays when the bank cannot be told to revoke it', async () => {
  const { user, bank, connect } = await startBankCustomer();
  const { id } = await connect();
  bank.setDown(true);

  const reply = await user.send('DELETE', `/connections/${id}`);

  expect(reply.status).toBe(503);
  expect((await user.get('/connections')).items).toHaveLength(1);
});

test("a bank that is down cannot stop all of a user's banks from being disconnected", async () => {
  const { server, user, bank, connect } = await startBankCustomer();
  await connect();
  bank.setDown(true);

  disconnectBanks(server.ctx, getUser(server.ctx, user.id));

  expect((await user.get('/connections')).items).toEqual([]);
});

test('a consent is recorded as given and withdrawn, and an abandoned request is not', async () => {
  const { server, user, startConsent, connect } = await startBankCustomer();

  await user.delete(`/connections/${(await startConsent()).id}`);
  await user.delete(`/connections/${(await connect()).id}`);

  expect(server.ctx.db.select().from(consents).all()).toMatchObject([
    { purpose: 'openFinance', given: true },
    { purpose: 'openFinance', given: false },
  ]);
});
