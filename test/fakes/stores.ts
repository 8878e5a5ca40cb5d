import { randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_ID, type PurchaseProof } from '@foiquanto/contracts/billing';
import type { Store, Stores, StoreSubscription } from '@foiquanto/server/features/billing/stores';

export interface FakeStores extends Stores {
  /** Takes a payment, and gives what the phone would get from the store. */
  sell(buyerId: string | null, paidUntil: string): PurchaseProof;
  /** What happens at the store later: a renewal, a cancellation, a refund. */
  change(proof: PurchaseProof, changes: Partial<StoreSubscription>): void;
  setReachable(reachable: boolean): void;
}

export function createFakeStores(): FakeStores {
  const sold = new Map<string, StoreSubscription>();
  let isReachable = true;

  const store: Store = {
    identify: (purchaseToken) => Promise.resolve(purchaseToken),
    lookUp(externalId) {
      if (!isReachable) return Promise.reject(new Error('The store is down.'));
      return Promise.resolve(sold.get(externalId) ?? null);
    },
  };

  return {
    apple: store,
    google: store,
    sell(buyerId, paidUntil) {
      const purchaseToken = randomUUID();
      sold.set(purchaseToken, {
        productId: PREMIUM_PRODUCT_ID,
        buyerId,
        paidUntil: new Date(paidUntil),
        renews: true,
        replaces: null,
      });
      return { store: 'google', purchaseToken };
    },
    change({ purchaseToken }, changes) {
      const before = sold.get(purchaseToken);
      if (before) sold.set(purchaseToken, { ...before, ...changes });
    },
    setReachable(reachable) {
      isReachable = reachable;
    },
  };
}
