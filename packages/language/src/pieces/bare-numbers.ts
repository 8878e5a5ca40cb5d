import { partsOf, type Day } from '@foiquanto/domain/calendar';
import { fold } from '@foiquanto/domain/text';
import { isDecisive, type Term } from '../lexicon/terms.ts';
import { setOf } from '../vocabulary/list.ts';
import { ADDRESS_WORDS, MODEL_NAMES } from '../vocabulary/units.ts';
import { isCue, isLabel, leadIn, type Piece } from './piece.ts';

const RIDE_APP: Term = { spelling: '99', expense: { category: 'transport', rank: 'place' } };
const THIRTEENTH: Term = { spelling: '13º', income: { category: 'salary', rank: 'thing' } };
const BEFORE_RIDE_APP = setOf('um, uma, o, a, no, na, do, da, pelo, pela, app, aplicativo');
const BEFORE_PRICE = setOf('por, de, a, :, -, =');

/** Nobody writes "paguei 3 boletos" of three reais, though "gastei 45 remédios" is 45 reais. */
const LARGEST_USUAL_COUNT = 12;

function valueOf({ amount }: Piece): number {
  return (amount?.cents ?? 0) / 100;
}

function followsVerbOfMoney(piece: Piece): boolean {
  return isCue(leadIn(piece), 'paid', 'cost', 'received', 'arrived');
}

function hasPriceNext({ next }: Piece): boolean {
  return Boolean(next?.amount ?? (BEFORE_PRICE.has(next?.key ?? '') && next?.next?.amount));
}

function isRideApp(piece: Piece, hasRival: boolean): boolean {
  if (piece.key !== '99') return false;
  if (BEFORE_RIDE_APP.has(piece.previous?.key ?? '')) return true;
  const isPriceOfSomething =
    followsVerbOfMoney(piece) ||
    piece.previous?.key === 'por' ||
    isLabel(piece.previous) ||
    isLabel(piece.next) ||
    (/^(de|n[oa])$/.test(piece.next?.key ?? '') && piece.next?.next?.term !== undefined);
  return hasRival && (hasPriceNext(piece) || !isPriceOfSomething);
}

/** "Pizzas" is a plural; "ônibus" and "Americanas" only end like one. */
function isPluralNoun(piece: Piece | undefined): boolean {
  if (!piece || !isLabel(piece)) return false;
  const [word = ''] = piece.key.split(' ');
  return (
    word.endsWith('s') &&
    !(isDecisive(piece.term) && fold(piece.term?.spelling ?? '').startsWith(word))
  );
}

function isCount(piece: Piece, hasRival: boolean): boolean {
  const value = valueOf(piece);
  if (!isPluralNoun(piece.next)) {
    // People drop the plural: "comprei 2 pastel", "1 coxinha 8".
    const startsItem = !isLabel(piece.previous) && !followsVerbOfMoney(piece);
    const isFew =
      value <= (hasRival || !/\d/.test(piece.text) || piece.previous?.cue === 'did' ? 4 : 1) ||
      isCue(piece.previous, 'bought', 'sold');
    return isLabel(piece.next) && startsItem && isFew;
  }
  if (value <= LARGEST_USUAL_COUNT || !piece.next?.term) return true;
  if (followsVerbOfMoney(piece) || piece.previous?.term?.expense) return false;
  return hasRival || piece.previous?.kind === 'word';
}

/** Large sums are round or have their dots; long runs of digits are phones and documents. */
function isCode(piece: Piece): boolean {
  return /^\d{6,}$/.test(piece.text) && !piece.text.endsWith('00') && !followsVerbOfMoney(piece);
}

function isYear(piece: Piece, hasRival: boolean, today: Day): boolean {
  if (!/^(199\d|20[0-3]\d)$/.test(piece.text) || piece.text === '2000') return false;
  if (followsVerbOfMoney(piece) || piece.previous?.key === 'por') return false;
  const isAboutNow = Math.abs(Number(piece.text) - partsOf(today).year) <= 1;
  const followsVehicle = piece.previous?.term?.expense?.category === 'transport';
  return isAboutNow || ((hasRival || followsVehicle) && !piece.text.endsWith('0'));
}

