import { piecesOf, type Clause } from '../clauses/read-clauses.ts';
import { isVerb } from '../clauses/split.ts';
import { hasCue, isCue, isLabel, type Piece } from '../pieces/piece.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';
import { isMovement, type Claim } from './claim.ts';
import { installmentsPricedBy, isUnitPrice } from './multiply.ts';
import { isDownPayment, withoutTotal } from './totals.ts';

/** What is said after one amount, up to the end of the next one's clause. */
function saidOf(later: Claim, earlier: Claim, clauses: Clause[]): Piece[] {
  return piecesOf(clauses.slice(earlier.clause.index + 1, later.clause.index + 1));
}

function namesSomethingNew(
  said: Piece[],
  earlier: Claim,
  isName: (piece: Piece) => boolean,
): boolean {
  const known = new Set(earlier.clause.pieces.map((piece) => piece.key));
  return said.some((piece) => isName(piece) && !known.has(piece.key));
}

/** "Trinta, não, trinta e cinco". */
function isCorrected(earlier: Claim, later: Claim): boolean {
  for (let piece = earlier.piece.next; piece && piece !== later.piece; piece = piece.next) {
    if (piece.cue === 'correction' || /^(mentira|opa|desculpa|melhor)$/.test(piece.key))
      return true;
    if (piece.key === 'nao' && !isLabel(piece.next) && piece.previous?.key !== 'e') return true;
  }
  return false;
}

/** The one claim that two neighbours come to, or null when they are two movements. */
function merge(earlier: Claim, later: Claim, clauses: Clause[]): Claim | null {
  const said = saidOf(later, earlier, clauses);
  const hasNewTerm = namesSomethingNew(
    said,
    earlier,
    (piece) =>
      (piece.term !== undefined &&
        !isVerb(piece) &&
        (isLabel(piece) || piece.next?.amount !== undefined)) ||
      NOUN_OF_VERB.has(piece.key),
  );
  const hasNewLabel = namesSomethingNew(later.clause.pieces, earlier, isLabel);
  const laterInstead = isMovement(later.stance)
    ? later
    : { ...later, stance: earlier.stance, governor: earlier.governor };

  if (isMovement(earlier.stance) && isMovement(later.stance) && earlier.stance !== later.stance)
    return null;
  if (isDownPayment(earlier) || isDownPayment(later)) return null;
  if (hasCue(said, 'share')) return laterInstead;

  const installments = installmentsPricedBy(later);
  if (installments && !installmentsPricedBy(earlier)) {
    // A total that differs by more than rounding is the price before interest.
    if (Math.abs(later.cents - earlier.cents) < installments * 100) return earlier;
    if (!hasNewTerm) return laterInstead;
  }
  // With nothing named between two figures, the second repeats or corrects the first.
  const isRestated = !earlier.clause.pieces.some(isLabel) || !hasNewTerm;
  if (isRestated && isCorrected(earlier, later)) return laterInstead;
  if (
    later.cents === earlier.cents &&
    (earlier.piece.next === later.piece || isCorrected(earlier, later))
  )
    return laterInstead;
  // "De 200 por 150".
  if (earlier.piece.next?.key === 'por' && earlier.piece.next.next === later.piece)
    return laterInstead;
  if (hasNewTerm) return null;
  if (
    later.piece.previous?.key === 'por' &&
    (!hasNewLabel || (isLabel(said[0]) && said[0]?.previous?.kind === 'word'))
  )
    return laterInstead;

  if (isCue(later.piece.previous, 'not')) return earlier;
  const isAnother = said.some(
    (piece) => piece.date ?? /^(mais|depois|de novo|outr[oa]s?)$/.test(piece.key),
  );
  const isListed = later.stance === 'silent' && later.clause.pieces.some(isLabel);
  if (later.cents === earlier.cents && !hasNewLabel && !isAnother && !isListed) return earlier;
  if (isUnitPrice(later) && !isUnitPrice(earlier)) return earlier;
  if (hasCue(said, 'but', 'total', 'aside') || isUnitPrice(earlier)) return laterInstead;
  if (hasNewLabel || isAnother || isListed) return null;
  // "Comprei um tênis 42, paguei 300".
  const isPartOfName =
    !earlier.marked && !isCue(earlier.piece.previous, 'paid', 'cost', 'received');
  if (
    isPartOfName &&
    (later.marked || earlier.cents < 1000 || isCue(later.clause.verb, 'paid', 'cost', 'received'))
  )
    return laterInstead;
  if (earlier.stance === 'cost' && isMovement(later.clause.stance)) return later;
  if (later.piece.previous?.key === '+' || said.some((piece) => piece.method)) return null;
  return { ...earlier, otherCents: later.cents };
}

/** Beside an amount in "R$", as in a bank's notice, a plain number is a card, a code or a phone. */
function withoutStrayNumbers(claims: Claim[], clauses: Clause[]): Claim[] {
  const isNotice = piecesOf(clauses).some(
    (piece) => isCue(piece, 'settled', 'inflow') || /^(compra|pagamento|voce .*)$/.test(piece.key),
  );
  const hasCentavos = (claim: Claim): boolean => /,\d\d$/.test(claim.piece.key);
  const isItemised = claims.some(hasCentavos);
  const isFormal = claims.some((claim) => claim.piece.key.startsWith('$') && hasCentavos(claim));
  return claims.filter(({ marked, piece, clause }) => {
    if (marked || isCue(piece.previous, 'paid', 'received', 'cost')) return true;
    if (isFormal) return !isNotice && clause.pieces.some((other) => other.term);
    return !(
      isItemised &&
      /^\d{4,}$/.test(piece.text) &&
      (piece.previous?.method ?? piece.previous?.accountIds)
    );
  });
}

/** Leaves one claim for each movement, where a message gives several figures for it. */
export function reconcile(claims: Claim[], clauses: Clause[]): Claim[] {
  const kept: Claim[] = [];
  for (const claim of withoutTotal(withoutStrayNumbers(claims, clauses), clauses)) {
    const earlier = kept.at(-1);
    const merged =
      earlier && claim.clause.index - earlier.clause.index < 12
        ? merge(earlier, claim, clauses)
        : null;
    if (merged) kept.pop();
    kept.push(merged ?? claim);
  }
  return kept;
}
