import { randomUUID } from 'node:crypto';
import { blankDraft } from '@foiquanto/domain/drafts';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApi } from '../../services/api.ts';
import { createQueue } from './queue.ts';
import { startReplay } from './replay.ts';

const PATIENCE = { timeout: 10_000 };

function memoryStorage() {
  const items = new Map();
  return {
    getItem: vi.fn(async (key) => items.get(key) ?? null),
    setItem: vi.fn(async (key, text) => void items.set(key, text)),
    removeItem: async (key) => void items.delete(key),
  };
}

async function loseReply(url, request) {
  await fetch(url, request);
  throw new Error('connection lost');
}

async function startPhone() {
  const server = await startTestServer();
  const user = server.addUser();
  const storage = memoryStorage();
  const queue = createQueue(storage, user.id);
  const network = vi.fn(fetch);
  const api = createApi({ url: server.url, token: user.token, fetch: network });
  const tell = vi.fn();

  async function enter(description, fields = {}) {
    const draft = {
      ...blankDraft('2027-01-14'),
      amountCents: 500,
      accountId: user.accountId,
      description,
      ...fields,
    };
    const entry = { id: randomUUID(), draft, intent: 'create' };
    await queue.put(entry);
    return entry;
  }

  function goOnline(from = queue) {
    const replay = startReplay({ queue: from, api, tell, refresh: async () => {} });
    onTestFinished(replay.stop);
    return replay;
  }

  async function sendAll(from = queue) {
    await from.load();
    const replay = goOnline(from);
    await vi.waitFor(() => {
      replay.wake();
      expect(from.store.getState().entries.filter((entry) => !entry.refusal)).toEqual([]);
    }, PATIENCE);
    replay.stop();
    return (await user.get('/transactions')).items.map((row) => row.description).reverse();
  }

  return { user, storage, queue, network, tell, enter, goOnline, sendAll };
}

test('entries outlive the app and arrive in order', async () => {
  const { user, storage, enter, sendAll } = await startPhone();
  await Promise.all([enter('Café'), enter('Pão'), enter('Leite')]);

  expect(await sendAll(createQueue(storage, user.id))).toEqual(['Café', 'Pão', 'Leite']);
});

test("another user on the phone sees nothing of the first one's queue", async () => {
  const { storage, enter } = await startPhone();
  await enter('Café');
  const other = createQueue(storage, randomUUID());

  await other.load();

  expect(other.store.getState().entries).toEqual([]);
});

test('a reply lost after the server saved gives one transaction, not two', async () => {
  const { network, enter, sendAll } = await startPhone();
  await enter('Café');
  network.mockImplementationOnce(loseReply);

  expect(await sendAll()).toEqual(['Café']);
  expect(network).toHaveBeenCalledTimes(2);
});

test.each([
  ['amend', ['Chá']],
  ['withdraw', []],
])('to %s an entry that is on its way takes effect on the server', async (intent, expected) => {
  const { queue, network, enter, sendAll } = await startPhone();
  const { id, draft } = await enter('Café');
  network.mockImplementationOnce(async (url, request) => {
    await queue.put({ id, draft: { ...draft, description: 'Chá' }, intent });
    return fetch(url, request);
  });

  expect(await sendAll()).toEqual(expected);
});

test('an entry withdrawn before it was ever sent goes quietly', async () => {
  const { queue, tell, enter, sendAll } = await startPhone();
  await queue.put({ ...(await enter('Café')), intent: 'withdraw' });

  expect(await sendAll()).toEqual([]);
  expect(tell).not.toHaveBeenCalled();
});

test.each([401, 408, 429, 500, 503])(
  'a %i keeps the entry, ahead of later ones',
  async (status) => {
    const { network, enter, sendAll } = await startPhone();
    await enter('Café');
    await enter('Pão');
    network.mockResolvedValueOnce(new Response('', { status }));

    expect(await sendAll()).toEqual(['Café', 'Pão']);
  },
);

test("a Wi-Fi sign-in page is not taken for the server's confirmation", async () => {
  const { network, enter, sendAll } = await startPhone();
  await enter('Café');
  network.mockResolvedValueOnce(new Response('<html>Entre na rede</html>'));

  expect(await sendAll()).toEqual(['Café']);
});

test('a refused entry is kept with its reason and holds up no other', async () => {
  const { queue, tell, enter, sendAll } = await startPhone();
  const entry = await enter('Café', { accountId: randomUUID() });
  await enter('Pão');

  expect(await sendAll()).toEqual(['Pão']);
  expect(queue.store.getState().entries).toEqual([{ ...entry, refusal: 'Conta não encontrada.' }]);
  expect(tell).toHaveBeenCalledExactlyOnceWith('Transação não salva. Conta não encontrada.');
});

test('the wait between tries doubles up to a minute', async () => {
  const { network, enter, goOnline } = await startPhone();
  await enter('Café');
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  const seconds = [];
  network.mockImplementation(async () => {
    seconds.push(Date.now() / 1000);
    throw new Error('no network');
  });

  goOnline();
  await vi.advanceTimersByTimeAsync(200_000);

  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('an entry that the phone cannot store fails, and is not shown as kept', async () => {
  const { storage, queue, enter } = await startPhone();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(enter('Café')).rejects.toThrow('disk full');

  expect(queue.store.getState().entries).toEqual([]);
});

test('a queue that cannot be read is not written over', async () => {
  const { user, storage, enter, sendAll } = await startPhone();
  const entry = await enter('Café');
  const reopened = createQueue(storage, user.id);
  storage.getItem.mockRejectedValueOnce(new Error('keychain locked'));

  await expect(reopened.put({ ...entry, id: randomUUID() })).rejects.toThrow('keychain locked');

  expect(await sendAll(reopened)).toEqual(['Café']);
});
