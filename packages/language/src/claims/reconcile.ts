import { piecesOf, type Clause } from '../clauses/clause.ts';
import { is, isCue, type Piece } from '../pieces/piece.ts';
import { followsVerbOfMoney } from '../pieces/signs.ts';
import type { Claim } from './claim.ts';
import { merge } from './merge.ts';
import { withoutTotal } from './totals.ts';

/** Amounts more clauses apart than this are not about one payment. */
const REACH = 12;

function hasCentavos({ piece }: Claim): boolean {
  return /,\d\d$/.test(piece.key);
}

function isNoticeWording(piece: Piece): boolean {
  return (
    isCue(piece, 'settled', 'inflow') ||
    is(piece, 'compra', 'pagamento') ||
    piece.key.startsWith('voce ')
  );
}

/** Beside a formal amount, as in a bank's notice, a plain number is a card, a code or a phone. */
function withoutStrayNumbers(claims: Claim[], clauses: Clause[]): Claim[] {
  const formal = claims.filter(hasCentavos);
  if (formal.length === 0) return claims;
  const hasCurrency = formal.some(({ piece }) => piece.key.startsWith('$'));
  const isNotice = piecesOf(clauses).some(isNoticeWording);

  return claims.filter(({ marked, piece, clause }) => {
    if (marked || followsVerbOfMoney(piece)) return true;
    if (hasCurrency) return !isNotice && clause.pieces.some((other) => other.term);
    const followsCard = Boolean(piece.previous?.method ?? piece.previous?.accountIds);
    return !(followsCard && /^\d{4,}$/.test(piece.text));
  });
}

/** Leaves one claim for each movement, where a message gives several figures for it. */
export function reconcile(claims: Claim[], clauses: Clause[]): Claim[] {
  const kept: Claim[] = [];
  for (const claim of withoutTotal(withoutStrayNumbers(claims, clauses), clauses)) {
    const earlier = kept.at(-1);
    if (earlier && claim.clause.index - earlier.clause.index < REACH)
      kept.splice(-1, 1, ...merge(earlier, claim, clauses));
    else kept.push(claim);
  }
  return kept;
}
