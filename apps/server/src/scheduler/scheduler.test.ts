import { once } from 'node:events';
import { HOUR_MS, MINUTE_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runDueJobs, startScheduler } from './scheduler.ts';
import { forEachUser } from './user-job.ts';

const dailyJob = (run) => forEachUser({ name: 'daily', every: 'day', hour: 0, run });

function fail() {
  throw new Error('broken');
}

test('a job waits out its interval, even across a restart', async () => {
  const server = await startTestServer();
  const job = { name: 'hourly', everyMs: HOUR_MS, run: vi.fn() };

  await runDueJobs(server.ctx, [job]);
  await server.restart();
  await runDueJobs(server.ctx, [job]);
  expect(job.run).toHaveBeenCalledOnce();

  server.clock.advance(HOUR_MS);
  await runDueJobs(server.ctx, [job]);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a job that fails is tried again in the next round', async () => {
  const { ctx } = await startTestServer();
  const job = { name: 'hourly', everyMs: HOUR_MS, run: vi.fn().mockImplementationOnce(fail) };

  for (let round = 0; round < 3; round++) await runDueJobs(ctx, [job]);

  expect(job.run).toHaveBeenCalledTimes(2);
});

test("one user's failure stops nobody else, and only that user is tried again", async () => {
  const { ctx, addUser } = await startTestServer();
  const [first, second] = [addUser().id, addUser().id];
  const run = vi.fn().mockImplementationOnce(fail);

  await runDueJobs(ctx, [dailyJob(run)]);
  await runDueJobs(ctx, [dailyJob(run)]);

  expect(run.mock.calls.map(([, user]) => user.id)).toEqual([first, second, first]);
});

test('a full disk ends the round, and the next one serves everybody', async () => {
  const { ctx, addUser } = await startTestServer();
  const [first, second] = [addUser().id, addUser().id];
  const run = vi.fn().mockImplementationOnce(() => {
    throw Object.assign(new Error(), { code: 'SQLITE_FULL' });
  });

  await runDueJobs(ctx, [dailyJob(run)]);
  await runDueJobs(ctx, [dailyJob(run)]);

  expect(run.mock.calls.map(([, user]) => user.id)).toEqual([first, first, second]);
});

test('two rounds at once serve a user once', async () => {
  const { ctx, addUser } = await startTestServer();
  const run = vi.fn();
  addUser();

  await Promise.all([runDueJobs(ctx, [dailyJob(run)]), runDueJobs(ctx, [dailyJob(run)])]);

  expect(run).toHaveBeenCalledOnce();
});

test('other work gets its turn between two users', async () => {
  const { ctx, addUser } = await startTestServer();
  const order = [];
  addUser();
  addUser();
  const job = dailyJob(() => {
    order.push('user');
    setImmediate(() => order.push('request'));
  });

  await runDueJobs(ctx, [job]);

  expect(order).toEqual(['user', 'request', 'user']);
});

test('a job that hangs neither holds up another nor overlaps itself', async () => {
  const { ctx } = await startTestServer();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const slow = { name: 'slow', everyMs: 0, run: vi.fn((_, signal) => once(signal, 'abort')) };
  const quick = { name: 'quick', everyMs: 0, run: vi.fn() };

  const scheduler = startScheduler(ctx, [slow, quick]);
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  await scheduler.stop();

  expect(slow.run).toHaveBeenCalledOnce();
  expect(quick.run).toHaveBeenCalledTimes(3);
});
