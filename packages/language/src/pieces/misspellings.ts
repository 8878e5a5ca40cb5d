import { guessTerm } from '../lexicon/misspelt-terms.ts';
import { isDecisive } from '../lexicon/terms.ts';
import { isLabel, type Piece } from './piece.ts';

/** Past this many unknown words a text is prose, where a near match is mostly chance. */
const MOST_GUESSES = 4;

/** Where no word is a known thing or place, takes an unknown one for the term that it resembles. */
export function guessMisspelt(pieces: Piece[]): void {
  if (pieces.some(({ term }) => isDecisive(term))) return;
  const unknown = pieces.filter((piece) => isLabel(piece) && !piece.term && !piece.cue);
  if (unknown.length > MOST_GUESSES) return;
  const hasLowerCase = pieces.some((piece) => /\p{Ll}/u.test(piece.text));
  for (const piece of unknown) {
    const isName = hasLowerCase && piece.previous !== undefined && /^\p{Lu}/u.test(piece.text);
    if (isName) continue;
    piece.term = guessTerm(piece.text);
    // A short word may well be what was meant, so the description keeps it as typed.
    piece.misspelt = piece.term !== undefined && piece.key.length >= 6;
  }
}
