import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { privacyNotice } from './notice.ts';

export function privacyNoticeRoutes(ctx: Context): Hono {
  return new Hono().get('/privacy', (c) => c.json(privacyNotice(ctx.config.controller)));
}
