import { passwordChangeSchema, type PasswordStatus } from '@foiquanto/contracts/auth';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readBody } from '../../http/request.ts';
import { createRateLimit } from '../../rate-limit.ts';
import type { SignedIn } from './guard.ts';
import { PASSWORD_GUESSES } from './limits.ts';
import { asksForCurrentPassword, changePassword } from './passwords.ts';
import { endSession } from './sessions.ts';

export function sessionRoutes(ctx: Context): Hono<SignedIn> {
  const guesses = createRateLimit(PASSWORD_GUESSES);

  return new Hono<SignedIn>()
    .post('/auth/signout', (c) => {
      endSession(ctx, c.var.session);
      return c.body(null, 204);
    })
    .get('/me/password', (c) =>
      c.json({ asksForCurrent: asksForCurrentPassword(ctx, c.var) } satisfies PasswordStatus),
    )
    .post('/me/password', async (c) => {
      const change = await readBody(c.req, passwordChangeSchema);
      await guesses.count(c.var.user.id);
      await changePassword(ctx, c.var, change);
      return c.body(null, 204);
    });
}
