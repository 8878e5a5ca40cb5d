import type { CategoryType } from '@foiquanto/domain/categories';
import { capitalize } from '@foiquanto/domain/text';
import { readEntries } from '../entries/read-entries.ts';
import { findMentions } from '../mentions.ts';
import { readPieces } from '../pieces/read-pieces.ts';
import type { Entry, Mentions, Sender } from '../reading.ts';
import { FIELDS, INTO, NAME_FIELD, ORDINALS, OUT_OF } from './phrases/amendments.ts';
import { EARLY } from './phrases/appointments.ts';
import { GLUE, IN_ONE_PAYMENT, POINTERS, SAYS_EXPENSE, SAYS_INCOME } from './phrases/common.ts';
import type { Details, Subject } from './request.ts';
import { has, splitWords, textOf, without, type Word } from './words.ts';

const EARLIEST_USUAL_HOUR = 6;

/** Lends a fragment the verb that it lacks, so that "3x de 50" reads as it does in any entry. */
export function readAsPayment(words: Word[], sender: Sender): Entry[] {
  return readEntries(`paguei ${textOf(words).replaceAll('?', '')}`, sender);
}

function amountIn(words: Word[], sender: Sender): number | null {
  const entries = readAsPayment(words, sender);
  const [entry, ...others] = entries.filter(({ amountCents }) => amountCents !== null);
  if (!entry || others.length > 0 || entry.doubt?.about === 'amount') return null;
  return entry.amountCents;
}

function directionIn(words: Word[]): CategoryType | null {
  const isIncome = has(words, SAYS_INCOME);
  if (isIncome === has(words, SAYS_EXPENSE)) return null;
  return isIncome ? 'income' : 'expense';
}

function endIn(words: Word[]): Details['end'] {
  if (has(words, INTO)) return 'to';
  return has(words, OUT_OF) ? 'from' : null;
}

/** Nobody means the dentist "às 3" in the morning without saying so. */
export function inWakingHours(time: Mentions['time'], words: Word[]): Mentions['time'] {
  if (time === null || time.hour === 0 || time.hour >= EARLIEST_USUAL_HOUR) return time;
  const isPadded = words.some(({ key }) => /^0\d(?:[:h]|$)/.test(key));
  return isPadded || has(words, EARLY) ? time : { ...time, hour: time.hour + 12 };
}

export function namedCategory(mentions: Mentions): string | null {
  return mentions.ownCategoryId ?? (mentions.namesCategory ? mentions.categoryKey : null);
}

export function readDetails(words: Word[], sender: Sender): Details {
  const rest = without(words, SAYS_EXPENSE, SAYS_INCOME, IN_ONE_PAYMENT);
  const mentions = findMentions(textOf(rest), sender, 'past');
  const { date, time, installments, method, accountIds, keyword } = mentions;
  const amountCents = amountIn(rest, sender);
  return {
    amountCents,
    date,
    comingDate: date && findMentions(textOf(rest), sender, 'future').date,
    time: inWakingHours(time, words),
    installments: has(words, IN_ONE_PAYMENT) ? 1 : installments,
    method,
    accountIds,
    end: endIn(words),
    type: directionIn(words),
    categoryId: namedCategory(mentions),
    // A lone "2026" or "99" is the amount here, not a year or the ride app.
    topic: rest.length === 1 && amountCents !== null ? null : keyword,
  };
}

/** The words that are no amount, date, account or way of paying, nor mere grammar. */
export function looseWords(words: Word[], sender: Sender): string[] {
  const pieces = readPieces(textOf(words), { ...sender, tense: 'past' });
  const unread = pieces
    .filter(({ kind }) => kind === 'word')
    .flatMap(({ text }) => splitWords(text));
  return without(unread, GLUE).map(({ key }) => key);
}

export function readSubject(words: Word[], sender: Sender): Subject {
  const ordinals = ORDINALS.map(({ names }) => names);
  const naming = without(words, POINTERS, FIELDS, NAME_FIELD, ...ordinals);
  const { amountsCents, date } = findMentions(textOf(naming), sender, 'past');
  return {
    words: looseWords(naming, sender),
    amountCents: amountsCents[0] ?? null,
    date,
    position: ORDINALS.find(({ names }) => has(words, names))?.position ?? null,
  };
}

/** The words as a description or title: capitalised, and without their closing punctuation. */
export function labelOf(words: Word[]): string {
  const last = words.at(-1)?.text.match(/^[\p{L}\d]+(?:[.,:/&-][\p{L}\d]+)*\)?/u)?.[0] ?? '';
  return capitalize((textOf(words.slice(0, -1)) + last).replace(/\s+/g, ' '));
}
