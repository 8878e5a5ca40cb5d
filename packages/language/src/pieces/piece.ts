import type { Cue } from '../lexicon/cues.ts';
import type { Term } from '../lexicon/terms.ts';
import type { Span } from '../spans/span.ts';
import { DETERMINERS, SMALL_WORDS } from '../vocabulary/grammar.ts';

/** A stretch of a message that means one thing: a span, a phrase, a word or a mark. */
export interface Piece extends Span {
  kind: 'span' | 'word' | 'mark';
  /** Its tokens' keys, with spaces between. */
  key: string;
  /** As it was typed. */
  text: string;
  /** Where it starts in the normalised text. */
  start: number;
  cue?: Cue;
  term?: Term;
  /** A description shows its term's spelling in place of what was typed. */
  misspelt?: boolean;
  previous?: Piece;
  next?: Piece;
}

export function is(piece: Piece | undefined, ...keys: string[]): boolean {
  return piece !== undefined && keys.includes(piece.key);
}

export function isIn(piece: Piece | undefined, keys: ReadonlySet<string>): boolean {
  return piece !== undefined && keys.has(piece.key);
}

export function isCue(piece: Piece | undefined, ...cues: Cue[]): boolean {
  return piece?.cue !== undefined && cues.includes(piece.cue);
}

export function hasCue(pieces: readonly Piece[], ...cues: Cue[]): boolean {
  return pieces.some(({ cue }) => cue !== undefined && cues.includes(cue));
}

/** Whether it could be part of the name of what was bought. */
export function isLabel(piece: Piece | undefined): boolean {
  if (piece?.kind !== 'word' || SMALL_WORDS.has(piece.key)) return false;
  return piece.cue === undefined || isCue(piece, 'payer', 'savings', 'smallTalk');
}

export function isKnownLabel(piece: Piece): boolean {
  return piece.term !== undefined && isLabel(piece);
}

/** The word that introduces a piece, past any article: "pro" in "pro meu gato". */
export function leadIn({ previous }: Piece): Piece | undefined {
  if (!isIn(previous, DETERMINERS)) return previous;
  return isIn(previous?.previous, DETERMINERS) ? previous?.previous?.previous : previous?.previous;
}

export function isLedBy(piece: Piece, keys: ReadonlySet<string>): boolean {
  return isIn(leadIn(piece), keys);
}

/** Typed with no space before it. */
export function isRunOn({ previous, start }: Piece): boolean {
  return previous !== undefined && previous.start + previous.text.length === start;
}
