import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { ApiError } from '../../services/api-error.ts';
import type { Api } from '../../services/api.ts';
import {
  createBillingService,
  type BillingService,
  type PaidPurchase,
  type Storefront,
} from './billing-service.ts';

interface Failure {
  code?: ErrorCode;
}

async function findProduct(productId: string): Promise<ProductOrSubscription | undefined> {
  await initConnection();
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  return products?.[0];
}

/** The store reports how a purchase went to its listeners, not to the caller. */
async function checkOut(sku: string, userId: string): Promise<Purchase | Failure> {
  const offerToken = (await findProduct(sku))?.subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const request = {
    apple: { sku, appAccountToken: userId },
    google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
  };

  return new Promise((resolve) => {
    const listeners = [
      // On a second try iOS gives the same unfinished purchase, which by default is not reported.
      purchaseUpdatedListener(settle, { dedupeTransactionIOS: false }),
      purchaseErrorListener(settle),
    ];
    function settle(result: Purchase | Failure): void {
      for (const listener of listeners) listener.remove();
      resolve(result);
    }
    requestPurchase({ type: 'subs', request }).catch(settle);
  });
}

function explain({ code }: Failure): 'pending' | 'cancelled' {
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  const message =
    code === ErrorCode.AlreadyOwned
      ? 'Você já assina pela loja. Toque em "Restaurar compra".'
      : 'A loja não concluiu a compra. Seu plano não mudou.';
  throw new ApiError({ code: 'store', message });
}

function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function asPaid(purchase: Purchase): PaidPurchase {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    proof: { store, purchaseToken: purchase.purchaseToken ?? '' },
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

const storefront: Storefront = {
  priceOf: async (productId) => (await findProduct(productId))?.displayPrice || null,

  async buy(productId, userId) {
    const result = await checkOut(productId, userId);
    if (!('purchaseState' in result)) return explain(result);
    return isPaid(result) ? asPaid(result) : 'pending';
  },

  async sync() {
    await initConnection();
    await restorePurchases();
  },

  async listPaid() {
    await initConnection();
    return (await getAvailablePurchases()).filter(isPaid).map(asPaid);
  },
};

/** Only the production entry imports this, since Expo Go lacks the stores' native code. */
export function createStoreBilling(api: Api): BillingService {
  return createBillingService(api, storefront);
}
