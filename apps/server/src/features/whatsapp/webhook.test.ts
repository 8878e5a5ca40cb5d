import { LIMITS } from '@foiquanto/domain/limits';
import { DAY_MS } from '@foiquanto/domain/time';
import {
  notificationBody,
  notify,
  postToWebhook,
  WEBHOOK,
} from '@foiquanto/test/fakes/whatsapp-webhook';
import { startTestServer } from '@foiquanto/test/support/server';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test } from 'vitest';
import { signatureOf } from './signature.ts';

async function handshake(token: string) {
  const { url } = await startTestServer();
  return fetch(
    `${url}/webhooks/whatsapp?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=42`,
  );
}

test('the handshake gives back the bare challenge', async () => {
  expect(await (await handshake(WEBHOOK.verifyToken)).text()).toBe('42');
});

test('the handshake refuses another token', async () => {
  expect((await handshake('guess')).status).toBe(403);
});

test('the signature is the HMAC-SHA256 of the bytes as Meta sends them', () => {
  expect(signatureOf(String.raw`{"text":"p\u00e3o"}`, 'segredo')).toBe(
    'sha256=103bf2301e4851b99d90e329281a2d805c98885bd441027fe6dcfec293173bf4',
  );
});

test('a message with accents becomes a transaction and is confirmed', async () => {
  const { phone, saved } = await startWithLinkedPhone();

  const reply = await phone.say('paguei 8 de pão');

  expect(reply.text).toContain('8,00');
  expect(await saved()).toMatchObject([{ description: 'Pão', source: 'whatsappText' }]);
});

test('a notification signed with another secret is refused and saves nothing', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const body = notificationBody({ messages: [phone.write('uber 20')] });

  expect(await postToWebhook(server.url, body, 'guess')).toBe(401);
  await phone.say('ajuda');
  expect(await saved()).toEqual([]);
});

test('a notification over 3 MB is refused', async () => {
  const { url } = await startTestServer();

  expect(await postToWebhook(url, ' '.repeat(LIMITS.webhookBytes + 1))).toBe(413);
});

test.each(['not json', '[]', '{"entry":[{"changes":7}]}'])(
  'the signed body %s is acknowledged, so that Meta does not repeat it',
  async (body) => {
    expect(await postToWebhook((await startTestServer()).url, body)).toBe(200);
  },
);

test('with WhatsApp switched off, no notification is acknowledged', async () => {
  const { url } = await startTestServer({ services: { whatsapp: null } });

  expect(await postToWebhook(url, notificationBody())).toBe(503);
});

test('every message of a batch counts, bar those for another business number', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();

  await notify(
    server.url,
    { messages: [phone.write('uber 10'), phone.write('café 20')] },
    { messages: [phone.write('pizza 30')], metadata: { phone_number_id: 'another' } },
    { messages: [phone.write('cinema 40')] },
  );
  await Promise.all([phone.read(), phone.read(), phone.read()]);

  expect((await saved()).map((row) => row.amountCents)).toEqual([4000, 2000, 1000]);
});

test('a correction that arrives ahead of its message still applies to it', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const purchase = phone.write('táxi 40');
  server.clock.advance(5000);

  await phone.deliver(phone.write('era 45'), purchase);
  await Promise.all([phone.read(), phone.read()]);

  expect(await saved()).toMatchObject([{ amountCents: 4500 }]);
});

test('a message delivered five times at once is saved and confirmed once', async () => {
  const { phone, whatsapp, saved } = await startWithLinkedPhone();
  const message = phone.write('uber 20');

  await Promise.all(Array.from({ length: 5 }, () => phone.deliver(message)));
  await phone.read();
  await phone.say('ajuda');

  expect(await saved()).toHaveLength(1);
  expect(whatsapp.sent()).toHaveLength(2);
});

test('a message that was undone does not come back when Meta repeats it a week later', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const message = phone.write('uber 20');
  await phone.deliver(message);
  await phone.read();
  await phone.say('desfazer');

  server.clock.advance(7 * DAY_MS);
  await server.runDueJobs();
  await phone.deliver(message);
  await phone.say('ajuda');

  expect(await saved()).toEqual([]);
});

test('a message delivered days late is saved on the day it was sent', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const message = phone.write('almoço 32 hoje');

  server.clock.advance(3 * DAY_MS);
  await phone.deliver(message);
  await phone.read();

  expect(await saved()).toMatchObject([{ date: '2027-01-14' }]);
});

test('a message that cannot be stored is not acknowledged, and counts when it comes again', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const message = phone.write('uber 20');

  server.ctx.db.$client.pragma('query_only = ON');
  await expect(phone.deliver(message)).rejects.toThrow(/gave 50\d/);
  server.ctx.db.$client.pragma('query_only = OFF');
  await phone.deliver(message);
  await phone.read();

  expect(await saved()).toHaveLength(1);
});
