import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurns } from './turns.ts';

test('work waits for earlier work with its key, and for no other', async () => {
  const inTurn = createTurns();
  const finished: string[] = [];

  await Promise.all([
    inTurn('a', () => setImmediate().then(() => finished.push('slow a'))),
    inTurn('a', async () => finished.push('quick a')),
    inTurn('b', async () => finished.push('quick b')),
  ]);

  expect(finished).toEqual(['quick b', 'slow a', 'quick a']);
});

test('a failure does not stop the work behind it', async () => {
  const inTurn = createTurns();

  const results = await Promise.allSettled([
    inTurn('a', () => Promise.reject(new Error('failed'))),
    inTurn('a', async () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
