import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { Store, StoreSubscription } from '../features/billing/stores.ts';
import { withinTime } from './time-limit.ts';

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  signingKey: string;
  rootCertificate: Buffer;
}

// App Review and TestFlight buy in the sandbox. Apple's other environments skip the signature check.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const TIMEOUT_MS = 10_000;

async function readState(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const endByStatus = new Map<typeof status, number | undefined>([
    [Status.ACTIVE, transaction.expiresDate],
    [Status.BILLING_GRACE_PERIOD, renewal.gracePeriodExpiresDate],
  ]);
  const end = transaction.revocationDate ? undefined : endByStatus.get(status);
  return {
    productId: transaction.productId ?? '',
    buyerId: transaction.appAccountToken?.toLowerCase() ?? null,
    paidUntil: end ? new Date(end) : null,
    renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
    replaces: null,
  };
}

/** A subscription's id is its environment and original transaction, as in "Production:2000000123". */
export function createAppStore(settings: AppStoreSettings): Store {
  const { bundleId, appId, issuerId, keyId, signingKey, rootCertificate } = settings;
  const environments = ENVIRONMENTS.map((name) => ({
    prefix: `${name}:`,
    // Revocation checks are off, since what counts is then fetched from Apple itself.
    verifier: new SignedDataVerifier([rootCertificate], false, name, bundleId, appId),
    api: new AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, name),
  }));

  return {
    async identify(signedTransaction) {
      for (const { prefix, verifier } of environments) {
        const signed = await verifier
          .verifyAndDecodeTransaction(signedTransaction)
          .catch(() => null);
        if (signed?.originalTransactionId) return prefix + signed.originalTransactionId;
      }
      return null;
    },

    async lookUp(externalId) {
      const environment = environments.find(({ prefix }) => externalId.startsWith(prefix));
      if (!environment) return null;
      const { prefix, api, verifier } = environment;
      const id = externalId.slice(prefix.length);
      const { data = [] } = await withinTime(TIMEOUT_MS, api.getAllSubscriptionStatuses(id));
      const latest = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === id);
      return latest ? readState(verifier, latest) : null;
    },
  };
}
