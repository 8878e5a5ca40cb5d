import { readClauses, type Clause } from '../clauses/read-clauses.ts';
import { guessMisspelt } from '../pieces/misspellings.ts';
import { hasCue, isCue, isLabel, isSmallWord, type Piece } from '../pieces/piece.ts';
import { readPieces } from '../pieces/read-pieces.ts';
import type { Entry, Sender } from '../reading.ts';
import { isMovement, type Story } from './claim.ts';
import { toEntry } from './entry.ts';
import { isBelievable } from './evidence.ts';
import { findClaims } from './find-claims.ts';
import { multiply } from './multiply.ts';
import { reconcile } from './reconcile.ts';
import { shareDetails } from './shared-details.ts';
import { storyOf, tellStories } from './stories.ts';
import { isAhead } from './when.ts';

/** "Farmácia" or "aluguel pago": nothing but the name of an expense. */
function isBareName(pieces: Piece[]): boolean {
  const fits = (piece: Piece): boolean =>
    piece.kind === 'mark' ||
    isSmallWord(piece) ||
    isCue(piece, 'outflow', 'settled') ||
    (isLabel(piece) && piece.term !== undefined) ||
    piece.method !== undefined ||
    /^(hoje|ontem)$/.test(piece.key);
  return pieces.every(fits) && pieces.some(isLabel);
}

/** A message that tells of a payment and leaves out how much. */
function findStoryWithoutAmount(clauses: Clause[], pieces: Piece[]): Story | undefined {
  if (clauses[0]?.asked || hasCue(pieces, 'request', 'denied')) return undefined;
  const told = clauses.filter((clause) => !clause.asked);
  const hasPurpose = (clause: Clause): boolean =>
    clause.pieces.some(
      (piece) => piece.method ?? (piece.term && piece.term.expense?.rank !== 'hint'),
    );
  const main =
    told.find((clause) => clause.stance === 'out' || clause.verb?.cue === 'sold') ??
    told.find(
      (clause) => (clause.stance === 'in' || clause.stance === 'did') && hasPurpose(clause),
    ) ??
    (isBareName(pieces) ? told[0] : undefined);
  return main && storyOf(main, main, clauses);
}

/** The movements of money that a message reports, in the order it gives them. */
export function readEntries(text: string, sender: Sender): Entry[] {
  const pieces = readPieces(text, { ...sender, tense: 'past' });
  const clauses = readClauses(pieces);
  const claims = findClaims(clauses);

  if (claims.length === 0) {
    const story = findStoryWithoutAmount(clauses, pieces);
    return story
      ? shareDetails([{ story, claim: null }], sender.today).map((told) => toEntry(told, sender))
      : [];
  }

  const moved = claims.filter(({ stance }) => stance !== 'unmoved' && stance !== 'remark');
  const stories = tellStories(reconcile(moved.map(multiply), clauses), clauses);
  for (const { story } of stories) guessMisspelt(story.pieces);
  const believable = stories
    .filter(({ story, claim }) => isBelievable(story, claim))
    .map(({ claim }) => claim);

  return shareDetails(tellStories(believable, clauses), sender.today)
    .filter(
      ({ story, when }) =>
        !when || !isAhead(when, sender.today) || isMovement(story.governor.stance),
    )
    .map((told) => toEntry(told, sender));
}
