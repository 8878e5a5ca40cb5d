import { addFurnishedUser } from '@foiquanto/test/support/furnished-user';
import { startSandbox } from '@foiquanto/test/support/sandbox';
import { OTHER_PHONE, PHONE } from '@foiquanto/test/support/whatsapp';
import { beforeAll, expect, test } from 'vitest';
import { findSession } from '../auth/sessions.ts';
import { exportUser } from './export.ts';

let server, user, neighbour;

beforeAll(async () => {
  server = await startSandbox();
  user = await addFurnishedUser(server, PHONE);
  neighbour = await addFurnishedUser(server, OTHER_PHONE);
  return () => server.stop();
});

test('the export holds records, chats, consents and sign-ins', async () => {
  expect(await user.get('/me/export')).toMatchObject({
    user: { email: user.email },
    transactions: [{ description: 'Almoço' }, { amountCents: 15000 }],
    exchanges: [{ text: 'paguei 150 de luz' }],
    consents: [{ purpose: 'openFinance' }],
    accessRecords: [{ address: '127.0.0.1', createdAt: '2027-01-14T15:00:00.000Z' }],
  });
});

test('the export holds each receipt’s photo', async () => {
  const key = user.records.receipts;
  const photo = await user.get(`/receipts/${key}/photo`);

  expect((await user.get('/me/export')).receiptPhotos).toEqual([
    { key, jpegBase64: photo.toString('base64') },
  ]);
});

test('the export holds every row of a long history once', async () => {
  const buyer = server.addUser();
  for (let purchase = 0; purchase < 8; purchase++) await buyer.record({ installments: 72 });

  const { transactions } = await buyer.get('/me/export');

  expect(transactions).toHaveLength(8 * 72);
});

test('the export holds no credential and nothing of another user', async () => {
  const text = JSON.stringify(await user.get('/me/export'));

  expect(text).not.toMatch(/Hash"|argon2/);
  expect(text).not.toContain(neighbour.id);
});

test('an export that is under way stops when its session ends', async () => {
  const leaver = server.addUser();
  const pieces = exportUser(server.ctx, findSession(server.ctx, leaver.token));
  await pieces.next();

  await leaver.post('/auth/signout');

  expect(await pieces.next()).toMatchObject({ done: true });
});
