import { purchaseProofSchema } from '@foiquanto/contracts/billing';
import {
  createBillingService,
  type BillingService,
  type PaidPurchase,
} from '@foiquanto/mobile/features/billing/billing-service';
import type { Api } from '@foiquanto/mobile/services/api';
import { Alert } from 'react-native';

/** Takes the place of the store's payment sheet. */
function askWhatHappens(): Promise<'pay' | 'expireTrial' | 'cancel'> {
  return new Promise((resolve) => {
    Alert.alert('Loja de demonstração', 'Nada é cobrado.', [
      { text: 'Simular fim do teste', onPress: () => resolve('expireTrial') },
      { text: 'Cancelar', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Pagar', onPress: () => resolve('pay') },
    ]);
  });
}

/** Keeps what was bought in memory, and tells the server through its development routes. */
export function createFakeBilling(api: Api): BillingService {
  const bought: PaidPurchase[] = [];

  return createBillingService(api, {
    priceOf: () => Promise.resolve('R$ 19,90'),
    sync: () => Promise.resolve(),
    listPaid: () => Promise.resolve(bought),

    async buy() {
      const choice = await askWhatHappens();
      if (choice === 'expireTrial') await api.post('/dev/trial-expiry');
      if (choice !== 'pay') return 'cancelled';

      const proof = await api.post('/dev/store-sales', undefined, purchaseProofSchema);
      const purchase = { proof, finish: () => Promise.resolve() };
      bought.push(purchase);
      return purchase;
    },
  });
}
