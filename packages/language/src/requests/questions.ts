import type { Side } from '@foiquanto/domain/accounts';
import { monthOf, monthPeriod, weekOf, type Period } from '@foiquanto/domain/calendar';
import type { CategoryType } from '@foiquanto/domain/categories';
import { findMentions } from '../mentions.ts';
import { readPieces } from '../pieces/read-pieces.ts';
import type { Sender, Tense } from '../reading.ts';
import { namedCategory } from './details.ts';
import { ASKING, GLUE } from './phrases/common.ts';
import {
  BALANCE,
  BUSINESS_SIDE,
  CARD_BILL,
  INCOME_NOUNS,
  INCOME_VERBS,
  LAST,
  LATEST,
  OVERVIEW,
  PERSONAL_SIDE,
  PURCHASES,
  QUESTION_PADDING,
  SINCE,
  SO_FAR,
  SPEND_NOUNS,
  SPEND_VERBS,
  THIS_MONTH,
  THIS_WEEK,
  THIS_YEAR,
} from './phrases/questions.ts';
import type { Request, Scope } from './request.ts';
import {
  around,
  has,
  opensWith,
  splitWords,
  textOf,
  trim,
  without,
  type Phrases,
  type Word,
} from './words.ts';

const FRAMING = [
  ...[ASKING, QUESTION_PADDING, BALANCE, CARD_BILL, LATEST, OVERVIEW],
  ...[SPEND_NOUNS, SPEND_VERBS, INCOME_NOUNS, INCOME_VERBS],
  ...[BUSINESS_SIDE, PERSONAL_SIDE, THIS_WEEK, THIS_MONTH, THIS_YEAR],
];

/** From the first day or stretch named to the last: "entre 01/01 e 10/01". */
export function periodIn(words: Word[], sender: Sender, tense: Tense): Period | null {
  const days = readPieces(textOf(words), { ...sender, tense })
    .flatMap(({ period, date }) => (period ? [period.from, period.to] : (date ?? [])))
    .sort();
  const [from] = days;
  const to = has(words, SINCE) ? sender.today : days.at(-1);
  if (from && to) return { from, to };
  if (has(words, THIS_WEEK)) return weekOf(sender.today);
  if (has(words, THIS_MONTH)) return monthPeriod(monthOf(sender.today));
  return has(words, THIS_YEAR) ? findMentions('este ano', sender, tense).period : null;
}

function sideIn(words: Word[]): Side {
  if (has(words, BUSINESS_SIDE)) return 'business';
  return has(words, PERSONAL_SIDE) ? 'personal' : 'all';
}

export function readScope(words: Word[], sender: Sender): Scope {
  const whole = findMentions(textOf(words), sender, 'past');
  const about = without(splitWords(whole.undated), LAST, ...FRAMING);
  const subject = findMentions(textOf(about), sender, 'past');
  const categoryId = namedCategory(subject);
  return {
    period: periodIn(without(words, SO_FAR), sender, 'past'),
    categoryId,
    topic: categoryId === null ? subject.keyword : null,
    accountIds: whole.accountIds,
    onCards: whole.method === 'credit' || has(words, CARD_BILL),
    side: sideIn(words),
  };
}

function directionIn(words: Word[]): CategoryType | null {
  if (has(words, INCOME_NOUNS) || has(words, INCOME_VERBS)) return 'income';
  return has(words, SPEND_NOUNS) || has(words, SPEND_VERBS) ? 'expense' : null;
}

/** "Meus 10 últimos gastos", "últimas 5 compras", "extrato". */
function readLatest(words: Word[], sender: Sender): Request {
  const { before, after } = around(words, LAST) ?? { before: [], after: [] };
  const count = Math.floor(Number(after[0]?.key) || Number(before.at(-1)?.key)) || null;
  const what = after.filter(({ key }) => Number.isNaN(Number(key)));
  if (opensWith(what, PURCHASES)) {
    const scope = readScope(without(words, PURCHASES), sender);
    return { kind: 'latest', type: 'expense', count, scope };
  }
  return { kind: 'latest', type: directionIn(words), count, scope: readScope(words, sender) };
}

/** A question about the user's own money. Nouns such as "saldo" need no question around them. */
export function readMoneyQuestion(words: Word[], sender: Sender, isAsked: boolean): Request | null {
  const asksFor = (book: Phrases): boolean =>
    isAsked ? has(words, book) : opensWith(words, book) || opensWith(trim(words, GLUE), book);
  const type = directionIn(words);
  const scope = readScope(words, sender);

  if (asksFor(BALANCE) || (isAsked && has(words, CARD_BILL))) return { kind: 'balance', scope };
  if (asksFor(OVERVIEW)) return { kind: 'overview', scope };

  // "Últimos 7 dias" is a period, and "últimos 7 gastos" a list.
  const undated = splitWords(findMentions(textOf(words), sender, 'past').undated);
  const asksForLast = has(undated, LAST) && (asksFor(LAST) || has(words, SPEND_NOUNS));
  if (asksForLast || asksFor(LATEST)) return readLatest(words, sender);

  const asksTotal = isAsked || asksFor(SPEND_NOUNS) || asksFor(INCOME_NOUNS);
  return type && asksTotal ? { kind: 'total', type, scope } : null;
}
