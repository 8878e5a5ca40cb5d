import { MOVEMENT_CUES } from '../vocabulary/cues/movement.ts';
import { NO_MOVEMENT_CUES } from '../vocabulary/cues/no-movement.ts';
import { STRUCTURE_CUES } from '../vocabulary/cues/structure.ts';
import { PLAIN_WORDS } from '../vocabulary/grammar.ts';
import { headingsOf } from '../vocabulary/list.ts';
import { emptyBook, longestPhrase, pageFor, type PhraseMatch } from './phrase-book.ts';

const CUES = { ...MOVEMENT_CUES, ...NO_MOVEMENT_CUES, ...STRUCTURE_CUES };

/** The part that a word or phrase plays in a sentence about money. */
export type Cue = keyof typeof CUES | 'happened' | 'plain';

const book = emptyBook<Cue>();
for (const phrase of PLAIN_WORDS) pageFor(book, phrase.split(' ')).meaning = 'plain';
for (const [phrase, cue] of headingsOf(CUES)) pageFor(book, phrase.split(' ')).meaning = cue;

/** A verb that no list has still shows by its ending who acted: "cortei", "atrasou", "saindo". */
export function cueByEnding(key: string): Cue | undefined {
  if (/...(ei|amos)$/.test(key)) return 'did';
  if (/...(ou|iu|eu|[aei]ram)$/.test(key)) return 'happened';
  return /..[aei]ndo$/.test(key) ? 'plain' : undefined;
}

export function cueAt(keys: string[], from: number): PhraseMatch<Cue> | undefined {
  return longestPhrase(book, keys, from);
}
