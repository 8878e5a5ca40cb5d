import type { Context } from '@foiquanto/server/context';
import { requireSession, type SignedIn } from '@foiquanto/server/features/auth/guard';
import { endTrial, planStatus } from '@foiquanto/server/features/billing/plan';
import { answerErrors } from '@foiquanto/server/http/errors';
import type { FakeStores } from '@foiquanto/test/fakes/stores';
import { addMonths } from 'date-fns/addMonths';
import { Hono } from 'hono';

/** What the app's billing stand-in needs from the server. */
export function devRoutes(ctx: Context, stores: FakeStores): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .onError(answerErrors(ctx))
    .use(requireSession(ctx))
    .post('/trial-expiry', (c) => c.json(planStatus(ctx, endTrial(ctx, c.var.user))))
    .post('/store-sales', (c) => {
      const paidUntil = addMonths(ctx.clock.now(), 1).toISOString();
      return c.json(stores.sell(c.var.user.id, paidUntil));
    });
}
