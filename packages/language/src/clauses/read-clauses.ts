import { hasCue, isCue, isLabel, type Piece } from '../pieces/piece.ts';
import { isVerb, splitAtPauses, splitClauses, splitSentences } from './split.ts';
import { stanceOf, type Stance } from './stance.ts';

export interface Clause {
  pieces: Piece[];
  /** Its place among the message's clauses, and that of its sentence. */
  index: number;
  sentence: number;
  amount: Piece | undefined;
  verb: Piece | undefined;
  stance: Stance;
  /** Opened by "que", so it mostly describes a thing: "a conta que venceu ontem". */
  relative: boolean;
  asked: boolean;
}

/** A tag such as "tá?" or "anota aí?" asks nothing. */
function isRealQuestion(phrase: Piece[]): boolean {
  const mark = phrase.find((piece) => piece.key === '?');
  if (!mark || hasCue(phrase, 'note')) return false;
  if (/^(ta|ne|viu|ok|beleza|certo|hein|ta bom|visse)$/.test(mark.previous?.key ?? ''))
    return false;
  return phrase.some((piece) => piece.amount ?? (isLabel(piece) || isVerb(piece)));
}

export function readClauses(message: Piece[]): Clause[] {
  const clauses: Clause[] = [];
  splitSentences(message).forEach((sentencePieces, sentence) => {
    const isRhetorical = hasCue(sentencePieces, 'rhetorical');
    let asked = false;
    for (const phrase of splitAtPauses(sentencePieces)) {
      asked ||= !isRhetorical && isRealQuestion(phrase);
      for (const pieces of splitClauses(phrase)) {
        asked ||= hasCue(pieces, 'asking');
        const amount = pieces.find((piece) => piece.amount);
        clauses.push({
          pieces,
          index: clauses.length,
          sentence,
          amount,
          verb: pieces.find(isVerb),
          stance: stanceOf(pieces, amount),
          relative: isCue(pieces[0], 'that'),
          asked,
        });
      }
    }
  });
  return clauses;
}

export function piecesOf(clauses: readonly Clause[]): Piece[] {
  return clauses.flatMap((clause) => clause.pieces);
}
