import { CATEGORY_KEYS, SYSTEM_CATEGORIES, type CategoryKey } from '@foiquanto/domain/categories';
import { normalize } from '../text/normalize.ts';
import { joinNumberWords } from '../text/number-words.ts';
import { respell } from '../text/respell.ts';
import { tokenize } from '../text/tokenize.ts';
import { OF_WORDS, POSSESSIVES } from '../vocabulary/grammar.ts';
import { list } from '../vocabulary/list.ts';
import { TOPICS } from '../vocabulary/topics.ts';
import { emptyBook, longestPhrase, pageFor, type PhraseMatch } from './phrase-book.ts';

export interface Sense {
  category: CategoryKey;
  rank: 'thing' | 'place' | 'hint';
}

/** A word or phrase of the category vocabulary, with what it means as money out and as money in. */
export interface Term {
  spelling: string;
  expense?: Sense;
  income?: Sense;
}

export function isMoreThanHint(sense: Sense | undefined): boolean {
  return sense !== undefined && sense.rank !== 'hint';
}

/** More than a hint, as money out or as money in. */
export function isDecisive(term: Term | undefined): boolean {
  return isMoreThanHint(term?.expense) || isMoreThanHint(term?.income);
}

/** "Conta luz", "conta de luz" and "conta da minha luz" are one term. */
const LINKS = new Set([...OF_WORDS, ...POSSESSIVES, 'pra', 'pro', 'o', 'a', '-']);

/** A singular and its plural share a stem. It need not be a real word. */
export function stemOf(key: string): string {
  if (key.length < 4 || !key.endsWith('s') || LINKS.has(key)) return key;
  return key
    .replace(/[oa]es$/, 'ao')
    .replace(/(?<=..[aeo])is$/, 'l')
    .replace(/ns$/, 'm')
    .replace(/(?<=[aeiou][rz])es$|s$/, '');
}

const book = emptyBook<Term>();

function addTerms(terms: string | undefined, sense: Sense): void {
  for (const spelling of list(terms ?? '')) {
    const keys = joinNumberWords(respell(tokenize(normalize(spelling)))).map((token) => token.key);
    const page = pageFor(
      book,
      keys.filter((key, index) => index === 0 || !LINKS.has(key)).map(stemOf),
    );
    page.meaning ??= { spelling };
    page.meaning[SYSTEM_CATEGORIES[sense.category].type] ??= sense;
  }
}

for (const category of CATEGORY_KEYS) {
  const { things, places, merchants, hints } = TOPICS[category];
  addTerms(things, { category, rank: 'thing' });
  addTerms(places, { category, rank: 'place' });
  addTerms(merchants, { category, rank: 'place' });
  addTerms(hints, { category, rank: 'hint' });
}

export function termAt(stems: string[], from: number): PhraseMatch<Term> | undefined {
  return longestPhrase(book, stems, from, LINKS);
}

/** The one-word terms, by stem. */
export function oneWordTerms(): [string, Term][] {
  return [...book.next].flatMap(([stem, { meaning }]) => (meaning ? [[stem, meaning]] : []));
}
