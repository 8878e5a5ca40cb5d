import { PREMIUM_PRODUCT_ID, type PurchaseProof } from '@foiquanto/contracts/billing';
import { HOUR_MS } from '@foiquanto/domain/time';
import { min } from 'date-fns/min';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { findUser, updateUser } from '../users/users.ts';
import type { StoreSubscription } from './stores.ts';
import { subscriptions, type SubscriptionRow } from './tables.ts';

/** Premium holds this long past a renewal's date, while the store is being asked about it. */
export const RENEWAL_MARGIN_MS = HOUR_MS;

type Key = Pick<SubscriptionRow, 'store' | 'externalId'>;

function hasKey({ store, externalId }: Key): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.externalId, externalId));
}

export function findSubscription(ctx: Context, key: Key): SubscriptionRow | undefined {
  return ctx.db.select().from(subscriptions).where(hasKey(key)).get();
}

/** Of the user's subscriptions, the one that lasts longest. */
export function currentSubscription(ctx: Context, userId: string): SubscriptionRow | undefined {
  return ctx.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.paidUntil))
    .get();
}

function refreshPremium(ctx: Context, userId: string): void {
  const current = currentSubscription(ctx, userId);
  const marginMs = current?.renews ? RENEWAL_MARGIN_MS : 0;
  const premiumUntil = current ? new Date(current.paidUntil.getTime() + marginMs) : null;
  updateUser(ctx, userId, { premiumUntil });
  emit(ctx, userId, 'data:changed');
}

function dropSubscription(ctx: Context, key: Key): SubscriptionRow | undefined {
  const dropped = ctx.db.delete(subscriptions).where(hasKey(key)).returning().get();
  if (dropped) refreshPremium(ctx, dropped.userId);
  return dropped;
}

/** Stores what the store says, for this user alone: whoever held it before loses it. */
export function saveSubscription(
  ctx: Context,
  userId: string,
  { store, externalId }: Key,
  state: Omit<StoreSubscription, 'buyerId'>,
): void {
  const now = ctx.clock.now();
  ctx.commit(() => {
    if (state.replaces) dropSubscription(ctx, { store, externalId: state.replaces });
    const before = dropSubscription(ctx, { store, externalId });
    const endedAt = min([before?.paidUntil ?? now, now]);
    const row = {
      store,
      externalId,
      userId,
      storeProductId: state.productId,
      paidUntil: state.paidUntil ?? endedAt,
      renews: state.renews && state.paidUntil !== null,
      checkedAt: now,
    };
    ctx.db.insert(subscriptions).values(row).run();
    refreshPremium(ctx, userId);
  });
}

async function askStore(
  ctx: Context,
  proof: PurchaseProof,
): Promise<{ key: Key; state: StoreSubscription } | null> {
  const store = ctx.stores?.[proof.store];
  if (!store) throw new Refusal('unavailable', 'A assinatura está indisponível no momento.');
  try {
    const externalId = await store.identify(proof.purchaseToken);
    if (externalId === null) return null;
    const state = await store.lookUp(externalId);
    return state && { key: { store: proof.store, externalId }, state };
  } catch (err) {
    ctx.log.error({ err, store: proof.store }, 'purchase not checked');
    throw new Refusal('unavailable', 'A loja não respondeu. Use "Restaurar compra" em instantes.');
  }
}

/** Nothing that the phone says is believed: the token only names what to ask the store about. */
export async function redeemPurchase(
  ctx: Context,
  user: UserRow,
  proof: PurchaseProof,
): Promise<void> {
  const answer = await askStore(ctx, proof);
  if (answer?.state.productId !== PREMIUM_PRODUCT_ID) {
    throw new Refusal('invalid', 'A loja não reconheceu essa compra.');
  }
  const { key, state } = answer;
  // A buyer who deleted their account and opened another can still restore what they pay for.
  const buyer = state.buyerId === null ? undefined : findUser(ctx, state.buyerId);
  const ownerId = buyer?.id ?? findSubscription(ctx, key)?.userId ?? user.id;
  if (ownerId !== user.id) {
    throw new Refusal('conflict', 'Essa assinatura é de outra conta do Foi Quanto.');
  }
  saveSubscription(ctx, user.id, key, state);
}
