import type { PlanStatus, Subscription } from '@foiquanto/contracts/billing';
import { TRIAL_DAYS } from '@foiquanto/domain/plans';
import { DAY_MS } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf, updateUser } from '../users/users.ts';
import { currentSubscription } from './subscriptions.ts';
import type { SubscriptionRow } from './tables.ts';

function presentSubscription(row: SubscriptionRow, isInForce: boolean): Subscription {
  const whileInForce = row.renews ? 'active' : 'cancelled';
  return {
    store: row.store,
    storeProductId: row.storeProductId,
    status: isInForce ? whileInForce : 'expired',
    renewsAt: row.paidUntil.toISOString(),
  };
}

export function planStatus(ctx: Context, user: UserRow): PlanStatus {
  const plan = planOf(ctx, user);
  const trialMsLeft = (user.trialEndsAt?.getTime() ?? 0) - ctx.clock.now().getTime();
  const subscription = currentSubscription(ctx, user.id);
  return {
    plan,
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
    trialDaysLeft: plan === 'trial' ? Math.ceil(trialMsLeft / DAY_MS) : 0,
    subscription: subscription ? presentSubscription(subscription, plan === 'premium') : null,
  };
}

export function startTrial(ctx: Context, user: UserRow): UserRow {
  if (planOf(ctx, user) !== 'free') throw new Refusal('conflict', 'Você já está no Premium.');
  if (user.trialEndsAt) throw new Refusal('conflict', 'Você já usou seu teste grátis.');
  const trialEndsAt = new Date(ctx.clock.now().getTime() + TRIAL_DAYS * DAY_MS);
  return updateUser(ctx, user.id, { trialEndsAt });
}

export function endTrial(ctx: Context, user: UserRow): UserRow {
  if (planOf(ctx, user) !== 'trial') {
    throw new Refusal('conflict', 'Você não está no teste grátis.');
  }
  return updateUser(ctx, user.id, { trialEndsAt: ctx.clock.now() });
}
