import type { Claim, Story } from '../claims/claim.ts';
import type { Clause } from '../clauses/clause.ts';
import { isDecisive } from '../lexicon/terms.ts';
import { hasCue, is, isCue, isIn, isKnownLabel, type Piece } from '../pieces/piece.ts';
import { SMALL_WORDS } from '../vocabulary/grammar.ts';
import { PARTNERS } from '../vocabulary/people.ts';

/** "Farmácia", "aluguel pago ontem". */
function isBareName(pieces: Piece[]): boolean {
  const goesWithName = (piece: Piece): boolean =>
    piece.kind === 'mark' ||
    piece.method !== undefined ||
    isIn(piece, SMALL_WORDS) ||
    isCue(piece, 'outflow', 'settled') ||
    /^(hoje|ontem|\d{4})$/.test(piece.key);
  return (
    pieces.some(isKnownLabel) && pieces.every((piece) => isKnownLabel(piece) || goesWithName(piece))
  );
}

/** "Paguei", "vendi", but not "gastei 2 horas". */
function statesPayment({ stance, verb }: Clause): boolean {
  const spendsNoMoney = /(horas?|minutos|dias|tempo|mico)$/.test(verb?.next?.key ?? '');
  return (stance === 'out' || verb?.cue === 'sold') && !spendsNoMoney;
}

/** "Fui no mercado", "cortei o cabelo", "caiu o pagamento". */
function impliesPayment({ stance, pieces }: Clause): boolean {
  if (stance === 'in') return pieces.some((piece) => piece.method ?? piece.term?.income);
  const costsMoney = ({ method, term, cue }: Piece): boolean =>
    method !== undefined ||
    cue === 'savings' ||
    isDecisive(term) ||
    term?.expense?.category === 'personalCare';
  return stance === 'did' && pieces.some(costsMoney);
}

/** The clause that tells of a payment and leaves out how much. */
export function findPaymentWithoutAmount(clauses: Clause[], pieces: Piece[]): Clause | undefined {
  if (clauses[0]?.asked || hasCue(pieces, 'request', 'denied')) return undefined;
  const told = clauses.filter((clause) => !clause.asked);
  return (
    told.find(statesPayment) ??
    told.find(impliesPayment) ??
    (isBareName(pieces) ? told[0] : undefined)
  );
}

function categoryIn({ pieces }: Clause): string | undefined {
  return pieces.find(isKnownLabel)?.term?.expense?.category;
}

/** In "uber 20 e paguei a luz", the light bill is a second payment. */
export function findOtherPayment({ main, clauses }: Story): Clause | undefined {
  const other = clauses.find(
    ({ verb, stance, amount }) => is(verb, 'paguei') && stance === 'out' && !amount,
  );
  if (!other || !categoryIn(main) || !categoryIn(other) || categoryIn(main) === categoryIn(other)) {
    return undefined;
  }
  const second = other.index > main.index ? other : main;
  return isCue(second.pieces[0], 'and') ? other : undefined;
}

/** "A luz veio 180" and "meu marido pagou o gás, 120" may be meant for the books, or not. */
export function mayHaveBeenPaid({ clause, governor }: Claim, pieces: Piece[]): boolean {
  if (clause.asked || hasCue(pieces, 'request', 'owing', 'intending', 'not', 'denied')) {
    return false;
  }
  const isByPartner =
    isCue(governor.verb, 'theyPaid', 'theirMoney') && pieces.some((piece) => isIn(piece, PARTNERS));
  const isUndecided =
    isByPartner || governor.verb?.cue === 'billed' || governor.stance === 'silent';
  return isUndecided && pieces.some((piece) => piece.term?.expense);
}
