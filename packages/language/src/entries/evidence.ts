import { GIVING_VERBS } from '../vocabulary/earning.ts';
import { piecesOf } from '../clauses/read-clauses.ts';
import { isDecisive } from '../lexicon/terms.ts';
import { hasCue, isCue, isKnownLabel, isLabel, isSmallWord, type Piece } from '../pieces/piece.ts';
import { isMovement, type Claim, type Story } from './claim.ts';

/** A note such as "conserto do portão 80" has few words that the vocabulary lacks. */
const MOST_UNKNOWN_WORDS = 3;

function speaksOfMoney(piece: Piece): boolean {
  return (
    Boolean(piece.term ?? piece.method ?? piece.accountIds ?? piece.installments) ||
    isCue(piece, 'outflow', 'settled', 'inflow', 'note', 'savings')
  );
}

function isTakenBack({ main, clauses, pieces }: Story, claim: Claim): boolean {
  if (
    pieces.some(
      (piece) =>
        piece.cue === 'denied' &&
        (!/^(mentira|so que nao|sqn)$/.test(piece.key) || piece.start > claim.piece.start),
    )
  )
    return true;
  if (isMovement(claim.stance)) return false;
  const after = clauses.filter((clause) => clause.index >= main.index);
  const staysUnpaid = after.some(
    (clause) =>
      clause.stance === 'unmoved' &&
      !clause.amount &&
      !clause.relative &&
      !clause.pieces.some(isKnownLabel),
  );
  return staysUnpaid || hasCue(piecesOf(after), 'calledOff');
}

/** With no verb at all, a message is a record only if it reads like a note or a bank's notice. */
function readsAsNote({ main, clauses, pieces }: Story, claim: Claim): boolean {
  if (claim.marked && hasCue(main.pieces, 'settled', 'inflow') && !hasCue(main.pieces, 'habit'))
    return true;
  const sentence = clauses.filter((clause) => clause.sentence === main.sentence);
  if (
    sentence.some((clause) => clause.asked) ||
    piecesOf(sentence).some(
      (piece) => isCue(piece, 'habit', 'request') && !/^(por|de)$/.test(piece.previous?.key ?? ''),
    )
  )
    return false;
  if (hasCue(pieces, 'outflow', 'settled', 'inflow', 'note')) return true;
  if (clauses.some((clause) => clause.stance === 'unmoved' && !clause.relative)) return false;
  // "Meu aluguel é 1200" states a fact.
  const [opener] = main.pieces;
  if (
    opener?.key === 'e' &&
    opener !== pieces[0] &&
    opener.previous?.kind === 'word' &&
    !hasCue(pieces, 'cost', 'did') &&
    !main.pieces.some((piece) => (opener.text === 'é' ? piece.term : isLabel(piece)))
  )
    return false;

  const hasOwnTerm = main.pieces.some((piece) => piece.term);
  const unknown = (hasOwnTerm ? main.pieces : pieces).filter(
    (piece) => isLabel(piece) && !piece.term,
  );
  const remarks = clauses.some(
    (clause) =>
      clause.stance === 'remark' &&
      !clause.relative &&
      !clause.amount &&
      (clause.index < main.index || !hasOwnTerm),
  );
  if (remarks && !(hasOwnTerm && claim.marked)) return false;
  if (claim.marked) return true;
  // "O ônibus 432 atrasou".
  if (hasCue(main.pieces, 'happened')) return false;
  if (pieces.some(speaksOfMoney) || claim.piece.previous?.key === 'por')
    return unknown.length <= MOST_UNKNOWN_WORDS;
  const onlyLabels = pieces.every(
    (piece) =>
      !piece.time &&
      (piece.kind !== 'word' ||
        isLabel(piece) ||
        isSmallWord(piece) ||
        isCue(piece, 'not', 'correction')),
  );
  const isAtEdge =
    !claim.piece.previous ||
    (claim.piece.next?.kind !== 'word' && !isSmallWord(claim.piece.previous));
  return onlyLabels && isAtEdge && unknown.length <= MOST_UNKNOWN_WORDS;
}

/** Whether the message gives reason enough to take the number for money that moved. */
export function isBelievable(story: Story, claim: Claim, continuesList: boolean): boolean {
  if (isTakenBack(story, claim)) return false;
  const isSure = claim.marked || isCue(claim.governor.verb, 'paid', 'bought', 'sold');
  if (
    !isSure &&
    hasCue(story.main.pieces, 'smallTalk') &&
    !GIVING_VERBS.has(story.main.verb?.key ?? '') &&
    !story.main.pieces.some(({ term }) => isDecisive(term))
  )
    return false;
  if (isMovement(claim.stance)) return true;
  if (continuesList && story.pieces.length <= 6 && story.main.pieces.some(isLabel)) return true;
  if (claim.stance === 'silent') return readsAsNote(story, claim);
  const isPrice = claim.stance === 'cost' || claim.piece.previous?.key === 'por';
  const isHandedOver = GIVING_VERBS.has(story.main.verb?.key ?? '');
  return claim.marked || isPrice || isHandedOver || story.pieces.some(speaksOfMoney);
}
