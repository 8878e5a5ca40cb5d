import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { correctionOf, namesRecord, saysSomething } from './correction.ts';
import { labelOf, readSubject } from './details.ts';
import { isFlatNo } from './manner.ts';
import {
  CORRECTING,
  FIELDS,
  INTO,
  LEAD_INS,
  LINKING,
  NAME_FIELD,
  NEXT_ONE,
  NOT,
  PLACING,
} from './phrases/amendments.ts';
import { MOVING_VERBS, POINTERS } from './phrases/common.ts';
import type { Amendment, Subject } from './request.ts';
import { newPrice, newPurpose, readValue, subjectWith, type Value } from './value.ts';
import {
  around,
  has,
  leadsNoun,
  opensWith,
  sharesWord,
  textOf,
  without,
  type Word,
} from './words.ts';

/**
 * How surely a statement is a correction. `declared`: it quotes one or owns up to a slip.
 * `worded`: it says "era". `implied`: it says "foi", as a new entry might.
 */
type Mark = 'declared' | 'worded' | 'implied';

function markOf(words: Word[], isDeclared: boolean): Mark {
  if (isDeclared) return 'declared';
  // "O freezer era 2100, comprei por 1900" is a story.
  return has(words, CORRECTING) && !has(words, MOVING_VERBS) ? 'worded' : 'implied';
}

function hasRivalAmounts({ words, details }: Value, sender: Sender): boolean {
  const { amountsCents } = findMentions(textOf(words), sender, 'past');
  return details.amountCents === null && amountsCents.length > 1;
}

/** "Coloca no mercado 30", "o mercado foi 50 ontem", "foi 500 pra poupança". */
function isOtherMoney(words: Word[], subject: Subject, value: Value): boolean {
  const { date, accountIds, end } = value.details;
  return (
    has(words, PLACING) ||
    has(without(words, LEAD_INS), NEXT_ONE) ||
    (subjectWith(subject, value).words.length > 0 && date !== null) ||
    (accountIds.length > 0 && end === 'to')
  );
}

/** Whether a statement that nothing marks as a correction rather tells of a purchase. */
function readsAsEntry(words: Word[], subject: Subject, value: Value, sender: Sender): boolean {
  const { amountCents } = value.details;
  // "É, gastei 50", "foi terça que eu paguei a água".
  if (has(words, MOVING_VERBS) && (amountCents !== null || value.loose.length > 0)) return true;
  if (amountCents !== null) return isOtherMoney(words, subject, value);
  // Reading it as a correction would lose an amount: "foi segunda, não, terça botei 100 de gasolina".
  const { amountsCents } = findMentions(textOf(words), sender, 'past');
  return subject.amountCents === null && amountsCents.length > 0;
}

/** "Foi remédio" says what a record was. "Foi pro aeroporto" and "foi uma festa linda" are chat. */
function isComment(subject: Subject, { words, details, loose }: Value): boolean {
  if (details.categoryId !== null) return false;
  const namesOneThing = loose.every((word) => sharesWord(word, details.topic ?? ''));
  const saysMore = details.date !== null || /\d/.test(textOf(words));
  return subject.words.length > 0 || !namesOneThing || saysMore || opensWith(words, INTO);
}

/** The less a statement is marked as a correction, the less it is allowed to overwrite. */
function weigh(subject: Subject, value: Value, mark: Mark, sender: Sender): Amendment | null {
  const { details, loose } = value;

  if (loose.length === 0) {
    const canStandAlone = mark === 'implied' && namesRecord({ ...subject, position: null });
    const meant = { ...subject, amountCents: subject.amountCents ?? value.deniedCents };
    return saysSomething(details) ? correctionOf({ subject: meant, details, canStandAlone }) : null;
  }
  if (details.amountCents === null) {
    if (mark === 'implied' && isComment(subject, value)) return null;
    return newPurpose(subject, value, sender);
  }
  const replacesIt = mark === 'declared' || (mark === 'worded' && details.categoryId !== null);
  if (!replacesIt) return newPrice(subject, value);
  return newPurpose(subject, value, sender) ?? correctionOf({ subject, details });
}

/** "Não foi ontem" says what is wrong, and "não, foi ontem" what is right. */
function endsInDenial(lead: Word[]): boolean {
  return has(lead.slice(-1), NOT) && !isFlatNo(lead.at(-1));
}

/** A record, a verb, and what is true of it: "era 45", "o uber foi ontem". */
export function readStatement(
  words: Word[],
  sender: Sender,
  isDeclared: boolean,
): Amendment | null {
  const sides = around(words, LINKING);
  if (!sides) return null;

  const lead = without(sides.before, NOT, LEAD_INS);
  const subject = readSubject(lead, sender);
  if (has(lead, NAME_FIELD)) {
    return correctionOf({ subject, description: labelOf(sides.after) || null });
  }
  // "Hoje foi 50" and "a conta foi 120" speak of no record.
  const unread = without(lead, POINTERS, FIELDS).filter((word) => !leadsNoun(word));
  if (!namesRecord(subject) && unread.length > 0) return null;

  // "Não era 40, era 45".
  const restated = has(sides.before, NOT) ? around(sides.after, LINKING) : null;
  const value = readValue((restated ?? sides).after, sender);
  if (hasRivalAmounts(value, sender)) {
    const named = subjectWith(subject, value);
    return { kind: 'unclear', subject: named, canStandAlone: named.words.length > 0 };
  }

  const mark = markOf(words, isDeclared);
  if (mark === 'implied' && readsAsEntry(words, subject, value, sender)) return null;
  const amendment = weigh(subject, value, mark, sender);
  if (!amendment || restated || !endsInDenial(sides.before)) return amendment;
  return { kind: 'unclear', subject: amendment.subject, canStandAlone: amendment.canStandAlone };
}
