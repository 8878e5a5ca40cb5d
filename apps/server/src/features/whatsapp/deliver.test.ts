import { DAY_MS } from '@foiquanto/domain/time';
import { notify } from '@foiquanto/test/fakes/whatsapp-webhook';
import {
  createPhone,
  OTHER_PHONE,
  PHONE,
  seedLinkedNumber,
} from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test, vi } from 'vitest';
import { whatsAppOutbox } from './tables.ts';

const WINDOW_CLOSED = 131047;
const UNDELIVERABLE = 131026;
const EXPIRED_TOKEN = 190;

function reportFailure(url: string, { id }: { id: string }, code: number) {
  const status = { id, status: 'failed', recipient_id: PHONE.slice(1), errors: [{ code }] };
  return notify(url, { statuses: [status] });
}

test.each([
  ['no answer', null],
  ['an outage', 131016],
  ['an unexplained fault', 131000],
  ['the throughput limit', 130429],
  ["the recipient's rate limit", 131056],
])('after %s, replies still leave, in their order', async (_, code) => {
  const { phone, whatsapp } = await startWithLinkedPhone();
  whatsapp.willRefuse(PHONE, [code]);

  await phone.deliver(phone.write('uber 20'), phone.write('café 8'));

  expect((await phone.read()).text).toContain('20,00');
  expect((await phone.read()).text).toContain('8,00');
});

test('a reply that Meta will never take is dropped, and the next one leaves', async () => {
  const { phone, whatsapp } = await startWithLinkedPhone();
  whatsapp.willRefuse(PHONE, [131009]);

  await phone.deliver(phone.write('uber 20'), phone.write('café 8'));

  expect((await phone.read()).text).toContain('Café');
});

test('a stuck recipient holds up nobody else', async () => {
  const { server, phone, whatsapp } = await startWithLinkedPhone();
  seedLinkedNumber(server.ctx, server.addUser().id, OTHER_PHONE);
  whatsapp.willRefuse(PHONE, Array(99).fill(131056));

  await phone.deliver(phone.write('uber 20'));
  await createPhone(server, OTHER_PHONE).say('café 8');

  expect(whatsapp.sent()).toMatchObject([{ address: OTHER_PHONE }]);
});

test('a reply held by an expired token is reported, and leaves after a restart', async () => {
  const { server, phone, whatsapp } = await startWithLinkedPhone();
  whatsapp.willRefuse(PHONE, [EXPIRED_TOKEN]);

  await phone.deliver(phone.write('uber 20'));
  await expect.poll(() => server.logLines.join()).toContain(`"code":${EXPIRED_TOKEN}`);
  await server.restart();

  expect((await phone.read()).text).toContain('20,00');
});

test('a reply that has left does not leave again while the database cannot be written', async () => {
  const { server, phone, whatsapp } = await startWithLinkedPhone();
  const { send } = whatsapp;
  vi.spyOn(whatsapp, 'send').mockImplementationOnce((address, message) => {
    server.ctx.db.$client.pragma('query_only = ON');
    return send(address, message);
  });

  await phone.say('uber 20');
  await expect.poll(() => server.logLines.join()).toContain('SQLITE_READONLY');
  server.ctx.db.$client.pragma('query_only = OFF');

  expect((await phone.say('café 8')).text).toContain('Café');
});

test('the reply to a message that came over 24 hours late goes in a template', async () => {
  const { server, phone } = await startWithLinkedPhone();
  const message = phone.write('uber 20');

  server.clock.advance(DAY_MS);
  await phone.deliver(message);

  expect(await phone.read()).toMatchObject({ form: 'template', template: 'reply' });
});

test('free text that Meta refuses as too late goes in a template', async () => {
  const { phone, whatsapp } = await startWithLinkedPhone();
  whatsapp.willRefuse(PHONE, [WINDOW_CLOSED]);

  expect(await phone.say('uber 20')).toMatchObject({ form: 'template', template: 'reply' });
});

test('free text that Meta accepts and then fails as too late goes in a template, once', async () => {
  const { server, phone } = await startWithLinkedPhone();
  const reply = await phone.say('uber 20');

  await reportFailure(server.url, reply, WINDOW_CLOSED);
  await reportFailure(server.url, reply, WINDOW_CLOSED);
  const fallback = await phone.read();
  await reportFailure(server.url, fallback, WINDOW_CLOSED);

  expect(fallback).toMatchObject({ form: 'template', text: reply.text });
  expect((await phone.say('café 8')).text).toContain('Café');
});

test('a reply that Meta accepts and then loses is sent again', async () => {
  const { server, phone } = await startWithLinkedPhone();
  const reply = await phone.say('uber 20');

  await reportFailure(server.url, reply, 131000);

  expect(await phone.read()).toMatchObject({ form: 'free', text: reply.text });
});

test('a number that cannot be delivered to shows as unreachable until it writes', async () => {
  const { server, user, numberPath, phone } = await startWithLinkedPhone();

  await reportFailure(server.url, await phone.say('uber 20'), UNDELIVERABLE);
  expect(await user.get(numberPath)).toMatchObject({ unreachable: true });

  await phone.say('café 8');
  expect(await user.get(numberPath)).toMatchObject({ unreachable: false });
});

test('the text of a reply is gone after 90 days', async () => {
  const { server, phone } = await startWithLinkedPhone();
  await phone.say('uber 20');

  server.clock.advance(90 * DAY_MS + 1);
  await server.runDueJobs();

  expect(server.ctx.db.select().from(whatsAppOutbox).all()).toEqual([]);
});
