import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRefresh } from './refresh.ts';

function showBalance() {
  const server = { balance: 100 };
  const client = new QueryClient();
  const queryFn = vi.fn(async () => server.balance);
  const screen = new QueryObserver(client, { queryKey: ['balance'], queryFn });
  onTestFinished(screen.subscribe(() => {}));
  return { server, screen, queryFn, refresh: createRefresh(client) };
}

test('a change made while a request is under way is not missed', async () => {
  const { server, screen, refresh } = showBalance();

  server.balance = 50;
  await refresh();

  expect(screen.getCurrentResult().data).toBe(50);
});

test('a burst of changes costs two requests', async () => {
  const { queryFn, refresh } = showBalance();
  await refresh();
  queryFn.mockClear();

  await Promise.all(Array.from({ length: 300 }, () => refresh()));

  expect(queryFn).toHaveBeenCalledTimes(2);
});
