import type { Clause } from '../clauses/read-clauses.ts';
import { hasCue, isCue, isKnownLabel } from '../pieces/piece.ts';
import { isMovement, type Claim } from './claim.ts';

/** How many clauses away a verb can still speak for an amount. */
const REACH = 8;

/** For an amount with no verb of its own: "paguei a luz, 150", or the next item of a list. */
function findGovernor(clause: Clause, clauses: Clause[], previous: Claim | undefined): Clause {
  // "Não almocei, só um café de 7".
  if (clause.pieces[0]?.key === 'so' || clause.pieces[0]?.cue === 'but') return clause;
  const from = Math.max(clause.index - REACH, previous ? previous.clause.index + 1 : 0);
  const before = clauses.slice(from, clause.index).filter((other) => !other.asked);
  const decides = (other: Clause): boolean =>
    isMovement(other.stance) || other.stance === 'unmoved';
  const lastAct = before.findLast((other) => other.stance === 'did' && !other.relative);
  const next = clauses[clause.index + 1];
  const listHead =
    previous && !hasCue(previous.clause.pieces, 'aside') ? previous.governor : undefined;
  return (
    before.findLast(
      (other) => decides(other) && !other.relative && other.sentence >= (lastAct?.sentence ?? 0),
    ) ??
    before.findLast((other) => isMovement(other.stance) && other.relative && !previous) ??
    lastAct ??
    (next && !next.amount && !next.asked && decides(next) && !listHead ? next : undefined) ??
    (listHead?.stance === 'silent' ? undefined : listHead) ??
    clause
  );
}

/** "A luz veio 180, já paguei" and "comprei um tênis, era 200": a price beside its payment. */
function findSettlement(clause: Clause, clauses: Clause[]): Clause | undefined {
  // "Paguei a fatura que vence dia 17: 1490".
  const described =
    clause.relative && !isMovement(clause.stance) ? clauses[clause.index - 1] : undefined;
  if (
    described &&
    !described.amount &&
    isMovement(described.stance) &&
    !clauses.slice(clause.index + 1, clause.index + REACH).some((other) => other.amount)
  )
    return described;

  if (!isCue(clause.verb, 'billed', 'quoting', 'owing') || hasCue(clause.pieces, 'aside'))
    return undefined;
  const after = clauses.slice(clause.index + 1, clause.index + REACH);
  if (after.some((other) => other.amount)) return undefined;
  const later = after.find((other) => isMovement(other.stance) && !other.pieces.some(isKnownLabel));
  if (later) return later;

  const isPastPrice = /^(era|eram|tava|custava|veio|vieram|ta)$/.test(clause.verb?.key ?? '');
  if (!isPastPrice || clause.pieces.some((piece) => piece.term)) return undefined;
  const before = clauses.slice(Math.max(0, clause.index - 2), clause.index);
  return before.some((other) => other.amount)
    ? undefined
    : before.find(
        (other) =>
          isMovement(other.stance) ||
          (other.stance === 'did' &&
            clause.pieces[0]?.key === 'ta' &&
            clause.pieces[0].previous?.kind === 'word'),
      );
}

/** Every amount of the message, with what is said of it. */
export function findClaims(clauses: Clause[]): Claim[] {
  const claims: Claim[] = [];
  for (const clause of clauses) {
    const piece = clause.amount;
    if (!piece?.amount) continue;
    const governor =
      clause.stance === 'silent'
        ? findGovernor(clause, clauses, claims.at(-1))
        : (findSettlement(clause, clauses) ?? clause);
    claims.push({
      cents: piece.amount.cents,
      marked: piece.amount.marked,
      otherCents: piece.amount.otherCents,
      piece,
      clause,
      governor,
      stance: clause.asked ? 'unmoved' : governor.stance,
    });
  }
  return claims;
}
