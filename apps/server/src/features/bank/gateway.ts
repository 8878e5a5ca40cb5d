import type { Institution } from '@foiquanto/contracts/bank';
import type { Page } from '@foiquanto/contracts/common';
import type { AccountKind, AccountType } from '@foiquanto/domain/accounts';
import type { Period } from '@foiquanto/domain/calendar';

/** A `refused` consent never held. An `ended` one held, then expired or was revoked. */
export type ConsentStatus = 'awaiting' | 'authorised' | 'refused' | 'ended';

export interface BankAccount {
  /** Unique among all institutions. */
  externalId: string;
  name: string;
  type: AccountType;
  kind: AccountKind;
}

/** The last two move money between the user's own accounts. */
export const LINE_KINDS = ['ordinary', 'cardBill', 'investment'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface BankTransaction {
  /** Unique within its account. The bank may change it until the transaction settles. */
  externalId: string;
  /** Negative when money leaves the account, as a card purchase does. */
  amountCents: number;
  /** An ISO instant. For an instalment, when that instalment is charged. */
  occurredAt: string;
  description: string;
  kind: LineKind;
  pending: boolean;
  installment: { number: number; count: number } | null;
}

export interface ConsentedAccount {
  consentId: string;
  externalId: string;
}

/** A licensed Open Finance aggregator. A call that fails or times out rejects. */
export interface BankGateway {
  listInstitutions(): Promise<Institution[]>;
  /** The page at `url` asks for the user's consent, then opens `returnUrl`. */
  startConsent(institutionId: string, returnUrl: string): Promise<{ id: string; url: string }>;
  getConsent(consentId: string): Promise<ConsentStatus>;
  revokeConsent(consentId: string): Promise<void>;
  listAccounts(consentId: string): Promise<BankAccount[]>;
  /** In centavos. A card's debt is negative. */
  getBalance(account: ConsentedAccount): Promise<number>;
  listTransactions(
    account: ConsentedAccount,
    period: Period,
    cursor: string | null,
  ): Promise<Page<BankTransaction>>;
  /** The consent that a notification is about, or null unless the aggregator signed it. */
  verifyWebhook(body: Uint8Array, headers: Headers): string | null;
}
