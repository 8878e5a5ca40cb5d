import { HESITATIONS } from '../vocabulary/grammar.ts';
import { is, isCue, isIn, leadIn, type Piece } from './piece.ts';

// What a single piece gives away, for the several stages that ask.

/** "Salário", "estorno", "venda". */
export function isIncomeByItself({ term }: Piece): boolean {
  return term?.income?.rank === 'thing';
}

/** A noun or participle that gives money a direction: "compra", "pago", "recebido". */
export function isFlow(piece: Piece): boolean {
  return isCue(piece, 'outflow', 'settled', 'inflow');
}

export function isMoney(piece: Piece): boolean {
  return (
    Boolean(piece.amount ?? piece.method ?? piece.term?.income) ||
    is(piece, 'dinheiro', 'grana', 'valor')
  );
}

export function followsVerbOfMoney(piece: Piece): boolean {
  return isCue(leadIn(piece), 'paid', 'cost', 'received', 'arrived');
}

/** "Meta de 5000" asks for something, and "bônus por meta" does not. */
export function isRequest({ cue, previous }: Piece): boolean {
  return (
    cue === 'request' &&
    !is(previous, 'por', 'da', 'do', 'na') &&
    !(is(previous, 'de') && previous?.previous?.term)
  );
}

export function isGerund({ key }: Piece): boolean {
  return /^\S{2,}[aei]ndo$/.test(key);
}

/** "Hoje, não, pera, foi ontem" takes back "hoje"; "água, quer dizer, luz" takes back "água". */
export function isRetracted({ next }: Piece): boolean {
  const following = [next, next?.next, next?.next?.next].find(
    (piece) => piece?.kind !== 'mark' && !isIn(piece, HESITATIONS),
  );
  if (following?.key !== 'nao') return isCue(following, 'correction');
  return following.next?.cue === undefined || isCue(following.next, 'cost', 'correction', 'plain');
}
