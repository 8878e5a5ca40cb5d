import { createFakeReader } from '@foiquanto/test/fakes/reader';
import { chatOf, chatsOnOneServer } from '@foiquanto/test/support/chat';
import type { SandboxOptions } from '@foiquanto/test/support/sandbox';
import { startTestServer } from '@foiquanto/test/support/server';
import { connectSocket, nextEvent } from '@foiquanto/test/support/socket';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

async function connect(options?: SandboxOptions) {
  const server = await startTestServer(options);
  const user = server.addUser();
  const socket = await connectSocket(server.url, user.token);
  function send(message: unknown) {
    const reply = nextEvent(socket, 'chat:reply');
    socket.emit('chat:message', message);
    return reply;
  }
  return { server, user, socket, send };
}

test('a message is answered with its record and the conversations left', async () => {
  const { send } = await connect();

  expect(await send({ text: 'paguei 150 de luz' })).toMatchObject({
    handled: true,
    transactions: [{ amountCents: 15000, categoryId: 'utilities', source: 'app' }],
    status: { remainingConversations: 4, inConversation: true },
  });
});

test('a message sent again with its id is saved once', async () => {
  const { send, user } = await connect();

  await send({ id: 'one', text: 'uber 20' });
  await send({ id: 'one', text: 'uber 20' });

  expect((await user.get('/transactions')).items).toHaveLength(1);
});

test.each([null, 'uber 20', { text: '  ' }, { text: 20 }])('%j is turned down', async (message) => {
  const { send } = await connect();

  expect(await send(message)).toMatchObject({ handled: false });
});

test('a fault is reported against its message, counts no conversation and logs no text', async () => {
  const reader = createFakeReader({ 'segredo 20': new Error('cannot read segredo 20') });
  const { send, user, server } = await connect({ services: { reader } });

  expect(await send({ id: 'one', text: 'segredo 20' })).toMatchObject({
    handled: false,
    id: 'one',
  });
  expect(await user.get('/chat/status')).toMatchObject({ remainingConversations: 5 });
  expect(server.logLines.join('')).not.toContain('segredo');
});

test('a correction made on WhatsApp reaches the phone', async () => {
  const { server, user, socket } = await connect();
  const { say } = chatOf(server, user);
  say('uber 20');
  const changed = nextEvent(socket, 'data:changed');

  say('era 25');

  await expect(changed).resolves.toBeUndefined();
});

test("the history pages through the app's thread alone, newest first", async () => {
  const { say, server, user } = startChat({ threadId: 'app' });
  ['café 1', 'café 2', 'café 3'].forEach(say);
  chatOf(server, user).say('uber 20');

  const first = await user.get('/chat/messages?limit=2');
  const second = await user.get(`/chat/messages?limit=2&cursor=${first.nextCursor}`);

  expect(first.items).toMatchObject([{ message: 'café 3' }, { message: 'café 2' }]);
  expect(second).toMatchObject({ items: [{ message: 'café 1' }], nextCursor: null });
});

test('the history shows a record as it is now', async () => {
  const { say, user, records } = startChat({ threadId: 'app' });
  say('uber 20');

  await user.patch(`/transactions/${records()[0].id}`, { amountCents: 2500 });

  expect((await user.get('/chat/messages')).items).toMatchObject([
    { transactions: [{ amountCents: 2500 }] },
  ]);
});
