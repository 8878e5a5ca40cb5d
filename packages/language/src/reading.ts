import type { AccountKind } from '@foiquanto/domain/accounts';
import type { Day, Period } from '@foiquanto/domain/calendar';
import type { CategoryKey } from '@foiquanto/domain/categories';
import type { TransactionType } from '@foiquanto/domain/transactions';

export interface Named {
  id: string;
  name: string;
}

export interface SendersAccount extends Named {
  kind?: AccountKind;
}

/** What the reader knows of the sender. */
export interface Sender {
  /** The day the message was sent, on the sender's calendar. */
  today: Day;
  accounts?: readonly SendersAccount[];
  ownCategories?: readonly Named[];
}

/** `slip` is a boleto or carnê; `voucher` a meal or food card. */
export type PaymentMethod = 'credit' | 'debit' | 'pix' | 'cash' | 'slip' | 'voucher';

export type TransferKind = 'cardBill' | 'toSavings' | 'fromSavings' | 'toCash' | 'betweenAccounts';

export interface Transfer {
  kind: TransferKind;
  /** The sender's accounts that fit the named destination. The source is `Entry.accountIds`. */
  toAccountIds: string[];
}

/** What to ask before saving. */
export type Doubt =
  | { about: 'amount'; optionsCents: number[] }
  | { about: 'direction' }
  | { about: 'date' }
  | { about: 'whetherPaid' };

/** One movement of money that a message reports. */
export interface Entry {
  type: TransactionType;
  /** The total, also for instalments. Null when the message gives none. */
  amountCents: number | null;
  /** Empty when the message does not say what it was for. */
  description: string;
  categoryKey: CategoryKey;
  /** One of the sender's own categories, when the message names it. */
  ownCategoryId: string | null;
  date: Day;
  installments: number;
  method: PaymentMethod | null;
  /** The sender's accounts that fit the name given: an account and a card may share one. */
  accountIds: string[];
  transfer: Transfer | null;
  /** Whether money moved, which way, how much and when. Under 0.6 exactly when there is a doubt. */
  confidence: number;
  doubt: Doubt | null;
}

export type Tense = 'past' | 'future';

/** Everything that a text names, whatever it asks for. */
export interface Mentions {
  /** Every word and number, in lower case without accents, with abbreviations spelled out. */
  words: string[];
  amountsCents: number[];
  date: Day | null;
  /** A day, or a stretch such as "essa semana" or "em dezembro". */
  period: Period | null;
  time: { hour: number; minute: number } | null;
  installments: number | null;
  method: PaymentMethod | null;
  accountIds: string[];
  /** The category that its words point to: "uber" gives transport. */
  categoryKey: CategoryKey | null;
  /** Whether it is the category's own name that was written, as in "transporte". */
  namesCategory: boolean;
  ownCategoryId: string | null;
  /** The merchant or thing it is about, folded: what a learned category is stored under. */
  keyword: string | null;
  /** The text as typed, less its dates and times. */
  undated: string;
}
