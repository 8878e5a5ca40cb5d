import type { Claim, Telling } from '../claims/claim.ts';
import { isBelievable } from '../claims/evidence.ts';
import { findClaims } from '../claims/find-claims.ts';
import { multiply } from '../claims/multiply.ts';
import { reconcile } from '../claims/reconcile.ts';
import { storyOf, tellStories } from '../claims/stories.ts';
import { isMovement, type Clause } from '../clauses/clause.ts';
import { readClauses } from '../clauses/read-clauses.ts';
import { guessMisspelt } from '../pieces/misspellings.ts';
import type { Piece } from '../pieces/piece.ts';
import { readPieces } from '../pieces/read-pieces.ts';
import type { Entry, Sender } from '../reading.ts';
import { toEntry } from './entry.ts';
import { shareDetails } from './shared-details.ts';
import { findOtherPayment, findPaymentWithoutAmount, mayHaveBeenPaid } from './unfinished.ts';
import { isAhead } from './when.ts';

function findMovements(claims: Claim[], clauses: Clause[]): Telling[] {
  const moved = claims.filter(({ stance }) => stance !== 'unmoved' && stance !== 'remark');
  const candidates = tellStories(reconcile(moved.map(multiply), clauses), clauses);
  for (const { story } of candidates) guessMisspelt(story.pieces);

  const sure = candidates.filter(({ story, claim }) => isBelievable(story, claim, false));
  if (sure.length === 0 || sure.length === candidates.length) return sure;

  const listed = candidates.filter(({ story, claim }) => isBelievable(story, claim, true));
  // The clauses of a number that proved to be no money go back to its neighbours.
  return tellStories(
    listed.map(({ claim }) => claim),
    clauses,
  );
}

function withOtherPayment(movements: Telling[]): Telling[] {
  const other = movements.map(({ story }) => findOtherPayment(story)).find(Boolean);
  return other ? [...movements, { story: storyOf(other, other, [other]), claim: null }] : movements;
}

/** What is worth a question in a message that gives nothing to save. */
function findUnfinished(claims: Claim[], clauses: Clause[], pieces: Piece[]): Telling[] {
  const [claim] = claims;
  if (!claim) {
    const main = findPaymentWithoutAmount(clauses, pieces);
    return main ? [{ story: storyOf(main, main, clauses), claim: null }] : [];
  }
  if (claims.length > 1 || !mayHaveBeenPaid(claim, pieces)) return [];
  return [{ story: storyOf(claim.clause, claim.governor, clauses), claim, maybeUnpaid: true }];
}

/** "35 + 48". */
function isArithmetic(pieces: Piece[]): boolean {
  return pieces.length > 2 && pieces.every(({ amount, key }) => amount ?? /^[-+=/]$/.test(key));
}

/** The movements of money that a message reports, in the order it gives them. */
export function readEntries(text: string, sender: Sender): Entry[] {
  const pieces = readPieces(text, {
    today: sender.today,
    accounts: sender.accounts,
    tense: 'past',
  });
  if (isArithmetic(pieces)) return [];
  const clauses = readClauses(pieces);
  const claims = findClaims(clauses);
  const movements = findMovements(claims, clauses);
  const tellings =
    movements.length > 0 ? withOtherPayment(movements) : findUnfinished(claims, clauses, pieces);

  return (
    shareDetails(tellings, sender.today)
      // "Dentista 200 amanhã" is a plan.
      .filter(
        ({ story, when }) =>
          !when || !isAhead(when, sender.today) || isMovement(story.governor.stance),
      )
      .map((told) => toEntry(told, sender))
  );
}
