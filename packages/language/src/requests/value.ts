import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { correctionOf } from './correction.ts';
import { looseWords, readAsPayment, readDetails } from './details.ts';
import { isFlatNo } from './manner.ts';
import { FIELDS, NOT, RATHER_THAN } from './phrases/amendments.ts';
import { IN_ONE_PAYMENT, POINTERS, SAYS_EXPENSE, SAYS_INCOME } from './phrases/common.ts';
import type { Amendment, Details, Subject } from './request.ts';
import { around, textOf, without, type Word } from './words.ts';

const MAX_PURPOSE_WORDS = 3;

/** What a correction puts forward as right. */
export interface Value {
  words: Word[];
  details: Details;
  /** The words that name a thing or a category, or that mean nothing to the reader. */
  loose: string[];
  /** The "40" of "45 e não 40", which is what the record holds now. */
  deniedCents: number | null;
}

/** In "45 e não 40" or "40 não, 45", the part that is not denied. */
function affirmed(words: Word[]): Word[] {
  const retracted = words.slice(0, -1).findLastIndex(isFlatNo);
  if (retracted >= 0) return words.slice(retracted + 1);
  const denial = around(words, RATHER_THAN);
  return denial && denial.before.length > 0 ? denial.before : without(words, NOT);
}

export function readValue(said: Word[], sender: Sender): Value {
  const words = affirmed(said);
  const rest = without(words, SAYS_EXPENSE, SAYS_INCOME, IN_ONE_PAYMENT, POINTERS, FIELDS);
  const denied = without(said, NOT).filter((word) => !words.includes(word));
  const [deniedCents = null] = findMentions(textOf(denied), sender, 'past').amountsCents;
  return {
    words,
    details: readDetails(words, sender),
    loose: looseWords(rest, sender),
    deniedCents,
  };
}

/** The record may be named after the verb: "foi 32 no uber". */
export function subjectWith(subject: Subject, { loose }: Value): Subject {
  return subject.words.length > 0 ? subject : { ...subject, words: loose };
}

/** "Era farmácia" changes what a record was for, and "era brincadeira" does not. */
export function newPurpose(subject: Subject, value: Value, sender: Sender): Amendment | null {
  const { words, details, loose } = value;
  if (loose.length > MAX_PURPOSE_WORDS) return null;

  const canStandAlone = subject.amountCents !== null;
  if (details.categoryId !== null) return correctionOf({ subject, details, canStandAlone });
  const isKnownThing = findMentions(textOf(words), sender, 'past').categoryKey !== null;
  // With a time it is an appointment of its own: "é barbeiro amanhã às 16h".
  if (!isKnownThing || details.time !== null) return null;
  const [entry] = readAsPayment(words, sender);
  return correctionOf({ subject, details, description: entry?.description || null, canStandAlone });
}

/** "Foi 32 no uber" corrects the ride if there is one, and is otherwise a ride of its own. */
export function newPrice(subject: Subject, value: Value): Amendment {
  return correctionOf({
    subject: subjectWith(subject, value),
    details: { ...value.details, categoryId: null },
    canStandAlone: true,
  });
}
