import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Store, StoreSubscription } from '../features/billing/stores.ts';

export interface GooglePlaySettings {
  packageName: string;
  accountEmail: string;
  privateKey: string;
}

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;

/** Google's answers for a token that is malformed, unknown or long expired. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});
type Purchase = z.infer<typeof purchaseSchema>;

function stateOf(purchase: Purchase): StoreSubscription {
  const [{ productId, expiryTime = null, autoRenewingPlan }] = purchase.lineItems;
  const isPaid = PAID_STATES.includes(purchase.subscriptionState);
  return {
    productId,
    buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    paidUntil: isPaid ? expiryTime : null,
    renews: autoRenewingPlan?.autoRenewEnabled ?? false,
    // Until the new purchase is paid for, the older one stays in force.
    replaces: isPaid ? (purchase.linkedPurchaseToken ?? null) : null,
  };
}

function isUnknownToken(error: unknown): boolean {
  return error instanceof gaxios.GaxiosError && UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0);
}

export function createGooglePlay({
  packageName,
  accountEmail,
  privateKey,
}: GooglePlaySettings): Store {
  const purchasesUrl = `${API_URL}/applications/${packageName}/purchases`;
  const client = new JWT({
    email: accountEmail,
    key: privateKey,
    scopes: SCOPE,
    transporterOptions: { timeout: TIMEOUT_MS, fetchImplementation: fetch },
  });

  async function fetchPurchase(token: string): Promise<Purchase | null> {
    // Asked first, because a refused service account is a 400 too, and must not end a subscription.
    await client.getAccessToken();
    try {
      const reply = await client.request({
        url: `${purchasesUrl}/subscriptionsv2/tokens/${token}`,
      });
      return purchaseSchema.parse(reply.data);
    } catch (error) {
      if (isUnknownToken(error)) return null;
      throw error;
    }
  }

  return {
    // The token is opaque, and is itself the subscription's id.
    identify: (purchaseToken) => Promise.resolve(purchaseToken),

    async lookUp(purchaseToken) {
      const token = encodeURIComponent(purchaseToken);
      const purchase = await fetchPurchase(token);
      if (!purchase) return null;
      const state = stateOf(purchase);
      // Google refunds a purchase that nobody acknowledges within three days.
      if (state.paidUntil && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        const url = `${purchasesUrl}/subscriptions/${state.productId}/tokens/${token}:acknowledge`;
        await client.request({ url, method: 'POST', data: {} });
      }
      return state;
    },
  };
}
