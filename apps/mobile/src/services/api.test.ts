import { createFakeServer, FIXED_TOKEN } from '@foiquanto/test/fakes/app/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createApi, withQuery } from './api.ts';
import type { Fetch } from './network.ts';

const url = 'https://foiquanto.example';
const fetch = createFakeServer([{ email: 'known@example.com' }]);

test('the token from a sign-in opens the other calls', async () => {
  const credentials = { email: 'known@example.com', password: 'any' };
  const { token } = await createApi({ url, fetch }).post(
    '/auth/signin',
    credentials,
    z.object({ token: z.string() }),
  );

  const reply = await createApi({ url, fetch, token }).get('/accounts', z.unknown());

  expect(reply).toEqual({ items: [], nextCursor: null });
});

test('a refused token is reported', async () => {
  const onUnauthorized = vi.fn();
  const api = createApi({ url, fetch, token: 'stale', onUnauthorized });

  await expect(api.get('/accounts', z.unknown())).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledWith('stale');
});

test('a write is reported, and a read is not', async () => {
  const onWrite = vi.fn();
  const api = createApi({ url, fetch, token: FIXED_TOKEN, onWrite });

  await api.get('/accounts', z.unknown());
  await api.post('/accounts', {});

  expect(onWrite).toHaveBeenCalledOnce();
});

test('a server that hangs times out after 15 seconds', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const hang: Fetch = () => new Promise(() => {});
  const onFailure = vi.fn();
  void createApi({ url, fetch: hang }).get('/me', z.unknown()).catch(onFailure);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('an unreachable server asks for a connection', async () => {
  const api = createApi({ url, fetch: () => Promise.reject(new TypeError('Network failed')) });

  await expect(api.get('/me', z.unknown())).rejects.toThrow('Precisa de conexão');
});

test('a download cut short fails, though Android would hand over the half that came', async () => {
  const half = new Uint8Array([1, 2]);
  async function* breakOff() {
    yield half;
    throw new Error('Connection reset');
  }
  const body = ReadableStream.from(breakOff());
  const response = { status: 200, body, arrayBuffer: async () => half.buffer };
  const api = createApi({ url, fetch: async () => response });

  await expect(api.download('/me/export')).rejects.toThrow('Precisa de conexão');
});

test("a proxy's error page keeps its status and is never shown", async () => {
  const api = createApi({
    url,
    fetch: async () => new Response('<h1>Bad Gateway', { status: 502 }),
  });

  await expect(api.post('/accounts', {})).rejects.toMatchObject({
    code: 'unreadable',
    status: 502,
  });
});

test('query values stay text, and missing ones are left out', () => {
  expect(withQuery('/banks', { search: 'a&b=c', cursor: undefined })).toBe(
    '/banks?search=a%26b%3Dc',
  );
});
