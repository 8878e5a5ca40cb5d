import { purchaseProofSchema } from '@foiquanto/contracts/billing';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readBody } from '../../http/request.ts';
import { createRateLimit } from '../../rate-limit.ts';
import type { SignedIn } from '../auth/guard.ts';
import { getUser } from '../users/users.ts';
import { endTrial, planStatus, startTrial } from './plan.ts';
import { redeemPurchase } from './subscriptions.ts';

export function billingRoutes(ctx: Context): Hono<SignedIn> {
  // Each check spends some of the daily quota that a store gives the whole app.
  const purchaseChecks = createRateLimit({ attempts: 20, minutes: 60 });

  return new Hono<SignedIn>()
    .get('/billing', (c) => c.json(planStatus(ctx, c.var.user)))
    .post('/billing/trial', (c) => c.json(planStatus(ctx, startTrial(ctx, c.var.user))))
    .delete('/billing/trial', (c) => {
      endTrial(ctx, c.var.user);
      return c.body(null, 204);
    })
    .post('/billing/purchases', async (c) => {
      const proof = await readBody(c.req, purchaseProofSchema);
      await purchaseChecks.count(c.var.user.id);
      await redeemPurchase(ctx, c.var.user, proof);
      return c.json(planStatus(ctx, getUser(ctx, c.var.user.id)));
    });
}
