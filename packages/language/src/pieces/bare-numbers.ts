import type { Day } from '@foiquanto/domain/calendar';
import type { Term } from '../lexicon/terms.ts';
import { CONTRACTIONS } from '../vocabulary/grammar.ts';
import { isCount } from './counts.ts';
import { hasPriceNext, isPartOfName, type BareNumber } from './numbered-names.ts';
import { is, isIn, isLabel, type Piece } from './piece.ts';
import { followsVerbOfMoney } from './signs.ts';

const RIDE_APP: Term = { spelling: '99', expense: { category: 'transport', rank: 'place' } };
const THIRTEENTH_SALARY: Term = { spelling: '13º', income: { category: 'salary', rank: 'thing' } };

/** "Camisa de 99" and "10x de 99", unlike "fui de 99", "corrida de 99" and "gastei 20 de 99". */
function isPricedByDe(before: Piece | undefined): boolean {
  return (
    !before?.amount &&
    before?.cue !== 'did' &&
    before?.term?.expense?.category !== 'transport' &&
    !is(before, 'casa', 'trabalho')
  );
}

/** "Internet 99", "a academia, 99", "99 de internet". */
function pricesSomething(piece: Piece): boolean {
  const { previous, next } = piece;
  if (
    followsVerbOfMoney(piece) ||
    is(previous, 'por') ||
    isLabel(previous) ||
    isLabel(next) ||
    previous?.installments
  ) {
    return true;
  }
  if (previous?.kind === 'mark' && isLabel(previous.previous) && next?.kind !== 'word') return true;
  if (is(previous, 'de')) return isPricedByDe(previous?.previous);
  return is(next, 'de', 'no', 'na') && next?.next?.term !== undefined;
}

function isRideApp({ piece, hasRival }: BareNumber): boolean {
  if (piece.key !== '99') return false;
  if (isIn(piece.previous, CONTRACTIONS) || is(piece.previous, 'um', 'uma', 'o', 'a', 'app')) {
    return true;
  }
  return hasRival && (hasPriceNext(piece) || !pricesSomething(piece));
}

function isThirteenthSalary({ piece }: BareNumber): boolean {
  return piece.key === '13' && is(piece.previous, 'o', 'do', 'meu', 'o meu');
}

/** Large sums are round or have their dots; long runs of digits are phones and documents. */
function isCode({ piece, value }: BareNumber): boolean {
  return /^\d{6,}$/.test(piece.text) && value % 100 !== 0 && !followsVerbOfMoney(piece);
}

/** What a number is instead of an amount, if anything. */
function otherMeaning(number: BareNumber): Partial<Piece> | undefined {
  if (isCode(number)) return {};
  if (isThirteenthSalary(number)) return { kind: 'word', term: THIRTEENTH_SALARY, misspelt: true };
  if (isRideApp(number)) return { kind: 'word', term: RIDE_APP };
  if (isPartOfName(number)) return { kind: 'word' };
  return isCount(number) ? { count: number.value } : undefined;
}

/** Takes the amount away from each plain number that its neighbours show to be something else. */
export function settleBareNumbers(pieces: Piece[], today: Day): void {
  const hasRival = pieces.filter((piece) => piece.amount).length > 1;
  for (const piece of pieces) {
    if (!piece.amount || piece.amount.marked || piece.amount.otherCents) continue;
    const meaning = otherMeaning({ piece, value: piece.amount.cents / 100, hasRival, today });
    if (meaning) Object.assign(piece, meaning, { amount: undefined });
  }
}
