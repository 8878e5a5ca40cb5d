import { isMovement, piecesOf, type Clause } from '../clauses/clause.ts';
import { isDecisive } from '../lexicon/terms.ts';
import { hasCue, is, isCue, isIn, isKnownLabel, isLabel } from '../pieces/piece.ts';
import { GIVING_VERBS } from '../vocabulary/verbs.ts';
import type { Claim, Story } from './claim.ts';
import { readsAsNote, speaksOfMoney } from './notes.ts';

const LONGEST_LIST_ITEM = 6;
/** School marks go up to 1000. */
const HIGHEST_SCORE_CENTS = 100_000;

/** "Compra negada", or a closing "só que não". */
function isDenied({ pieces }: Story, claim: Claim): boolean {
  return pieces.some(
    ({ cue, start }) => cue === 'denied' || (cue === 'kidding' && start > claim.piece.start),
  );
}

/** "Cobrou 800 e eu desisti", "deu 150, pago amanhã". */
function fellThrough({ main, clauses }: Story): boolean {
  const after = clauses.filter((clause) => clause.index >= main.index);
  const leavesItUnpaid = ({ stance, amount, relative, verb, pieces }: Clause): boolean =>
    stance === 'unmoved' &&
    !amount &&
    (!relative || is(verb, 'pagou', 'bancou')) &&
    !pieces.some(isKnownLabel);
  return after.some(leavesItUnpaid) || hasCue(piecesOf(after), 'calledOff');
}

/** "Tirei 920 na redação", "a glicose deu 110". */
function isSmallTalk(
  { main: { pieces } }: Story,
  { cents, marked, governor: { verb } }: Claim,
): boolean {
  if (
    marked ||
    cents > HIGHEST_SCORE_CENTS ||
    isCue(verb, 'paid', 'bought', 'sold') ||
    isIn(verb, GIVING_VERBS)
  ) {
    return false;
  }
  return hasCue(pieces, 'smallTalk') && !pieces.some(({ term }) => isDecisive(term));
}

/** Whether the message gives reason enough to take the number for money that moved. */
export function isBelievable(story: Story, claim: Claim, isInList: boolean): boolean {
  if (isDenied(story, claim) || isSmallTalk(story, claim)) return false;
  if (isMovement(claim.stance)) return true;
  if (fellThrough(story)) return false;

  const { main, pieces } = story;
  if (isInList && !main.verb && pieces.length <= LONGEST_LIST_ITEM && main.pieces.some(isLabel)) {
    return true;
  }
  if (claim.stance === 'silent') return readsAsNote(story, claim);
  const isPrice = claim.marked || claim.stance === 'cost' || is(claim.piece.previous, 'por');
  return isPrice || isIn(main.verb, GIVING_VERBS) || pieces.some(speaksOfMoney);
}
