import { createClient } from '@foiquanto/test/support/client';
import { startTestServer } from '@foiquanto/test/support/server';
import { connectSocket, nextEvent } from '@foiquanto/test/support/socket';
import { PASSWORD } from '@foiquanto/test/support/user';
import { describe, expect, test } from 'vitest';
import { consents } from '../privacy/tables.ts';
import { users } from '../users/tables.ts';
import { sessions } from './tables.ts';

const CREDENTIALS = { email: 'pessoa@example.com', password: 'uma senha longa' };

function signIn(server, email, password) {
  return server.anonymous.send('POST', '/auth/signin', { email, password });
}

describe('signing up', () => {
  test('gives a session that works at once', async () => {
    const server = await startTestServer();

    const { token } = await server.anonymous.post('/auth/signup', CREDENTIALS);

    expect(await createClient(server.url, token).get('/me')).toMatchObject({
      email: CREDENTIALS.email,
      emailConfirmed: false,
      hasAccount: false,
      plan: 'free',
    });
  });

  test('stores neither the password nor the token', async () => {
    const { anonymous, ctx } = await startTestServer();

    const { token } = await anonymous.post('/auth/signup', CREDENTIALS);

    expect(ctx.db.select().from(users).get().passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(ctx.db.select().from(sessions).all())).not.toContain(token);
  });

  test('records consent to the current privacy notice', async () => {
    const { anonymous, ctx } = await startTestServer();
    const notice = await anonymous.get('/privacy');

    await anonymous.post('/auth/signup', CREDENTIALS);

    expect(ctx.db.select().from(consents).all()).toMatchObject([
      { purpose: 'service', given: true, noticeVersion: notice.version },
    ]);
  });

  test('works while the mail server is down', async () => {
    const mailer = { send: () => Promise.reject(new Error('down')) };
    const server = await startTestServer({ services: { mailer } });

    expect((await server.anonymous.send('POST', '/auth/signup', CREDENTIALS)).status).toBe(201);
  });

  test('twice at once, in any letter case, makes one account', async () => {
    const { anonymous } = await startTestServer();

    const replies = await Promise.all([
      anonymous.send('POST', '/auth/signup', CREDENTIALS),
      anonymous.send('POST', '/auth/signup', { ...CREDENTIALS, email: ' Pessoa@Example.com' }),
    ]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
  });

  test('with a short password is refused at that field', async () => {
    const { anonymous } = await startTestServer();

    const reply = await anonymous.send('POST', '/auth/signup', {
      ...CREDENTIALS,
      password: '1234',
    });

    expect(reply).toMatchObject({ status: 400, body: { error: { field: 'password' } } });
  });
});

describe('signing in', () => {
  test('answers a wrong password and an unknown address alike', async () => {
    const server = await startTestServer();

    const wrong = await signIn(server, server.addUser().email, 'outra senha');

    expect(wrong.status).toBe(401);
    expect(await signIn(server, 'ninguem@example.com', PASSWORD)).toEqual(wrong);
  });

  test('is held back after ten wrong passwords, for that account only', async () => {
    const server = await startTestServer();
    const { email } = server.addUser();

    await Promise.all(Array.from({ length: 10 }, () => signIn(server, email, 'outra senha')));

    expect((await signIn(server, email, PASSWORD)).status).toBe(429);
    expect((await signIn(server, server.addUser().email, PASSWORD)).status).toBe(200);
  });
});

describe('signing out', () => {
  test('ends that session and no other', async () => {
    const server = await startTestServer();
    const user = server.addUser();
    const otherPhone = createClient(
      server.url,
      (await signIn(server, user.email, PASSWORD)).body.token,
    );

    await user.post('/auth/signout');

    expect((await user.send('GET', '/me')).status).toBe(401);
    expect((await otherPhone.send('GET', '/me')).status).toBe(200);
  });

  test('closes its socket, which cannot come back', async () => {
    const server = await startTestServer();
    const user = server.addUser();
    const closed = nextEvent(await connectSocket(server.url, user.token), 'disconnect');

    await user.post('/auth/signout');

    expect(await closed).toBe('io server disconnect');
    await expect(connectSocket(server.url, user.token)).rejects.toThrow('unauthorized');
  });
});

describe('changing the password', () => {
  const password = 'uma senha nova';

  test('needs the current one', async () => {
    const user = (await startTestServer()).addUser();

    const reply = await user.send('POST', '/me/password', { currentPassword: 'chute', password });

    expect(reply).toMatchObject({ status: 400, body: { error: { field: 'currentPassword' } } });
  });

  test('retires the old one', async () => {
    const server = await startTestServer();
    const user = server.addUser();

    await user.post('/me/password', { currentPassword: PASSWORD, password });

    expect((await signIn(server, user.email, PASSWORD)).status).toBe(401);
    expect((await signIn(server, user.email, password)).status).toBe(200);
  });

  test('signs the other phones out', async () => {
    const server = await startTestServer();
    const user = server.addUser();
    const otherPhone = createClient(
      server.url,
      (await signIn(server, user.email, PASSWORD)).body.token,
    );

    await user.post('/me/password', { currentPassword: PASSWORD, password });

    expect((await otherPhone.send('GET', '/me')).status).toBe(401);
    expect((await user.send('GET', '/me')).status).toBe(200);
  });
});
