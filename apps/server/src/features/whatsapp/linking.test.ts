import type { WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import type { TestUser, UserOptions } from '@foiquanto/test/support/user';
import {
  createPhone,
  OTHER_PHONE,
  PHONE,
  seedLinkedNumber,
} from '@foiquanto/test/support/whatsapp';
import { expect, test } from 'vitest';

async function setUp(options?: UserOptions) {
  const server = await startTestServer();

  async function askCode(user: TestUser, e164 = PHONE, fields = {}) {
    const number = await user.post<WhatsAppNumber>('/whatsapp-numbers', { e164, ...fields });
    const code = server.fakes.whatsapp.sentTo(e164).at(-1)?.text;
    const verify = (body = {}) =>
      user.send('POST', `/whatsapp-numbers/${number.id}/verify`, { code, ...body });
    const mistype = () => verify({ code: code === '000000' ? '000001' : '000000' });
    return { verify, mistype };
  }

  const add = (user: TestUser, e164 = PHONE) => user.send('POST', '/whatsapp-numbers', { e164 });
  return { server, user: server.addUser(options), askCode, add };
}

function refusal(code: string, words: string) {
  return { body: { error: { code, message: expect.stringContaining(words) } } };
}

test('the code sent to a number links it', async () => {
  const { server, user, askCode } = await setUp();

  const { verify } = await askCode(user, PHONE, { acceptsNotices: true });

  expect(server.fakes.whatsapp.sent()).toMatchObject([{ form: 'template', template: 'code' }]);
  expect((await verify()).body).toMatchObject({
    e164: PHONE,
    verified: true,
    acceptsNotices: true,
  });
});

test('a number that awaits its code records nothing', async () => {
  const { server, user, askCode } = await setUp();
  await askCode(user);

  await createPhone(server).say('uber 20');

  expect((await user.get('/transactions')).items).toEqual([]);
});

test('a code expires after 10 minutes', async () => {
  const { server, user, askCode } = await setUp();
  const { verify } = await askCode(user);

  server.clock.advance(10 * MINUTE_MS);

  expect(await verify()).toMatchObject(refusal('invalid', 'venceu'));
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong codes, the right one gives %i', async (mistakes, status) => {
  const { user, askCode } = await setUp();
  const { verify, mistype } = await askCode(user);

  await Promise.all(Array.from({ length: mistakes }, mistype));

  expect((await verify()).status).toBe(status);
});

test('a new code brings five new attempts', async () => {
  const { user, askCode } = await setUp();
  await Promise.all(Array.from({ length: 5 }, (await askCode(user)).mistype));

  const { verify } = await askCode(user);

  expect((await verify()).status).toBe(200);
});

test('a code asked for with a nonce works only with that nonce', async () => {
  const { user, askCode } = await setUp();
  const { verify } = await askCode(user, PHONE, { nonce: 'this-phone' });

  expect((await verify()).status).toBe(400);
  expect((await verify({ nonce: 'another-phone' })).status).toBe(400);
  expect((await verify({ nonce: 'this-phone' })).status).toBe(200);
});

test('a fourth code in a row must wait, even if the number is removed in between', async () => {
  const { server, user, add } = await setUp();
  const [{ body }] = await Promise.all([add(user), add(user), add(user)]);
  await user.delete(`/whatsapp-numbers/${body.id}`);

  expect(await add(user)).toMatchObject(refusal('tooManyRequests', '10 minutos'));
  server.clock.advance(10 * MINUTE_MS);
  expect((await add(user)).status).toBe(201);
});

test('a user gets ten codes a day, whatever the numbers', async () => {
  const { user, add } = await setUp();

  await Promise.all(Array.from({ length: 10 }, (_, digit) => add(user, `+551196666000${digit}`)));

  expect(await add(user)).toMatchObject(refusal('tooManyRequests', '24 horas'));
});

test('a linked number is refused to another user, with or without its ninth digit', async () => {
  const { server, user, add } = await setUp();
  seedLinkedNumber(server.ctx, server.addUser().id, PHONE);

  expect(await add(user, PHONE)).toMatchObject(refusal('conflict', 'outra conta'));
  expect(await add(user, '+553188880001')).toMatchObject(refusal('conflict', 'outra conta'));
});

test('of two users who await a code for one number, the first to verify keeps it', async () => {
  const { server, user, askCode } = await setUp();
  const slow = await askCode(server.addUser());
  const quick = await askCode(user);

  expect((await quick.verify()).status).toBe(200);
  expect((await slow.verify()).status).toBe(409);
});

test('the free plan links one number, even with two codes asked for beforehand', async () => {
  const { user, askCode } = await setUp();
  const first = await askCode(user, PHONE);
  const second = await askCode(user, OTHER_PHONE);

  await first.verify();

  expect(await second.verify()).toMatchObject(refusal('planLimit', '1 número'));
});

test('Premium links four numbers and no fifth', async () => {
  const { user, askCode, add } = await setUp({ plan: 'trial' });

  for (const digit of [1, 2, 3, 4]) await (await askCode(user, `+551196666000${digit}`)).verify();

  expect(await add(user)).toMatchObject(refusal('conflict', 'até 4 números'));
});

test('a number without its country code is refused at its field', async () => {
  const { user, add } = await setUp();

  expect((await add(user, '31988880001')).body).toMatchObject({ error: { field: 'e164' } });
});

test('a number with no WhatsApp is refused, and not kept', async () => {
  const { server, user, add } = await setUp();
  server.fakes.whatsapp.willRefuse(PHONE, [131026]);

  expect(await add(user)).toMatchObject(refusal('invalid', 'tem WhatsApp'));
  expect((await user.get('/whatsapp-numbers')).items).toEqual([]);
});

test('a code gets through a passing fault at Meta', async () => {
  const { server, user, askCode } = await setUp();
  server.fakes.whatsapp.willRefuse(PHONE, [131000]);

  const { verify } = await askCode(user);

  expect((await verify()).status).toBe(200);
});

test('when a new code cannot be sent, the earlier one still works', async () => {
  const { server, user, askCode, add } = await setUp();
  const { verify } = await askCode(user);
  server.fakes.whatsapp.willRefuse(PHONE, [null]);

  expect(await add(user)).toMatchObject(refusal('unavailable', 'Tente de novo'));
  expect((await verify()).status).toBe(200);
});
