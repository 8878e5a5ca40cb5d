import type { Claim, Story } from '../claims/claim.ts';
import type { Clause } from '../clauses/clause.ts';
import { isDecisive } from '../lexicon/terms.ts';
import { hasCue, isCue, isIn, isKnownLabel, isLabel, type Piece } from '../pieces/piece.ts';
import { SMALL_WORDS } from '../vocabulary/grammar.ts';
import { PARTNERS } from '../vocabulary/people.ts';

function fitsInName(piece: Piece): boolean {
  if (piece.kind === 'mark' || isIn(piece, SMALL_WORDS) || isCue(piece, 'outflow', 'settled'))
    return true;
  return (
    Boolean(isLabel(piece) ? piece.term : piece.method) || /^(hoje|ontem|\d{4})$/.test(piece.key)
  );
}

function hasPurpose({ pieces }: Clause): boolean {
  return pieces.some(({ method, term }) => method ?? isDecisive(term)) || hasCue(pieces, 'savings');
}

function spendsTime({ verb }: Clause): boolean {
  return /(horas?|minutos|dias|tempo|mico)$/.test(verb?.next?.key ?? '');
}

/** The clause that tells of a payment and leaves out how much: "paguei a luz", "farmácia". */
export function findPaymentWithoutAmount(clauses: Clause[], pieces: Piece[]): Clause | undefined {
  if (clauses[0]?.asked || hasCue(pieces, 'request', 'denied')) return undefined;
  const told = clauses.filter((clause) => !clause.asked);
  const isBareName = pieces.every(fitsInName) && pieces.some((piece) => piece.term);
  return (
    told.find(
      (clause) => (clause.stance === 'out' || clause.verb?.cue === 'sold') && !spendsTime(clause),
    ) ??
    told.find(
      (clause) => (clause.stance === 'in' || clause.stance === 'did') && hasPurpose(clause),
    ) ??
    (isBareName ? told[0] : undefined)
  );
}

/** In "uber 20 e paguei a luz", the light bill is a second payment. */
export function findOtherPayment({ main, clauses }: Story): Clause | undefined {
  const categoryIn = ({ pieces }: Clause): string | undefined =>
    pieces.find(isKnownLabel)?.term?.expense?.category;
  if (!categoryIn(main)) return undefined;
  return clauses.find((clause) => {
    const isJoined = isCue((clause.index > main.index ? clause : main).pieces[0], 'and');
    return (
      isJoined &&
      clause.verb?.key === 'paguei' &&
      clause.stance === 'out' &&
      !clause.amount &&
      ![undefined, categoryIn(main)].includes(categoryIn(clause))
    );
  });
}

/** "A luz veio 180" and "meu marido pagou o gás, 120" may be meant for the books, or not. */
export function mayHaveBeenPaid({ clause, governor }: Claim, pieces: Piece[]): boolean {
  if (clause.asked || hasCue(pieces, 'request', 'owing', 'intending', 'not', 'denied'))
    return false;
  const isByPartner =
    isCue(governor.verb, 'theyPaid', 'theirMoney') &&
    pieces.some((piece) => PARTNERS.has(piece.key));
  const isUndecided =
    isByPartner || governor.verb?.cue === 'billed' || governor.stance === 'silent';
  return isUndecided && pieces.some((piece) => piece.term?.expense);
}
