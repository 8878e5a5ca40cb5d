import {
  fill,
  launch,
  openApp,
  see,
  seeNo,
  startServer,
  tap,
  type TestServer,
} from '@foiquanto/test/app';

const PHONE = '+5531988880001';

async function lastCode(server: TestServer) {
  return (await server.fakes.whatsapp.sent()).at(-1)?.text ?? '';
}

async function askForCodeInApp(typedNumber = '+55 (31) 98888-0001') {
  const server = await startServer();
  const user = await server.addUser();
  const phone = await openApp(server, user, '/whatsapp');
  await tap('Conectar número');
  await fill('Número com país e DDD', typedNumber);
  await tap('Resumo diário e alertas');
  await tap('Enviar código');
  return { server, user, phone };
}

test('a number is linked with its consent, after a wrong code and a new one', async () => {
  const { server, user } = await askForCodeInApp();
  await see('Enviar outro código');

  await fill('Código', (await lastCode(server)) === '000000' ? '000001' : '000000');
  await tap('Confirmar');
  await see('Código incorreto. Você tem mais 4 tentativas.');
  await tap('Enviar outro código');
  await seeNo(/Código incorreto/);
  await fill('Código', await lastCode(server));
  await tap('Confirmar');

  await see('Conectado');
  expect(await user.get('/whatsapp-numbers')).toMatchObject({
    items: [{ e164: PHONE, verified: true, acceptsNotices: true }],
  });
});

test('a code still works after the system has closed the app', async () => {
  const { server, phone } = await askForCodeInApp();
  await see('Enviar outro código');

  await launch(phone, '/whatsapp');
  await tap('Digitar código');
  await fill('Código', await lastCode(server));
  await tap('Confirmar');

  await see('Conectado');
});

test('an incomplete number is pointed out', async () => {
  await askForCodeInApp('+55 31 9888');

  await see(/Informe o número com país e DDD/);
});

test('a number is removed after one question', async () => {
  const server = await startServer();
  const user = await server.addUser();
  await user.post('/whatsapp-numbers', { e164: PHONE });
  await openApp(server, user, '/whatsapp');

  await tap('Remover +55 31 98888-0001');
  await tap('Remover');

  await see('Anote pelo WhatsApp');
});

test('a server without WhatsApp shows it as unavailable', async () => {
  const server = await startServer({ services: { whatsapp: null } });

  await openApp(server, await server.addUser(), '/whatsapp');

  await see('Indisponível no momento');
});
