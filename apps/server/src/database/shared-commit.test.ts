import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test, vi } from 'vitest';
import { users } from '../features/users/tables.ts';
import { createUser } from '../features/users/users.ts';
import { shareCommit } from './shared-commit.ts';

test('work that fails is rolled back, and the work that shared its commit is kept', async () => {
  const { ctx } = await startTestServer();

  const outcomes = await Promise.allSettled([
    shareCommit(ctx, () => createUser(ctx, 'kept@example.com', null)),
    shareCommit(ctx, () => {
      createUser(ctx, 'dropped@example.com', null);
      throw new Error();
    }),
  ]);

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }]);
  expect(ctx.db.select().from(users).all()).toMatchObject([{ email: 'kept@example.com' }]);
});

test('a locked database fails the whole batch at once, with no second wait for each', async () => {
  const { ctx } = await startTestServer();
  const work = vi.fn(() => {
    throw Object.assign(new Error('Locked'), { code: 'SQLITE_BUSY' });
  });

  await expect(shareCommit(ctx, work)).rejects.toThrow('Locked');

  expect(work).toHaveBeenCalledOnce();
});
