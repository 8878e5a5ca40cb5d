import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import type { SignedIn } from '../auth/guard.ts';
import { summaryOf } from './summary.ts';

export function summaryRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>().get('/summary', (c) => c.json(summaryOf(ctx, c.var.user)));
}
