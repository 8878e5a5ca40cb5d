import { createFakeSocket } from '@foiquanto/test/fakes/app/socket';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deliver } from './deliver.ts';

const MESSAGE = { id: 'one', message: 'uber 20', sentAt: '2027-01-14T15:00:00.000Z' };

function socketThatIs(connected: boolean) {
  return { ...createFakeSocket(), isConnected: () => connected, emit: vi.fn(), connect: vi.fn() };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('after a reconnect the message goes again under the same id', async () => {
  const socket = socketThatIs(true);
  const answer = deliver(socket, MESSAGE);

  socket.replay('connect');
  socket.replay('chat:reply', { handled: true, id: 'another' });
  socket.replay('chat:reply', { handled: true, id: 'one' });

  expect(await answer).toMatchObject({ id: 'one' });
  expect(socket.emit.mock.calls.map(([, sent]) => sent.id)).toEqual(['one', 'one']);
});

test('a message that timed out is not sent when the connection returns', async () => {
  const socket = socketThatIs(false);
  const answer = deliver(socket, MESSAGE);

  vi.runAllTimers();
  await expect(answer).rejects.toThrow();
  socket.replay('connect');

  expect(socket.emit).not.toHaveBeenCalled();
});

test('an open socket that gives no reply is opened anew for the retry', async () => {
  const socket = socketThatIs(true);
  const answer = deliver(socket, MESSAGE);

  vi.runAllTimers();

  await expect(answer).rejects.toThrow();
  expect(socket.connect).toHaveBeenCalledOnce();
});

test('a fault at the server fails the message', async () => {
  const socket = socketThatIs(true);
  const answer = deliver(socket, MESSAGE);

  socket.replay('chat:reply', { handled: false, id: 'one', text: 'Algo deu errado.' });

  await expect(answer).rejects.toThrow('Algo deu errado.');
});
