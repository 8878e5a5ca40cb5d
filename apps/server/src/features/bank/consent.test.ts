import { startBankCustomer } from '@foiquanto/test/support/bank';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

test('a free user cannot connect a bank', async () => {
  const user = (await startTestServer()).addUser();

  const reply = await user.send('POST', '/connections', { institutionId: 'demo' });

  expect(reply).toMatchObject({ status: 402, body: { error: { code: 'planLimit' } } });
});

test('a server with no aggregator says that banks are unavailable', async () => {
  const user = (await startTestServer({ services: { bank: null } })).addUser({ plan: 'trial' });

  const reply = await user.send('POST', '/connections', { institutionId: 'demo' });

  expect(reply.body.error.message).toBe('A conexão com bancos está indisponível no momento.');
});

test('coming back from the consent page without authorising links nothing', async () => {
  const { user, startConsent, accounts } = await startBankCustomer();
  const { id } = await startConsent();

  const connection = await user.post(`/connections/${id}/sync`);

  expect(connection).toMatchObject({ status: 'pending', stage: 'awaitingConsent' });
  expect(await accounts()).toHaveLength(1);
});

test('a consent that the bank refused becomes an error by itself', async () => {
  const { user, bank, startConsent, passHours } = await startBankCustomer();
  const { id } = await startConsent();
  bank.setConsent('refused');

  await passHours(1);

  expect(await user.get(`/connections/${id}`)).toMatchObject({ status: 'error' });
});

test('an authorised bank offers to take over manual accounts of the same type', async () => {
  const { user, authorise } = await startBankCustomer();
  await user.post('/accounts', { name: 'Carteira', type: 'cash' });

  const { offers } = await authorise();

  expect(offers).toMatchObject([{ name: 'Conta Demo', candidates: [{ name: 'Corrente' }] }]);
});

test('an account that is taken over keeps its name and shows the balance at the bank', async () => {
  const { bank, connect, accounts } = await startBankCustomer();
  bank.setBalance('checking', 123456);
  bank.setBalance('card', -8000);

  await connect();

  expect(await accounts()).toMatchObject([
    { name: 'Corrente', source: 'openFinance', balanceCents: 123456 },
    { name: 'Cartão Demo', type: 'card', balanceCents: -8000 },
    { name: 'Corretora Demo', kind: 'brokerage' },
  ]);
});

test('a manual account that is not taken over stays manual', async () => {
  const { connect, accounts } = await startBankCustomer();

  await connect([]);

  const sources = (await accounts()).map((account) => account.source);
  expect(sources).toEqual(['manual', 'openFinance', 'openFinance', 'openFinance']);
});

test('a card cannot take over a checking account', async () => {
  const { user, authorise, accounts } = await startBankCustomer();
  const { id } = await authorise();

  const takeovers = [{ externalId: 'card', accountId: user.accountId }];
  const reply = await user.send('POST', `/connections/${id}/accounts`, { takeovers });

  expect(reply.status).toBe(400);
  expect(await accounts()).toMatchObject([{ source: 'manual' }]);
});

test("another user's account cannot be taken over", async () => {
  const { server, user, authorise } = await startBankCustomer();
  const { id } = await authorise();

  const takeovers = [{ externalId: 'checking', accountId: server.addUser().accountId }];
  const reply = await user.send('POST', `/connections/${id}/accounts`, { takeovers });

  expect(reply.status).toBe(404);
});

test('connecting the same accounts twice adds none', async () => {
  const { connect, authorise, accounts } = await startBankCustomer();
  await connect();

  const second = await authorise();

  expect(second.stage).toBe('noNewAccounts');
  expect(await accounts()).toHaveLength(3);
});

test('an expired consent revokes the connection and raises one sync alert', async () => {
  const { user, bank, connect, passHours } = await startBankCustomer();
  const { id } = await connect();
  bank.setConsent('ended');

  await passHours(6);
  await passHours(6);

  const { items: alerts } = await user.get('/alerts');
  expect(await user.get(`/connections/${id}`)).toMatchObject({ status: 'revoked' });
  expect(alerts.filter((alert) => alert.kind === 'sync')).toHaveLength(1);
});
