import type { Connection } from '@foiquanto/contracts/bank';
import { openApp, see, seeNo, startServer, tap } from '@foiquanto/test/app';

async function openConnectedBank() {
  const server = await startServer();
  const user = await server.addUser({ plan: 'trial' });
  const { id } = await user.post<Connection>('/connections', { institutionId: 'demo' });
  await server.fakes.bank.setConsent('authorised');
  await user.post(`/connections/${id}/sync`);
  await user.post(`/connections/${id}/accounts`, { takeovers: [] });

  await openApp(server, user, '/accounts');
  await tap('Conectado');
  await see(/^Última atualização: hoje/);
}

test('a user connects a bank, joins it to a manual account and sees its balance', async () => {
  const server = await startServer();
  await server.fakes.bank.setBalance('checking', 123456);
  const phone = await openApp(server, await server.addUser({ plan: 'trial' }), '/accounts');
  phone.consentBrowser.whileOpen(() => server.fakes.bank.setConsent('authorised'));

  await tap('Conectar banco');
  await tap(/Banco Demo/);
  await tap(/Conta Demo/);
  await tap('Juntar com Corrente');
  await tap('Confirmar');

  await see('Conectado');
  await see('Corrente');
  await see('R$ 1.234,56');
});

test('disconnecting asks first and keeps the accounts', async () => {
  await openConnectedBank();

  await tap('Desconectar');
  await see('Desconectar o banco?');
  await tap('Desconectar');

  await see('Bancos conectados');
  await seeNo(/Banco Demo/);
  await see('Cartão Demo');
});

test('on the free plan, connecting a bank offers Premium', async () => {
  const server = await startServer();
  await openApp(server, await server.addUser(), '/accounts');

  await tap('Conectar banco');

  await see('A conexão com bancos faz parte do Premium.');
});

test('with no aggregator, the app says that banks are unavailable', async () => {
  const server = await startServer({ services: { bank: null } });

  await openApp(server, await server.addUser(), '/accounts');

  await see('Indisponível no momento');
});
