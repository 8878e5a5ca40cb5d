import { isMovement, piecesOf, type Clause } from '../clauses/clause.ts';
import { hasCue, is, isCue, type Piece } from '../pieces/piece.ts';
import { followsVerbOfMoney } from '../pieces/signs.ts';
import type { Claim } from './claim.ts';

function hasCentavos({ piece }: Claim): boolean {
  return /,\d\d$/.test(piece.key);
}

function isNoticeWording(piece: Piece): boolean {
  return (
    isCue(piece, 'settled', 'done', 'inflow') ||
    is(piece, 'compra', 'pagamento') ||
    piece.key.startsWith('voce ')
  );
}

/** "Cartão 9172", "COMPRA DEB 7741". */
function isCardNumber({ marked, piece: { text, previous } }: Claim): boolean {
  return !marked && /^\d{4,}$/.test(text) && Boolean(previous?.method ?? previous?.accountIds);
}

/** A second notice in the same message, or the next line of a list, but not a fee or a subtotal. */
function isAnotherMovement({ clause: { stance, pieces } }: Claim): boolean {
  const namesPurchase = ({ term }: Piece): boolean =>
    term?.expense !== undefined && !['taxesFees', 'debts'].includes(term.expense.category);
  return (
    isMovement(stance) || pieces.some((piece) => isNoticeWording(piece) || namesPurchase(piece))
  );
}

/** A bank's notice reports one movement, among cards, codes, phones and the parts of its sum. */
export function withoutNoticeNoise(claims: Claim[], clauses: Clause[]): Claim[] {
  const formal = claims.filter(hasCentavos);
  if (claims.length === 1 || formal.length === 0) return claims;
  if (!formal.some(({ piece }) => piece.key.startsWith('$'))) {
    return claims.filter((claim) => !isCardNumber(claim));
  }

  const isMoney = ({ marked, piece }: Claim): boolean => marked || followsVerbOfMoney(piece);
  if (!piecesOf(clauses).some(isNoticeWording)) {
    return claims.filter(
      (claim) => isMoney(claim) || claim.clause.pieces.some((piece) => piece.term),
    );
  }
  const amounts = claims.filter(isMoney);
  const final = amounts.filter(({ clause }) => hasCue(clause.pieces, 'finalSum'));
  return final.length > 0
    ? final
    : amounts.filter((claim, index) => index === 0 || isAnotherMovement(claim));
}