/** "iPhone 15", "PETR4", "TV 4K". */
function isModel(piece: Piece): boolean {
  const { previous, text, start } = piece;
  if (!previous) return false;
  if (/^[48]k$/i.test(text)) return /tv|monitor|camera|polegadas|\d$/.test(previous.key);
  const endsUnknownWord =
    isLabel(previous) && !previous.term && previous.start + previous.text.length === start;
  return (
    valueOf(piece) < 30 &&
    (endsUnknownWord || MODEL_NAMES.has(previous.key.split(' ').at(-1) ?? ''))
  );
}

/** "Tênis 42 por 300", "ibuprofeno 600 com 20 comprimidos". */
function isSize(piece: Piece): boolean {
  const { previous, next } = piece;
  // Told of as bought, a shoe has its size and a bus its line; as a bare note, their price.
  if (previous && !piece.next?.method && /^(o|um|uma)$/.test(previous.previous?.key ?? '')) {
    if (
      /^(tenis|sapato|bota|chuteira|sandalia|calca|chinelo)$/.test(previous.key) &&
      /^(3[3-9]|4[0-6])$/.test(piece.text)
    )
      return true;
    if (previous.key === 'onibus' && valueOf(piece) >= 100 && isCue(leadIn(previous), 'did'))
      return true;
  }
  const isMedicine =
    previous?.term?.expense?.category === 'health' &&
    /(ol|ona|ina|eno|ida|ana)$/.test(previous.key) &&
    !/^(vacina|creatina|insulina)/.test(previous.key);
  if (isMedicine && /^(400|500|600|750|850|875)$/.test(piece.text)) return true;
  const hasPackSize = next?.key === 'com' && next.next?.amount !== undefined;
  return isLabel(previous) && (hasPackSize || (hasPriceNext(piece) && next?.key !== '99'));
}

/** "Condomínio do apto 142, bloco 3". */
function isAddress(piece: Piece, hasRival: boolean): boolean {
  const { previous } = piece;
  if (/^(d[oa]|n[oa]|ao)$/.test(previous?.key ?? '')) return true;
  if (!hasRival || !previous || !ADDRESS_WORDS.has(previous.key)) return false;
  if (previous.key === 'onibus' && valueOf(piece) >= 100 && valueOf(piece) % 10 !== 0) return true;
  return !isDecisive(previous.term) || /^[dn][oa]$/.test(previous.previous?.key ?? '');
}

/** "Peguei duas", "fomos em três", "os dois". */
function isHeadcount(piece: Piece): boolean {
  if (/^duas$/i.test(piece.text)) return true;
  const isSmall = valueOf(piece) <= (/\d/.test(piece.text) ? 6 : 9);
  if (!isSmall || piece.previous?.term) return false;
  if (/^(divid|rach)/.test(piece.previous?.previous?.key ?? '')) return true;
  const isPriced =
    isCue(piece.previous, 'paid', 'cost', 'received') ||
    (piece.next?.term ?? piece.next?.next?.term) !== undefined;
  return (
    !isPriced &&
    piece.previous !== undefined &&
    /^(os|as|em|pra|nos|entre|somos|eramos)$/.test(piece.previous.key)
  );
}

/** Takes the amount away from each plain number that its neighbours show to be something else. */
export function settleBareNumbers(pieces: Piece[], today: Day): void {
  const numbers = pieces.filter((piece) => piece.amount);
  const hasRival = numbers.length > 1;
  for (const piece of numbers) {
    if (piece.amount?.marked || piece.amount?.otherCents) continue;
    if (isCode(piece)) {
      piece.amount = undefined;
    } else if (piece.key === '13' && /^(o|do|meu|o meu)$/.test(piece.previous?.key ?? '')) {
      Object.assign(piece, { amount: undefined, kind: 'word', term: THIRTEENTH, misspelt: true });
    } else if (isRideApp(piece, hasRival)) {
      Object.assign(piece, { amount: undefined, kind: 'word', term: RIDE_APP });
    } else if (
      isYear(piece, hasRival, today) ||
      isModel(piece) ||
      isSize(piece) ||
      isAddress(piece, hasRival)
    ) {
      Object.assign(piece, { amount: undefined, kind: 'word' });
    } else if (isCount(piece, hasRival) || isHeadcount(piece)) {
      Object.assign(piece, { amount: undefined, count: valueOf(piece) });
    }
  }
}
