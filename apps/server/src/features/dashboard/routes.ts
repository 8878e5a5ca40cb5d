import { dashboardQuerySchema } from '@foiquanto/contracts/dashboard';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readQuery } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { dashboardOf } from './dashboard.ts';

export function dashboardRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>().get('/dashboard', (c) => {
    const { side } = readQuery(c.req, dashboardQuerySchema);
    return c.json(dashboardOf(ctx, c.var.user, side));
  });
}
