import type { Cue } from '../lexicon/cues.ts';
import type { Term } from '../lexicon/terms.ts';
import type { Span } from '../spans/span.ts';
import {
  ARTICLES,
  AT_WORDS,
  OF_WORDS,
  OTHER_PREPOSITIONS,
  POSSESSIVES,
  TO_WORDS,
} from '../vocabulary/grammar.ts';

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
  /** Its term is a guess at what a typo meant. */
  misspelt?: boolean;
  previous?: Piece;
  next?: Piece;
}

const DETERMINERS = new Set([...ARTICLES, ...POSSESSIVES]);
const SMALL_WORDS = new Set([
  ...DETERMINERS,
  ...OF_WORDS,
  ...AT_WORDS,
  ...TO_WORDS,
  ...OTHER_PREPOSITIONS,
]);
const NOUN_CUES = new Set<Cue>(['payer', 'savings', 'smallTalk']);

export function hasCue(pieces: readonly Piece[], ...cues: Cue[]): boolean {
  return pieces.some((piece) => isCue(piece, ...cues));
}

export function isCue(piece: Piece | undefined, ...cues: Cue[]): boolean {
  return piece?.cue !== undefined && cues.includes(piece.cue);
}

export function isSmallWord(piece: Piece): boolean {
  return SMALL_WORDS.has(piece.key);
}

/** Whether it could be part of the name of what was bought. */
export function isLabel(piece: Piece | undefined): boolean {
  if (piece?.kind !== 'word' || isSmallWord(piece)) return false;
  return piece.cue === undefined || NOUN_CUES.has(piece.cue);
}

export function isKnownLabel(piece: Piece): boolean {
  return piece.term !== undefined && isLabel(piece);
}

/** "Salário", "estorno", "venda". */
export function isIncomeByItself({ term }: Piece): boolean {
  return term?.income?.rank === 'thing';
}

/** The word that introduces a piece, past any article: "pro" in "pro meu gato". */
export function leadIn(piece: Piece): Piece | undefined {
  const { previous } = piece;
  if (!previous || !DETERMINERS.has(previous.key)) return previous;
  return DETERMINERS.has(previous.previous?.key ?? '')
    ? previous.previous?.previous
    : previous.previous;
}

export function isLedBy(piece: Piece, words: ReadonlySet<string>): boolean {
  return words.has(leadIn(piece)?.key ?? '');
}

/** "Hoje, não, pera, foi ontem" takes back "hoje"; "água, quer dizer, luz" takes back "água". */
export function isRetracted({ next }: Piece): boolean {
  let following = next;
  for (
    let skipped = 0;
    skipped < 3 && /^(\W|ah|eh|ai|opa)$/.test(following?.key ?? '');
    skipped += 1
  ) {
    following = following?.next;
  }
  if (following?.key !== 'nao') return isCue(following, 'correction');
  return following.next?.cue === undefined || isCue(following.next, 'cost', 'correction', 'plain');
}
