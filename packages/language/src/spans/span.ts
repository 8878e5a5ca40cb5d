import type { Day, Period } from '@foiquanto/domain/calendar';
import type { PaymentMethod, Sender, Tense } from '../reading.ts';

export interface Amount {
  cents: number;
  /** Written as only money is: with "R$", "reais" or centavos. */
  marked: boolean;
  /** Another way to read the same characters, as "1,500" has. */
  otherCents?: number;
}

/** What a run of words and numbers stands for. */
export interface Span {
  amount?: Amount;
  /** Null for a day that the calendar lacks. */
  date?: Day | null;
  period?: Period;
  time?: { hour: number; minute: number };
  installments?: number;
  /** How many were bought. */
  count?: number;
  method?: PaymentMethod;
  /** A bank or an account. Empty when the sender has none by that name. */
  accountIds?: string[];
}

export interface Setting extends Sender {
  tense: Tense;
}

export interface Rule {
  pattern: RegExp;
  /** Is given the pattern's groups, with '' for an absent one. Null turns the match down. */
  read: (groups: string[], setting: Setting) => Span | null;
}

/** Patterns see a message as its tokens' keys with a space around each, and match whole tokens. */
export function rule(source: string, read: Rule['read']): Rule {
  return { pattern: new RegExp(` (?:${source})(?= )`, 'g'), read };
}

/** For numbers that only need keeping away from the amount. */
export function ignore(source: string): Rule {
  return rule(source, () => ({}));
}
