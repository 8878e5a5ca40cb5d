import { hasCue, isCue, isLabel, type Piece } from '../pieces/piece.ts';
import { isVerb, splitAtPauses, splitClauses, splitSentences } from './split.ts';
import { stanceOf, verbOf, type Stance } from './stance.ts';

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

/** What the rest of the message tells about any one clause. */
interface Background {
  isReceipt: boolean;
  /** Someone is named who would pay the sender: a customer, a buyer, a debtor. */
  hasDebtor: boolean;
}

function backgroundOf(message: Piece[]): Background {
  const isOwed = (piece: Piece): boolean => /^(devia|devendo|emprestei|anunciei)$/.test(piece.key);
  return {
    isReceipt: hasCue(message, 'settled', 'done'),
    hasDebtor: hasCue(message, 'payer', 'sold') || message.some(isOwed),
  };
}

function stanceInMessage(
  { pieces, amount, verb }: Pick<Clause, 'pieces' | 'amount' | 'verb'>,
  before: Clause | undefined,
  background: Background,
): Stance {
  const stance = stanceOf(pieces, amount, background.hasDebtor);
  // A receipt gives the due date of the bill that it settled.
  if (background.isReceipt && !amount && verb?.cue === 'owing') return 'remark';
  // "Me mostra o que passou de 100" is all one request.
  const continuesUnmoved = isCue(pieces[0], 'that') && before?.stance === 'unmoved';
  return continuesUnmoved && stance !== 'out' && stance !== 'in' ? 'unmoved' : stance;
}

export function readClauses(message: Piece[]): Clause[] {
  const clauses: Clause[] = [];
  const background = backgroundOf(message);
  splitSentences(message).forEach((sentencePieces, sentence) => {
    const isRhetorical = hasCue(sentencePieces, 'rhetorical');
    const hasMark = sentencePieces.some((piece) => piece.key === '?');
    let asked = isCue(sentencePieces[0], 'wondering');
    for (const phrase of splitAtPauses(sentencePieces)) {
      asked ||= !isRhetorical && isRealQuestion(phrase);
      for (const pieces of splitClauses(phrase)) {
        // "Nem sei quanto foi o uber, mas o almoço deu 30."
        if (!hasMark && isCue(pieces[0], 'but')) asked = false;
        asked ||= hasCue(pieces, 'asking');
        const amount = pieces.find((piece) => piece.amount);
        const verb = verbOf(pieces, amount);
        clauses.push({
          pieces,
          index: clauses.length,
          sentence,
          amount,
          verb,
          stance: stanceInMessage({ pieces, amount, verb }, clauses.at(-1), background),
          relative: isCue(pieces[0], 'that'),
          asked,
        });
      }
    }
  });
  return clauses;
}

export function piecesOf(clauses: readonly Clause[]): Piece[] {
  const pieces: Piece[] = [];
  for (const clause of clauses) pieces.push(...clause.pieces);
  return pieces;
}
