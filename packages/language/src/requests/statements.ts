import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { correctionOf, saysSomething } from './correction.ts';
import { labelOf, looseWords, readAsPayment, readDetails, readSubject } from './details.ts';
import {
  CORRECTING,
  FIELDS,
  LEAD_INS,
  LINKING,
  NAME_FIELD,
  NOT,
  PLACING,
} from './phrases/amendments.ts';
import {
  IN_ONE_PAYMENT,
  MOVING_VERBS,
  POINTERS,
  SAYS_EXPENSE,
  SAYS_INCOME,
} from './phrases/common.ts';
import type { Amendment, Details, Subject } from './request.ts';
import { around, has, textOf, without, type Word } from './words.ts';

/** What a statement puts forward as right. */
interface Value {
  words: Word[];
  details: Details;
  /** The words that none of the details account for, or that name a category. */
  loose: string[];
}

/** In "não era 40, era 45" and in "era 45 e não 40", the part that is not denied. */
function affirmed(words: Word[], opensDenying: boolean): Word[] {
  const restated = opensDenying ? around(words, LINKING)?.after : undefined;
  if (restated) return restated;
  const denial = around(words, NOT);
  return denial && denial.before.length > 0 ? denial.before : without(words, NOT);
}

function readValue(words: Word[], sender: Sender): Value {
  const rest = without(words, SAYS_EXPENSE, SAYS_INCOME, IN_ONE_PAYMENT, POINTERS, FIELDS);
  return { words, details: readDetails(words, sender), loose: looseWords(rest, sender) };
}

function hasRivalAmounts({ words, details }: Value, sender: Sender): boolean {
  const { amountsCents } = findMentions(textOf(words), sender, 'past');
  return details.amountCents === null && amountsCents.length > 1;
}

function namesRecord({ words, amountCents, position }: Subject): boolean {
  return words.length > 0 || amountCents !== null || position !== null;
}

function withWords(subject: Subject, words: string[]): Subject {
  return subject.words.length > 0 ? subject : { ...subject, words };
}

/** "Era farmácia" renames a record, and "era brincadeira" does not. */
function renaming(subject: Subject, { words, details }: Value, sender: Sender): Amendment | null {
  const canStandAlone = subject.amountCents !== null;
  if (details.categoryId !== null) return correctionOf({ subject, details, canStandAlone });
  const isKnownThing = findMentions(textOf(words), sender, 'past').categoryKey !== null;
  // With a time it is an appointment of its own: "é barbeiro amanhã às 16h".
  if (!isKnownThing || details.time !== null) return null;
  const [entry] = readAsPayment(words, sender);
  return correctionOf({ subject, details, description: entry?.description || null, canStandAlone });
}

/** "Foi 32 no uber" corrects the ride if there is one, and is otherwise a ride of its own. */
function repricing(subject: Subject, { details, loose }: Value): Amendment {
  return correctionOf({
    subject: withWords(subject, loose),
    details: { ...details, categoryId: null },
    canStandAlone: true,
  });
}

/** With no verb: "no crédito", "em 3x", "na verdade 45". */
function readFragment(words: Word[], sender: Sender, isMeant: boolean): Amendment | null {
  const subject = readSubject([], sender);
  const value = readValue(affirmed(words, false), sender);
  const { details, loose } = value;

  if (isMeant) {
    if (loose.length === 0) return correctionOf({ subject, details });
    return details.amountCents === null
      ? renaming(subject, value, sender)
      : repricing(subject, value);
  }
  const isNews = loose.length > 0 || details.amountCents !== null || details.type === 'income';
  const added = { ...details, type: null };
  if (isNews || has(words, NOT) || !saysSomething(added)) return null;
  return correctionOf({ subject, details: added, canStandAlone: true });
}

/** "É, gastei 50", "coloca no mercado 30" and "o mercado foi 50 ontem" each tell of a purchase. */
function readsAsEntry(words: Word[], subject: Subject, { details }: Value): boolean {
  const isAnotherDays = subject.words.length > 0 && details.date !== null;
  const isTold = isAnotherDays || has(words, MOVING_VERBS) || has(words, PLACING);
  return details.amountCents !== null && isTold;
}

interface Signs {
  isMeant: boolean;
  /** Its words are never those of a new entry. */
  isOnlyCorrection: boolean;
}

/** The less a statement is marked as a correction, the less it is allowed to overwrite. */
function weigh(subject: Subject, value: Value, signs: Signs, sender: Sender): Amendment | null {
  const { details, loose } = value;
  const { isMeant, isOnlyCorrection } = signs;
  const canStandAlone = !isOnlyCorrection && subject.position === null && namesRecord(subject);

  if (hasRivalAmounts(value, sender)) {
    const named = withWords(subject, loose);
    return { kind: 'unclear', subject: named, canStandAlone: named.words.length > 0 };
  }
  if (loose.length === 0) {
    return saysSomething(details) ? correctionOf({ subject, details, canStandAlone }) : null;
  }
  if (details.amountCents === null) {
    const mayRename = isOnlyCorrection || subject.words.length === 0 || details.categoryId !== null;
    return mayRename ? renaming(subject, value, sender) : null;
  }
  const replacesIt = isMeant || (isOnlyCorrection && details.categoryId !== null);
  if (!replacesIt) return repricing(subject, value);
  return renaming(subject, value, sender) ?? correctionOf({ subject, details });
}

/** "Era 45", "o uber foi ontem". `isMeant` says that something else marks it as a correction. */
export function readStatement(words: Word[], sender: Sender, isMeant: boolean): Amendment | null {
  const sides = around(words, LINKING);
  if (!sides) return readFragment(words, sender, isMeant);

  const lead = without(sides.before, NOT);
  const subject = readSubject(lead, sender);
  if (has(lead, NAME_FIELD)) {
    return correctionOf({ subject, description: labelOf(sides.after) || null });
  }
  // "Hoje foi 50" and "a conta foi 120" speak of no record.
  if (!namesRecord(subject) && without(lead, POINTERS, FIELDS, LEAD_INS).length > 0) return null;

  const value = readValue(affirmed(sides.after, has(sides.before, NOT)), sender);
  const isOnlyCorrection = isMeant || has(words, CORRECTING);
  if (!isOnlyCorrection && readsAsEntry(words, subject, value)) return null;
  return weigh(subject, value, { isMeant, isOnlyCorrection }, sender);
}
