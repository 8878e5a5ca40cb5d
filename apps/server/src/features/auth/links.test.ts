import { MINUTE_MS } from '@foiquanto/domain/time';
import { createClient } from '@foiquanto/test/support/client';
import { startTestServer } from '@foiquanto/test/support/server';
import { seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

const email = 'pessoa@example.com';
const password = 'uma senha longa';

let server;
/** The session that signed up. */
let phone;

beforeEach(async () => {
  server = await startTestServer();
  const { token } = await server.anonymous.post('/auth/signup', { email, password });
  phone = createClient(server.url, token);
});

const askForLink = (to) => server.anonymous.send('POST', '/auth/magic-link', { email: to });

function openLastLink(client) {
  return client.send('POST', '/auth/verify', { token: server.fakes.mailer.lastLinkToken(email) });
}

describe('a sign-in link', () => {
  beforeEach(async () => {
    await openLastLink(phone);
    await askForLink(email);
  });

  test('works once', async () => {
    expect(await openLastLink(server.anonymous)).toMatchObject({ body: { user: { email } } });
    expect((await openLastLink(server.anonymous)).status).toBe(400);
  });

  test('stops working after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);

    expect((await openLastLink(server.anonymous)).status).toBe(400);
  });

  test('leads to the app through a page that does not use it up', async () => {
    const token = server.fakes.mailer.lastLinkToken(email);

    const page = await server.anonymous.get(`/auth/link?token=${token}`);

    expect(String(page)).toContain(`href="foiquanto://verify?token=${token}"`);
    expect((await openLastLink(server.anonymous)).status).toBe(200);
  });

  test('lets a forgotten password be replaced', async () => {
    const session = createClient(server.url, (await openLastLink(server.anonymous)).body.token);

    const reply = await session.send('POST', '/me/password', { password: 'uma senha nova' });

    expect(reply.status).toBe(204);
  });

  test('stands in for the current password for 15 minutes only', async () => {
    await openLastLink(phone);

    server.clock.advance(15 * MINUTE_MS);

    expect(await phone.get('/me/password')).toEqual({ asksForCurrent: true });
  });
});

describe('asking for a link', () => {
  test('gives an unknown address the same answer, and no link', async () => {
    expect(await askForLink('ninguem@example.com')).toEqual(await askForLink(email));
    expect(server.fakes.mailer.lastLinkToken('ninguem@example.com')).toBeUndefined();
  });

  test('is refused the sixth time', async () => {
    await Promise.all(Array.from({ length: 5 }, () => askForLink(email)));

    expect((await askForLink(email)).status).toBe(429);
  });

  test('says so when the mail fails, and keeps the address out of the log', async () => {
    vi.spyOn(server.fakes.mailer, 'send').mockRejectedValue(new Error(`550 ${email} refused`));

    expect((await askForLink(email)).status).toBe(503);
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe('the first link of an account', () => {
  test('only confirms the address in the session that signed up', async () => {
    await openLastLink(phone);

    expect(await phone.get('/me')).toMatchObject({ emailConfirmed: true, hasPassword: true });
  });

  test('used anywhere else, shuts out whoever signed up', async () => {
    const { body } = await openLastLink(server.anonymous);

    expect(body.user).toMatchObject({ emailConfirmed: true, hasPassword: false });
    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await phone.send('POST', '/auth/signin', { email, password })).status).toBe(401);
  });

  test('used anywhere else, unlinks their numbers and banks', async () => {
    seedLinkedNumber(server.ctx, (await phone.get('/me')).id, '+5511999990000');
    await phone.post('/billing/trial');
    const [institution] = (await phone.get('/institutions')).items;
    await phone.post('/connections', { institutionId: institution.id });

    const owner = createClient(server.url, (await openLastLink(server.anonymous)).body.token);

    expect((await owner.get('/whatsapp-numbers')).items).toEqual([]);
    expect((await owner.get('/connections')).items).toEqual([]);
  });
});
