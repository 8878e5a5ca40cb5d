import { userChangesSchema } from '@foiquanto/contracts/users';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { presentUser } from './present.ts';
import { updateUser } from './users.ts';

export function userRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/me', (c) => c.json(presentUser(ctx, c.var.user)))
    .patch('/me', async (c) => {
      const changes = await readBody(c.req, userChangesSchema);
      return c.json(presentUser(ctx, updateUser(ctx, c.var.user.id, changes)));
    });
}
