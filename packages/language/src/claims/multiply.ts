import { piecesBefore } from '../clauses/clause.ts';
import { is, isCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { OF_WORDS } from '../vocabulary/grammar.ts';
import type { Claim } from './claim.ts';

/** How many pieces back a count or a number of instalments can stand from its price. */
const REACH = 14;

function lookBack(
  from: Piece,
  isIt: (piece: Piece) => unknown,
  stopsAt?: (piece: Piece) => unknown,
): Piece | undefined {
  let piece = from.previous;
  for (let steps = 0; piece && steps < REACH; steps += 1, piece = piece.previous) {
    if (isIt(piece)) return piece;
    if (piece.amount ?? stopsAt?.(piece)) return undefined;
  }
  return undefined;
}

/** The number of instalments when the amount is one of them: "10x de 150", "59,90 x 5". */
export function installmentsPricedBy({ piece }: Claim): number | undefined {
  if (piece.next?.installments && piece.next.key.startsWith('x ')) return piece.next.installments;
  if (piece.previous?.installments) return piece.previous.installments;

  const isEach = isCue(piece.next, 'each', 'habit') || piece.next?.next?.key === 'parcela';
  const isNamedPart = lookBack(
    piece,
    ({ key }) => /^(parcelas?|cada)$/.test(key),
    (other) => other.kind === 'mark',
  );
  if (isEach || isNamedPart) return lookBack(piece, (other) => other.installments)?.installments;
  if (piece.previous?.key !== 'de') return undefined;
  return lookBack(
    piece,
    (other) => other.installments,
    (other) => isLabel(other) || isCue(other, 'total'),
  )?.installments;
}

/** Whether a piece cannot be part of the name between a count and its price. */
function endsName(piece: Piece): boolean {
  return !isLabel(piece) && !isIn(piece, OF_WORDS);
}

export function isUnitPrice({ piece, clause }: Claim): boolean {
  if (isCue(piece.next, 'each')) return true;
  if (piecesBefore(clause.pieces, piece).some(({ key }) => key.startsWith('cada'))) return true;
  if (is(piece.previous, 'a')) return countBefore(piece) !== undefined;
  if (!is(piece.previous, 'de') || !isLabel(piece.previous?.previous)) return false;
  // "2 passagens de 4,40" prices each one, where "5 kg de arroz de 28" prices the bag.
  return /^\d+$/.test(lookBack(piece, (other) => other.count, endsName)?.key ?? '');
}

/** In "2 galões de 20 litros, 14 cada" it is the galões that are priced. */
function countBefore(price: Piece): number | undefined {
  const nearest = lookBack(price, (piece) => piece.count);
  const isSize = nearest?.previous?.key === 'de' && !/^(o|por) /.test(price.next?.key ?? '');
  return ((isSize && lookBack(nearest, (piece) => piece.count)) || nearest)?.count;
}

/** Turns the price of one unit or one instalment into the whole. */
export function multiply(claim: Claim): Claim {
  const times =
    installmentsPricedBy(claim) ?? (isUnitPrice(claim) ? countBefore(claim.piece) : undefined);
  return times ? { ...claim, cents: Math.round(claim.cents * times) } : claim;
}
