import { fill, openApp, see, startServer, tap } from '@foiquanto/test/app';
import { screen, waitFor } from '@testing-library/react-native';

const CREDENTIALS = { email: 'pessoa@example.com', password: 'uma senha longa' };

async function openSettings() {
  const server = await startServer();
  const user = await server.addUser();
  return { server, user, phone: await openApp(server, user, '/settings') };
}

test('the summary’s hour, the time zone and the switches are saved', async () => {
  const { user } = await openSettings();

  await tap('Alertas');
  await tap('Horário do resumo');
  await tap('20h');
  await tap('Fuso horário');
  await tap('Manaus');

  const saved = { alertsEnabled: false, summaryHour: 20, timezone: 'America/Manaus' };
  await waitFor(async () => expect(await user.get('/me')).toMatchObject(saved));
});

test('a switch that could not be saved goes back and says why', async () => {
  const { phone } = await openSettings();
  phone.network.setOnline(false);

  await tap('Resumo diário');

  await see('Precisa de conexão');
  await screen.findByRole('checkbox', { name: 'Resumo diário', checked: true });
});

test('the password changes once the current one is right', async () => {
  const server = await startServer();
  await openApp(server, await server.anonymous.post('/auth/signup', CREDENTIALS), '/settings');
  await tap('Trocar senha');
  await fill('Nova senha', 'uma senha nova');
  await tap('Salvar senha');
  await see('A senha atual não confere.');

  await fill('Senha atual', CREDENTIALS.password);
  await tap('Salvar senha');

  await see(/Senha salva/);
  await server.anonymous.post('/auth/signin', { ...CREDENTIALS, password: 'uma senha nova' });
});

test('a message to support becomes a ticket', async () => {
  const { user } = await openSettings();

  await tap('Falar com o suporte');
  await fill('Sua mensagem', 'Como troco de conta?');
  await tap('Enviar');

  await see('Recebemos sua mensagem.');
  expect((await user.get('/me/export')).supportTickets).toMatchObject([
    { body: 'Como troco de conta?' },
  ]);
});

test('the export goes to the share sheet', async () => {
  const { user, phone } = await openSettings();

  await tap('Exportar meus dados');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(JSON.parse(new TextDecoder().decode(phone.sharedFiles[0].bytes)).user.email).toBe(
    user.email,
  );
});

test('the account is deleted only after the confirmation, and the app returns to Welcome', async () => {
  const { user } = await openSettings();

  await tap('Excluir minha conta');
  await see(/não dá para desfazer/);
  expect((await user.send('GET', '/me')).status).toBe(200);
  await tap('Excluir para sempre');

  await see('Sua conta foi excluída.');
  await see('Criar conta');
  expect((await user.send('GET', '/me')).status).toBe(401);
});

test('the privacy notice can be read before signing up', async () => {
  await openApp(await startServer(), undefined, '/privacy');

  await see('Quem responde pelos seus dados');
});
