import { DAY_MS, MINUTE_MS } from '@foiquanto/domain/time';
import { and, gt, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { findSubscription, RENEWAL_MARGIN_MS, saveSubscription } from './subscriptions.ts';
import { subscriptions, type SubscriptionRow } from './tables.ts';

/** Both stores keep retrying a failed charge for up to this long. */
const RECOVERY_MS = 60 * DAY_MS;

/** Each is asked about daily, which finds refunds, and on every run around its renewal. */
function dueForCheck(ctx: Context): SubscriptionRow[] {
  const now = ctx.clock.now();
  const { paidUntil, checkedAt } = subscriptions;
  const mayBeAlive = gt(paidUntil, new Date(now.getTime() - RECOVERY_MS));
  const isStale = lte(checkedAt, new Date(now.getTime() - DAY_MS));
  const isRenewing = and(
    lte(paidUntil, now),
    sql`${checkedAt} < ${paidUntil} + ${RENEWAL_MARGIN_MS}`,
  );
  return ctx.db
    .select()
    .from(subscriptions)
    .where(and(mayBeAlive, or(isStale, isRenewing)))
    .all();
}

async function check(ctx: Context, row: SubscriptionRow): Promise<void> {
  const store = ctx.stores?.[row.store];
  if (!store) return;
  const ended = { productId: row.storeProductId, paidUntil: null, renews: false, replaces: null };
  const state = (await store.lookUp(row.externalId)) ?? ended;
  // It may have been replaced, or its user erased, while the store was answering.
  const held = findSubscription(ctx, row);
  if (held) saveSubscription(ctx, held.userId, held, state);
}

async function followSubscriptions(ctx: Context, signal: AbortSignal): Promise<void> {
  for (const row of dueForCheck(ctx)) {
    if (signal.aborted) return;
    await check(ctx, row).catch((err: unknown) => {
      ctx.log.error({ err, store: row.store }, 'subscription not checked');
    });
  }
}

export const billingJobs: Job[] = [
  { name: 'follow-subscriptions', everyMs: 15 * MINUTE_MS, run: followSubscriptions },
];
