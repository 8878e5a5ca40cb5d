import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import type { SignedIn } from '../auth/guard.ts';
import { eraseUser } from './erase.ts';
import { exportUser } from './export.ts';

export function privacyRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/me/export', (c) => {
      return c.body(ReadableStream.from(exportUser(ctx, c.var)), 200, {
        'content-type': 'application/json; charset=utf-8',
        'content-disposition': 'attachment; filename="foi-quanto-meus-dados.json"',
      });
    })
    .delete('/me', async (c) => {
      await eraseUser(ctx, c.var.user);
      return c.body(null, 204);
    });
}
