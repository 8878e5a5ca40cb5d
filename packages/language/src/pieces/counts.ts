import { fold } from '@foiquanto/domain/text';
import { isDecisive } from '../lexicon/terms.ts';
import { SPLITTING_WORDS } from '../vocabulary/grammar.ts';
import type { BareNumber } from './numbered-names.ts';
import { is, isCue, isIn, isLabel, type Piece } from './piece.ts';
import { followsVerbOfMoney } from './signs.ts';

/** Nobody writes "paguei 3 boletos" of three reais, though "gastei 45 remédios" is 45 reais. */
const LARGEST_USUAL_COUNT = 12;
const A_FEW = 4;
const LARGEST_PARTY = 9;

/** "Pizzas" is a plural; "ônibus" and "Carlos" only end like one. */
function isPluralNoun(piece: Piece | undefined): boolean {
  if (!piece || !isLabel(piece)) return false;
  const [word = ''] = piece.key.split(' ');
  const isName = !piece.term && /^\p{Lu}\p{Ll}/u.test(piece.text);
  if (!word.endsWith('s') || isName) return false;
  return !isDecisive(piece.term) || !fold(piece.term?.spelling ?? '').startsWith(word);
}

/** "2 pizzas", "vendi 30 marmitas". */
function countsPlural({ piece, value, hasRival }: BareNumber): boolean {
  if (value <= LARGEST_USUAL_COUNT || !piece.next?.term) return true;
  if (followsVerbOfMoney(piece) || piece.previous?.term?.expense) return false;
  return hasRival || piece.previous?.kind === 'word';
}

/** People drop the plural: "comprei 2 pastel", "dois uber". */
function countsSingular({ piece, value, hasRival }: BareNumber): boolean {
  if (!isLabel(piece.next) || isLabel(piece.previous) || followsVerbOfMoney(piece)) return false;
  if (value <= 1 || isCue(piece.previous, 'bought', 'sold')) return true;
  const isSpelledOut = !/\d/.test(piece.text);
  return value <= A_FEW && (hasRival || isSpelledOut || isCue(piece.previous, 'did'));
}

/** "Peguei duas", "fomos em três", "dividido por 2". */
function countsUnnamed({ piece, value }: BareNumber): boolean {
  const { text, previous, next } = piece;
  // Reais are never "duas".
  if (text.toLowerCase() === 'duas') return true;
  if (value > LARGEST_PARTY || previous?.term) return false;
  if (isIn(previous?.previous, SPLITTING_WORDS)) return true;
  return is(previous, 'os', 'as', 'em', 'pra', 'nos', 'entre') && !(next?.term ?? next?.next?.term);
}

export function isCount(number: BareNumber): boolean {
  return isPluralNoun(number.piece.next)
    ? countsPlural(number)
    : countsSingular(number) || countsUnnamed(number);
}
