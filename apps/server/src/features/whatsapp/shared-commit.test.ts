import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { users } from '../users/tables.ts';
import { createUser } from '../users/users.ts';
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
