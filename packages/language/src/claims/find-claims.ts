import { isMovement, type Clause } from '../clauses/clause.ts';
import { hasCue, is, isCue, isIn, isKnownLabel } from '../pieces/piece.ts';
import { PRICING_VERBS } from '../vocabulary/verbs.ts';
import type { Claim } from './claim.ts';

/** How many clauses away a verb can still speak for an amount. */
const REACH = 8;

/** The clauses around an amount, up to the amounts on either side. */
interface Neighbours {
  before: Clause[];
  after: Clause[];
  previous: Claim | undefined;
}

function decides({ stance }: Clause): boolean {
  return isMovement(stance) || stance === 'unmoved';
}

/** For an amount with no verb of its own: "paguei a luz, 150", or the next item of a list. */
function findVerbFor(clause: Clause, { before, after, previous }: Neighbours): Clause | undefined {
  // "Não almocei, só um café de 7".
  if (is(clause.pieces[0], 'so') || isCue(clause.pieces[0], 'but')) return undefined;

  // "Seu saldo é R$ 90", "Limite disp. R$ 90".
  const justBefore = before.at(-1);
  if (
    justBefore?.stance === 'remark' &&
    !clause.pieces.some(isKnownLabel) &&
    hasCue(justBefore.pieces, 'aside')
  ) {
    return justBefore;
  }

  const lastAct = before.findLast(({ stance, relative }) => stance === 'did' && !relative);
  // An act in a later sentence, or after "mas", leaves behind what was said before it.
  const isSuperseded = ({ sentence, index }: Clause): boolean =>
    lastAct !== undefined &&
    (sentence < lastAct.sentence || (index < lastAct.index && isCue(lastAct.pieces[0], 'but')));
  const earlier =
    before.findLast((other) => decides(other) && !other.relative && !isSuperseded(other)) ??
    before.findLast((other) => isMovement(other.stance) && other.relative && !previous) ??
    lastAct;
  if (earlier) return earlier;
  if (previous && !hasCue(previous.governor.pieces, 'aside')) {
    return previous.governor.stance === 'silent' ? undefined : previous.governor;
  }
  return after.slice(0, 1).find((next) => decides(next) && !next.amount && !next.asked);
}

/** In speech "tá" is a pause as often as a verb: "cortei o cabelo tá quarenta reais". */
function opensWithPause({ pieces: [first] }: Clause): boolean {
  return is(first, 'ta') && first?.previous?.kind === 'word';
}

/** A payment that names nothing new. One that someone made for the sender is not theirs. */
function settles({ stance, verb, pieces }: Clause): boolean {
  return (
    (isMovement(stance) || (stance === 'did' && is(verb, 'levei', 'peguei', 'trouxe', 'fechei'))) &&
    !pieces.some(isKnownLabel) &&
    !(is(verb, 'pagou') && is(verb?.next, 'pra mim'))
  );
}

/** For a price beside its payment: "a luz veio 180, já paguei", "comprei um tênis, era 200". */
function findPaymentOf(clause: Clause, { before, after }: Neighbours): Clause | undefined {
  if (isMovement(clause.stance) || after.some((other) => other.amount)) return undefined;
  const justBefore = before.at(-1);
  // "Paguei a fatura que vence dia 17: 1490".
  if (clause.relative && justBefore && isMovement(justBefore.stance)) return justBefore;

  const givesPrice = isCue(clause.verb, 'billed', 'quoting', 'owing') || is(clause.verb, 'comprou');
  if (!givesPrice || hasCue(clause.pieces, 'aside')) return undefined;
  const later = after.find(settles);
  if (later || !isIn(clause.verb, PRICING_VERBS) || clause.pieces.some((piece) => piece.term)) {
    return later;
  }
  return before
    .slice(-2)
    .find(({ stance }) => isMovement(stance) || (stance === 'did' && opensWithPause(clause)));
}

/** Every amount of the message, with what is said of it. */
export function findClaims(clauses: Clause[]): Claim[] {
  const claims: Claim[] = [];
  for (const clause of clauses) {
    const { amount: piece, index } = clause;
    if (!piece?.amount) continue;

    const previous = claims.at(-1);
    const from = Math.max(index - REACH, previous ? previous.clause.index + 1 : 0);
    const before = clauses.slice(from, index).filter((other) => !other.asked);
    const neighbours = { before, after: clauses.slice(index + 1, index + REACH), previous };
    const withVerb =
      (clause.stance === 'silent' ? findVerbFor(clause, neighbours) : undefined) ?? clause;
    const governor = findPaymentOf(withVerb, neighbours) ?? withVerb;

    const { cents, marked, otherCents } = piece.amount;
    claims.push({
      cents,
      marked,
      otherCents,
      piece,
      clause,
      governor,
      stance: clause.asked ? 'unmoved' : governor.stance,
    });
  }
  return claims;
}
