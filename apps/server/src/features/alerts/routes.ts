import { alertChangesSchema } from '@foiquanto/contracts/alerts';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { getAlert, listAlerts, markAlert, markAllAlertsRead, removeAlert } from './alerts.ts';

export function alertRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/alerts', (c) => c.json(pageOf(c.req, listAlerts(ctx, c.var.user))))
    .post('/alerts/read', (c) => {
      markAllAlertsRead(ctx, c.var.user);
      return c.body(null, 204);
    })
    .get('/alerts/:id', (c) => c.json(getAlert(ctx, c.var.user, c.req.param('id'))))
    .patch('/alerts/:id', async (c) => {
      const { readAt = ctx.clock.now() } = await readBody(c.req, alertChangesSchema);
      const alert = getAlert(ctx, c.var.user, c.req.param('id'));
      return c.json(markAlert(ctx, alert, readAt === null ? null : new Date(readAt)));
    })
    .delete('/alerts/:id', (c) => {
      removeAlert(ctx, getAlert(ctx, c.var.user, c.req.param('id')));
      return c.body(null, 204);
    });
}
