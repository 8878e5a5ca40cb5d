import { hasCue, is, isCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { QUESTION_TAGS } from '../vocabulary/grammar.ts';
import { CREDITOR_VERBS } from '../vocabulary/verbs.ts';
import { isMovement, type Clause } from './clause.ts';
import { isVerb, splitAtPauses, splitClauses, splitSentences } from './split.ts';
import { stanceOf, verbOf } from './stance.ts';

type Placed = Pick<Clause, 'pieces' | 'sentence' | 'asked'>;

/** A tag such as "tá?" or "anota aí?" asks nothing. */
function isRealQuestion(phrase: Piece[]): boolean {
  const mark = phrase.find((piece) => is(piece, '?'));
  if (!mark || hasCue(phrase, 'note') || isIn(mark.previous, QUESTION_TAGS)) return false;
  return phrase.some((piece) => piece.amount ?? (isLabel(piece) || isVerb(piece)));
}

/** A question runs from where it starts to the end of its sentence. */
function placeClauses(sentencePieces: Piece[], sentence: number): Placed[] {
  const isRhetorical = hasCue(sentencePieces, 'rhetorical');
  const hasMark = sentencePieces.some((piece) => is(piece, '?'));
  const placed: Placed[] = [];
  let asked = isCue(sentencePieces[0], 'wondering');
  for (const phrase of splitAtPauses(sentencePieces)) {
    asked ||= !isRhetorical && isRealQuestion(phrase);
    for (const pieces of splitClauses(phrase)) {
      // "Nem sei quanto foi o uber, mas o almoço deu 30."
      if (!hasMark && isCue(pieces[0], 'but')) asked = false;
      asked ||=
        hasCue(pieces, 'asking') && !pieces.some((piece) => is(piece, 'tanto', 'tao', 'tanta'));
      placed.push({ pieces, sentence, asked });
    }
  }
  return placed;
}

export function readClauses(message: Piece[]): Clause[] {
  const isReceipt = hasCue(message, 'settled', 'done');
  const hasDebtor =
    hasCue(message, 'payer', 'sold') || message.some((piece) => isIn(piece, CREDITOR_VERBS));

  const clauses: Clause[] = [];
  for (const { pieces, sentence, asked } of splitSentences(message).flatMap(placeClauses)) {
    const amount = pieces.find((piece) => piece.amount);
    const verb = verbOf(pieces, amount);
    const relative = isCue(pieces[0], 'that');
    let stance = stanceOf({ pieces, amount, verb }, hasDebtor);
    // A receipt gives the due date of the bill that it settled.
    if (isReceipt && !amount && verb?.cue === 'owing') stance = 'remark';
    // "Me mostra o que passou de 100" is all one request.
    if (relative && clauses.at(-1)?.stance === 'unmoved' && !isMovement(stance)) stance = 'unmoved';
    // "Vendi a bike que comprei por 1000" tells of an older purchase.
    if (relative && verb?.cue === 'bought' && clauses.at(-1)?.verb?.cue === 'sold') {
      stance = 'remark';
    }
    clauses.push({
      pieces,
      index: clauses.length,
      sentence,
      amount,
      verb,
      stance,
      relative,
      asked,
    });
  }
  return clauses;
}
