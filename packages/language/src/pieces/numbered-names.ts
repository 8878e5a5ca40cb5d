import { partsOf, type Day } from '@foiquanto/domain/calendar';
import { isDecisive } from '../lexicon/terms.ts';
import { ARTICLES, CONTRACTIONS } from '../vocabulary/grammar.ts';
import {
  ADDRESS_WORDS,
  DOSED_MEDICINES,
  DOSES,
  MODEL_NAMES,
  SIZED_THINGS,
} from '../vocabulary/units.ts';
import { is, isCue, isIn, isLabel, isRunOn, leadIn, type Piece } from './piece.ts';
import { followsVerbOfMoney } from './signs.ts';

/** A number with no "R$", "reais" or centavos, which may or may not be money. */
export interface BareNumber {
  piece: Piece;
  value: number;
  /** The message has another number that could be the amount. */
  hasRival: boolean;
  today: Day;
}

export function hasPriceNext({ next }: Piece): boolean {
  const price = is(next, 'por', 'de', 'a', ':', '-') ? next?.next : next;
  return price?.amount !== undefined;
}

/** "IPVA 2027", "Saveiro 2014". */
function isYear({ piece, value, hasRival, today }: BareNumber): boolean {
  if (
    !/^(199\d|20[0-3]\d)$/.test(piece.text) ||
    followsVerbOfMoney(piece) ||
    is(piece.previous, 'por')
  ) {
    return false;
  }
  if (Math.abs(value - partsOf(today).year) <= 1) return true;
  const followsVehicle = piece.previous?.term?.expense?.category === 'transport';
  return value % 10 !== 0 && (hasRival || followsVehicle);
}

/** "iPhone 15", "MXRF11". */
function isModel({ piece, value }: BareNumber): boolean {
  const { previous } = piece;
  if (!previous || value >= 30) return false;
  const endsUnknownWord = isRunOn(piece) && isLabel(previous) && !previous.term;
  return endsUnknownWord || MODEL_NAMES.has(previous.key.split(' ').at(-1) ?? '');
}

/** "TV 4K". */
function isResolution({ piece }: BareNumber): boolean {
  return (
    /^[48]k$/i.test(piece.text) && /tv|monitor|camera|polegadas|\d$/.test(piece.previous?.key ?? '')
  );
}

/** "Comprei um tênis 41". As a bare note, "tênis 41" is a price. */
function isSize({ piece: { previous }, value }: BareNumber): boolean {
  return (
    value >= 33 && value <= 46 && isIn(previous, SIZED_THINGS) && isIn(previous?.previous, ARTICLES)
  );
}

/** "Paracetamol 750", "ibuprofeno 600 com 20 comprimidos". */
function isDose({ piece }: BareNumber): boolean {
  const { previous, next } = piece;
  const hasPackSize = isLabel(previous) && is(next, 'com') && next?.next?.amount !== undefined;
  return hasPackSize || (isIn(previous, DOSED_MEDICINES) && isIn(piece, DOSES));
}

/** "Peguei o ônibus 302". */
function isBusLine({ piece: { previous }, value, hasRival }: BareNumber): boolean {
  if (previous?.key !== 'onibus' || value < 100) return false;
  return isCue(leadIn(previous), 'did') || (hasRival && value % 10 !== 0);
}

/** "Condomínio do 302", "bloco 3". */
function isAddress({ piece: { previous }, hasRival }: BareNumber): boolean {
  if (isIn(previous, CONTRACTIONS)) return true;
  if (!hasRival || !isIn(previous, ADDRESS_WORDS)) return false;
  return !isDecisive(previous?.term) || isIn(previous?.previous, CONTRACTIONS);
}

/** "Pedido 4521". */
function isOrderNumber({ piece, value }: BareNumber): boolean {
  return is(piece.previous, 'pedido') && /^\d{4,}$/.test(piece.text) && value % 10 !== 0;
}

/** "Apartamento 302" is the second door on the third floor. */
function isDoor({ piece: { previous, text } }: BareNumber): boolean {
  return (
    /^\d\d?0[1-8]$/.test(text) &&
    isIn(previous, ADDRESS_WORDS) &&
    isIn(previous?.previous, CONTRACTIONS)
  );
}

/** "Fralda 60 por 80". */
function standsBeforePrice({ piece }: BareNumber): boolean {
  return isLabel(piece.previous) && hasPriceNext(piece) && !is(piece.next, '99');
}

const KINDS_OF_NAME = [
  isYear,
  isModel,
  isResolution,
  isSize,
  isDose,
  isBusLine,
  isAddress,
  isDoor,
  isOrderNumber,
  standsBeforePrice,
];

export function isPartOfName(number: BareNumber): boolean {
  return KINDS_OF_NAME.some((isIt) => isIt(number));
}
