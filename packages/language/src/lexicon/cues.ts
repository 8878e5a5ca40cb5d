import { MOVEMENT_CUES } from '../vocabulary/cues/movement.ts';
import { NO_MOVEMENT_CUES } from '../vocabulary/cues/no-movement.ts';
import { STRUCTURE_CUES } from '../vocabulary/cues/structure.ts';
import { PLAIN_WORDS } from '../vocabulary/grammar.ts';
import { headingsOf } from '../vocabulary/list.ts';
import { emptyBook, longestPhrase, pageFor, type PhraseMatch } from './phrase-book.ts';

const CUES = { ...MOVEMENT_CUES, ...NO_MOVEMENT_CUES, ...STRUCTURE_CUES };

/** The part that a word or phrase plays in a sentence about money. */
export type Cue = keyof typeof CUES | 'plain';

const book = emptyBook<Cue>();
for (const phrase of PLAIN_WORDS) pageFor(book, phrase.split(' ')).meaning = 'plain';
for (const [phrase, cue] of headingsOf(CUES)) pageFor(book, phrase.split(' ')).meaning = cue;

export function cueAt(keys: string[], from: number): PhraseMatch<Cue> | undefined {
  const listed = longestPhrase(book, keys, from);
  if (listed) return listed;
  // Nearly every longer word in -ei is something that the sender did: "cortei", "levei".
  return /(?<=...)(?<!vol|joqu|hoqu|spr|whe)ei$/.test(keys[from] ?? '')
    ? { meaning: 'did', to: from + 1 }
    : undefined;
}
