import {
  planStatusSchema,
  PREMIUM_PRODUCT_ID,
  type PlanStatus,
  type PurchaseProof,
  type StoreName,
} from '@foiquanto/contracts/billing';
import { userSchema } from '@foiquanto/contracts/users';
import type { Api } from '../../services/api.ts';

export interface PlanOverview extends PlanStatus {
  /** As the store writes it. Null when there is nothing to buy, or no store to buy it from. */
  monthlyPrice: string | null;
}

export interface CancelInfo {
  storeName: string;
  url: string;
}

export interface BillingService {
  getPlan: () => Promise<PlanOverview>;
  startTrial: () => Promise<PlanStatus>;
  purchase: (productId: string) => Promise<'subscribed' | 'pending' | 'cancelled'>;
  /** Says whether it found a subscription in force. Done quietly, it never asks for a password. */
  restore: (options?: { quietly: boolean }) => Promise<boolean>;
  cancelInfo: () => Promise<CancelInfo | null>;
}

export interface PaidPurchase {
  proof: PurchaseProof;
  /** Tells the store that what was paid for has been delivered. */
  finish: () => Promise<unknown>;
}

/** The phone's side of an app store. */
export interface Storefront {
  priceOf: (productId: string) => Promise<string | null>;
  buy: (productId: string, userId: string) => Promise<PaidPurchase | 'pending' | 'cancelled'>;
  /** Fetches the store account's purchases afresh, which may ask the user to sign in to it. */
  sync: () => Promise<unknown>;
  listPaid: () => Promise<PaidPurchase[]>;
}

const CANCEL_INFO: Record<StoreName, CancelInfo> = {
  apple: { storeName: 'App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google: { storeName: 'Play Store', url: 'https://play.google.com/store/account/subscriptions' },
};

export function createBillingService(api: Api, storefront: Storefront): BillingService {
  const fetchStatus = (): Promise<PlanStatus> => api.get('/billing', planStatusSchema);

  /** A purchase stays unfinished until the server has it, so that one which fails here is not lost. */
  async function redeem({ proof, finish }: PaidPurchase): Promise<boolean> {
    const { plan } = await api.post('/billing/purchases', proof, planStatusSchema);
    await finish();
    return plan === 'premium';
  }

  return {
    async getPlan() {
      const status = await fetchStatus();
      if (status.plan === 'premium') return { ...status, monthlyPrice: null };
      const monthlyPrice = await storefront.priceOf(PREMIUM_PRODUCT_ID).catch(() => null);
      return { ...status, monthlyPrice };
    },

    startTrial: () => api.post('/billing/trial', undefined, planStatusSchema),

    async purchase(productId) {
      // Asking the server first also keeps anyone from paying while it cannot be reached.
      const user = await api.get('/me', userSchema);
      const outcome = await storefront.buy(productId, user.id);
      if (typeof outcome === 'string') return outcome;
      return (await redeem(outcome)) ? 'subscribed' : 'pending';
    },

    async restore(options) {
      if (!options?.quietly) await storefront.sync();
      const inForce = await Promise.all((await storefront.listPaid()).map(redeem));
      return inForce.includes(true);
    },

    async cancelInfo() {
      const { subscription } = await fetchStatus();
      return subscription && CANCEL_INFO[subscription.store];
    },
  };
}
