import type { Session } from '@foiquanto/contracts/auth';
import { LAST_DATA_KEY } from '@foiquanto/mobile/features/session/session-store';
import {
  fill,
  launch,
  openApp,
  see,
  seeNo,
  setUpPhone,
  startServer,
  tap,
  untilKept,
  type TestServer,
} from '@foiquanto/test/app';
import { createFakeSocket } from '@foiquanto/test/fakes/app/socket';
import { createClient } from '@foiquanto/test/support/client';
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

const LOGIN = { email: 'nova@example.com', password: 'uma senha longa' };
const EMPTY_DASHBOARD = 'Adicione sua primeira transação';

async function enterLogin(button: string, password = LOGIN.password) {
  await fill('E-mail', LOGIN.email);
  await fill('Senha', password);
  await tap(button);
}

async function signUpElsewhere(server: TestServer) {
  const session = await server.anonymous.post<Session>('/auth/signup', LOGIN);
  const client = createClient(server.url, session.token);
  return { ...client, token: session.token };
}

async function addReturningUser(server: TestServer) {
  const user = await signUpElsewhere(server);
  await user.post('/accounts', { name: 'Carteira', type: 'cash' });
}

test('a new user signs up, gives an income and a balance, and starts the trial', async () => {
  const server = await startServer();
  await openApp(server);

  await tap('Criar conta');
  await enterLogin('Criar conta');
  await tap('Continuar');
  await fill('Renda mensal', '520000');
  await tap('Continuar');
  await fill('Nome', 'Nubank');
  await fill('Saldo hoje', '123456');
  await tap('Salvar conta');
  await tap('Testar 30 dias grátis');

  await see('R$ 1.234,56');
  const { user } = await server.anonymous.post<Session>('/auth/signin', LOGIN);
  expect(user).toMatchObject({ plan: 'trial', monthlyIncomeCents: 520_000 });
});

describe('signing in', () => {
  test('a wrong password is explained, and the right one lasts through a restart', async () => {
    const server = await startServer();
    await addReturningUser(server);
    const phone = await openApp(server, undefined, '/sign-in');

    await enterLogin('Entrar', 'outra senha');
    await see('E-mail ou senha incorretos.');
    await enterLogin('Entrar');
    await see(EMPTY_DASHBOARD);
    await launch(phone);

    await see(EMPTY_DASHBOARD);
  });

  test("an unconfirmed account's first link signs in and asks for a new password", async () => {
    const server = await startServer();
    await addReturningUser(server);
    const phone = await openApp(server, undefined, '/sign-in');

    await tap('Receber link por e-mail');
    await fill('E-mail', LOGIN.email);
    await tap('Enviar link');
    await see('Confira seu e-mail');
    await launch(phone, `/verify?token=${await server.fakes.mailer.lastLinkToken(LOGIN.email)}`);

    await see('Criar senha');
    await tap('Fechar');
    await see(EMPTY_DASHBOARD);
  });

  test('the link that confirms the address leads back to the first steps', async () => {
    const server = await startServer();
    const user = await signUpElsewhere(server);

    await openApp(
      server,
      user,
      `/verify?token=${await server.fakes.mailer.lastLinkToken(LOGIN.email)}`,
    );

    await see('Vamos começar?');
    expect(await user.get('/me')).toMatchObject({ emailConfirmed: true });
  });

  test("another user's link, opened over a session, shows only that user's data", async () => {
    const server = await startServer();
    const other = await server.addUser();
    await other.record({ amountCents: 1111 });
    await server.anonymous.post('/auth/magic-link', { email: other.email });
    const token = await server.fakes.mailer.lastLinkToken(other.email);
    const user = await server.addUser();
    await user.record({ amountCents: 7777 });
    await openApp(server, user);
    await see(/77,77/);

    act(() => router.navigate(`/verify?token=${token}`));
    await tap('Trocar de conta');
    await tap('Fechar');

    await see(/11,11/);
    await seeNo(/77,77/);
  });

  test('a spent link says so and leads to Welcome', async () => {
    await openApp(await startServer(), undefined, '/verify?token=spent');

    await see('Esse link não vale mais');
    await tap('Continuar');

    await see('Já tenho conta');
  });
});

describe('the end of a session', () => {
  test('ended elsewhere, it returns the app to Welcome', async () => {
    const server = await startServer();
    const user = await server.addUser();
    await openApp(server, user, '/more');
    await see('1 conta');

    await user.post('/auth/signout');

    await see('Já tenho conta');
  });

  test("signing out leaves none of the user's data for the next", async () => {
    const server = await startServer();
    const user = await server.addUser();
    await user.record({ amountCents: 7777 });
    await addReturningUser(server);
    const phone = await openApp(server, user);
    await untilKept(phone, '7777');

    await tap('Mais');
    await tap('Ajustes');
    await tap(/^Exportar/);
    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
    await tap('Sair da conta');
    await tap('Sair');
    await tap('Já tenho conta');
    expect(await phone.storage.getItem(LAST_DATA_KEY)).toBeNull();
    expect(phone.sharedFiles).toEqual([]);
    await enterLogin('Entrar');

    await see(EMPTY_DASHBOARD);
    await seeNo(/77,77/);
  });
});

describe('a change that the phone was not told of', () => {
  async function missAChange() {
    const server = await startServer();
    const user = await server.addUser();
    const phone = await setUpPhone(server, user);
    const socket = createFakeSocket();
    phone.network.createSocket = () => socket;
    await launch(phone, '/more');
    await untilKept(phone, 'Corrente');
    await user.post('/accounts', { name: 'Carteira', type: 'cash' });
    return socket;
  }

  test('shows after a reconnection', async () => {
    const socket = await missAChange();

    socket.replay('connect');

    await see('2 contas');
  });

  test('shows when the app returns to the foreground', async () => {
    await missAChange();

    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener('active')));

    await see('2 contas');
  });
});
