import type { StoreName } from '@foiquanto/contracts/billing';

/** A subscription as its store has it right now. */
export interface StoreSubscription {
  productId: string;
  /** The user id that the app attached to the purchase. */
  buyerId: string | null;
  /** Null while the store grants nothing: unpaid, paused, expired or refunded. */
  paidUntil: Date | null;
  renews: boolean;
  /** The id of an older subscription that this one took the place of. */
  replaces: string | null;
}

/** Both calls give null for what the store does not vouch for, and reject when it cannot be asked. */
export interface Store {
  /** The id of the subscription that a phone's purchase token is for. */
  identify(purchaseToken: string): Promise<string | null>;
  lookUp(externalId: string): Promise<StoreSubscription | null>;
}

export type Stores = Record<StoreName, Store | null>;
