import type { Entry } from '@foiquanto/language';
import { blankPhoto } from '@foiquanto/test/fakes/media';
import { chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';
import { scanReceipt } from '../../receipts/scan.ts';
import { getUser } from '../../users/users.ts';

const startChat = chatsOnOneServer();

async function sendPhoto(reading: Partial<Entry>, caption?: string) {
  const chat = startChat({ accounts: HOUSEHOLD });
  const { ctx } = chat.server;
  const { receiptKey, entry } = await scanReceipt(ctx, getUser(ctx, chat.user.id), blankPhoto());
  chat.send({ content: { kind: 'receipt', receiptKey, entry: { ...entry, ...reading }, caption } });
  return { ...chat, receiptKey };
}

test('a total that could not be read is asked for, and the photo stays with the record', async () => {
  const { say, records, receiptKey } = await sendPhoto({ amountCents: null });
  expect(records()).toEqual([]);

  say('87,40');

  expect(records()).toMatchObject([{ amountCents: 8740, source: 'receipt', receiptKey }]);
});

test('a caption sets the day, account and category, but never the total', async () => {
  const { records } = await sendPhoto({ amountCents: 8740 }, 'lazer, ontem no inter, mesa 12');

  expect(records()).toMatchObject([
    { amountCents: 8740, date: '2027-01-13', account: 'Inter', categoryId: 'leisure' },
  ]);
});
