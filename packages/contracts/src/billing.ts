import { PLANS } from '@foiquanto/domain/plans';
import { z } from 'zod';
import { instantSchema } from './common.ts';

/** The subscription's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'foiquanto.premium.monthly';

export const STORES = ['apple', 'google'] as const;
export type StoreName = (typeof STORES)[number];

/** A cancelled subscription will not renew, but holds until its date. */
export const SUBSCRIPTION_STATUSES = ['active', 'cancelled', 'expired'] as const;

export const subscriptionSchema = z.object({
  store: z.enum(STORES),
  storeProductId: z.string(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  renewsAt: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const planStatusSchema = z.object({
  plan: z.enum(PLANS),
  /** Null until the trial, which is given once, has been started. */
  trialEndsAt: instantSchema.nullable(),
  trialDaysLeft: z.int(),
  subscription: subscriptionSchema.nullable(),
});
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const purchaseProofSchema = z.object({
  store: z.enum(STORES, 'Loja desconhecida.'),
  /** Apple's signed transaction, or Google's purchase token. */
  purchaseToken: z
    .string('Falta o comprovante da compra.')
    .min(1, 'Falta o comprovante da compra.'),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
