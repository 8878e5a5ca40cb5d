import { createMemoryStore } from '@foiquanto/test/fakes/app/storage';
import { beforeEach, expect, test } from 'vitest';
import { createOutboxStore } from './outbox-store.ts';

const MESSAGE = { id: 'one', message: 'uber 20', sentAt: '2027-01-14T15:00:00.000Z' };

const answer = async () => ({ id: 'one' });
const hang = () => new Promise(() => {});

let storage;

beforeEach(() => {
  storage = createMemoryStore();
});

async function openOutbox(userId, deliver = hang) {
  const store = createOutboxStore(storage, userId, deliver);
  await store.persist.rehydrate();
  return store.getState();
}

test('a message on its way when the app closed is there afterwards, as not sent', async () => {
  void (await openOutbox('first')).send(MESSAGE);

  expect(await openOutbox('first')).toMatchObject({ unanswered: [MESSAGE], sendingIds: [] });
});

test("another user on the phone sees nothing of the first one's messages", async () => {
  void (await openOutbox('first')).send(MESSAGE);

  expect((await openOutbox('second')).unanswered).toEqual([]);
});

test('an answered message is no longer kept', async () => {
  await (await openOutbox('first', answer)).send(MESSAGE);

  expect((await openOutbox('first')).unanswered).toEqual([]);
});
