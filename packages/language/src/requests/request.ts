import type { Day, Period } from '@foiquanto/domain/calendar';
import type { Side } from '@foiquanto/domain/accounts';
import type { CategoryType } from '@foiquanto/domain/categories';
import type { Entry, Mentions } from '../reading.ts';

/** What a few words say about a record: "45 ontem no crédito". */
export interface Details extends Pick<
  Mentions,
  'date' | 'time' | 'installments' | 'method' | 'accountIds'
> {
  /** Null unless exactly one amount is given. */
  amountCents: number | null;
  /** The same words as `date`, read for an appointment: "sexta" is the coming one. */
  comingDate: Day | null;
  /** Which end of a transfer the named account is, when the words tell. */
  end: 'from' | 'to' | null;
  type: CategoryType | null;
  /** A category called by its own name. */
  categoryId: string | null;
  /** The thing or merchant that is spoken of, folded. */
  topic: string | null;
}

/** `unsorted` is in the fallback category, and `unnamed` has no description either. */
export type RecordTrait = 'income' | 'inInstallments' | 'unsorted' | 'unnamed';

/** Which record is meant: "o uber", "o de 40", "o segundo". With nothing set, the latest. */
export interface Subject {
  /** Folded words of its description. */
  words: string[];
  amountCents: number | null;
  date: Day | null;
  /** Among the records of one message: 0 is the first, -1 the last. */
  position: number | null;
  /** Some words are a correction only of such a record: "caiu no nubank", "com gasolina". */
  trait?: RecordTrait;
}

interface AboutRecord {
  subject: Subject;
  /** With no record to fit, the same words are a message of their own: "o uber foi 32". */
  canStandAlone: boolean;
}

export interface Correction extends AboutRecord {
  kind: 'correction';
  details: Details;
  /** "Era 45", "soma mais 6", "tira 5", "cada parcela é 150". */
  amountIs: 'total' | 'added' | 'taken' | 'perInstallment';
  description: string | null;
}

/** It says that a record is wrong, but not what would be right. */
export interface Complaint extends AboutRecord {
  kind: 'unclear';
  /** What a bare number in answer would be, if not the amount: "data". */
  field?: string;
}

export type Amendment = Correction | Complaint | (AboutRecord & { kind: 'undo' });

/** A message read as the answer to a follow-up question. */
export interface Answer {
  agrees: boolean;
  /** What it would answer to "você pagou ou recebeu?". */
  direction: CategoryType | null;
  /** It says that the money has not moved: "vou pagar 150". */
  isUnpaid: boolean;
  /** "150 e 80" is R$ 150,80, or the prices of two things. */
  mayBeTwoAmounts: boolean;
  /** Telling words that come before the amount: "quero juntar" 3000. */
  preamble: string[];
  /** What it says the money was for. A comment such as "como sempre" is none. */
  purpose: string | null;
  /** The money that it reports when read by itself. */
  entries: Entry[];
  details: Details;
  subject: Subject;
}

/** What a question about the user's money covers. */
export interface Scope {
  period: Period | null;
  categoryId: string | null;
  /** A merchant or thing that is no category's name, folded: "uber". */
  topic: string | null;
  accountIds: string[];
  onCards: boolean;
  side: Side;
}

export interface AppointmentRequest {
  kind: 'appointment';
  title: string;
  date: Day | null;
  time: Mentions['time'];
  /** "Daqui a 2 horas", which takes the place of a day and a time. */
  inMinutes?: number;
  /** It was asked for "todo dia 5" or "toda segunda". */
  repeats?: boolean;
}

/** Subjects that get a fixed reply. */
export type Remark =
  'help' | 'greeting' | 'thanks' | 'advice' | 'goals' | 'forecast' | 'reports' | 'plan';

/** Something asked of the assistant, other than recording money or amending a record. */
export type Request =
  | { kind: 'total'; type: CategoryType; scope: Scope }
  | { kind: 'latest'; type: CategoryType | null; count: number | null; scope: Scope }
  | { kind: 'overview' | 'balance'; scope: Scope }
  | { kind: 'budgetLeft'; categoryId: string | null }
  | { kind: 'setBudget'; categoryId: string | null; limitCents: number }
  | { kind: 'agenda'; period: Period | null }
  | AppointmentRequest
  | { kind: 'remark'; about: Remark };
