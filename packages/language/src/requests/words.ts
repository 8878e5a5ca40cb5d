import { emptyBook, longestPhrase, pageFor, type PhraseBook } from '../lexicon/phrase-book.ts';
import { stemOf } from '../lexicon/terms.ts';
import { normalize } from '../text/normalize.ts';
import { respell } from '../text/respell.ts';
import { tokenize } from '../text/tokenize.ts';
import { ARTICLES, AT_WORDS, OF_WORDS, POSSESSIVES, TO_WORDS } from '../vocabulary/grammar.ts';
import { list } from '../vocabulary/list.ts';

export interface Word {
  key: string;
  /** As typed, with the punctuation and space that follow it. */
  text: string;
}

export type Phrases = PhraseBook<true>;

/** A longer message is no answer or correction, whatever it opens with. */
export const MAX_REPLY_WORDS = 25;

const LINKS = new Set([
  ...ARTICLES,
  ...POSSESSIVES,
  ...OF_WORDS,
  ...AT_WORDS,
  ...TO_WORDS,
  'e',
  'com',
]);

export function splitWords(message: string): Word[] {
  const text = normalize(message);
  const tokens = respell(tokenize(text)).filter(({ kind, key }) => kind !== 'mark' || key === '$');
  return tokens.map(({ key, start, end }, index) => ({
    // Only the accent tells the verb "é" from the conjunction "e".
    key: text.slice(start, end).toLowerCase() === 'é' ? 'eh' : key,
    text: text.slice(start, tokens[index + 1]?.start),
  }));
}

export function textOf(words: Word[]): string {
  return words.map((word) => word.text).join('');
}

function keysOf(words: Word[]): string[] {
  return words.map((word) => word.key);
}

/** Reads a comma-separated list. Matching ignores case, accents and the usual abbreviations. */
export function phrases(text: string): Phrases {
  const book: Phrases = emptyBook();
  for (const phrase of list(text)) pageFor(book, keysOf(splitWords(phrase))).meaning = true;
  return book;
}

/** The words on each side of the first of the phrases, or null when none occurs. */
export function around(words: Word[], book: Phrases): { before: Word[]; after: Word[] } | null {
  const keys = keysOf(words);
  for (let from = 0; from < keys.length; from += 1) {
    const match = longestPhrase(book, keys, from);
    if (match) return { before: words.slice(0, from), after: words.slice(match.to) };
  }
  return null;
}

export function has(words: Word[], book: Phrases): boolean {
  return around(words, book) !== null;
}

/** What follows the phrase that the words open with, or null when they open with none. */
export function after(words: Word[], book: Phrases): Word[] | null {
  const match = longestPhrase(book, keysOf(words), 0);
  return match ? words.slice(match.to) : null;
}

export function opensWith(words: Word[], book: Phrases): boolean {
  return after(words, book) !== null;
}

/** For each word, whether it is part of one of the phrases. */
function coverage(words: Word[], book: Phrases): boolean[] {
  const keys = keysOf(words);
  let coveredTo = 0;
  return keys.map((_, at) => {
    if (at >= coveredTo) coveredTo = longestPhrase(book, keys, at)?.to ?? 0;
    return at < coveredTo;
  });
}

export function without(words: Word[], ...books: Phrases[]): Word[] {
  const coverages = books.map((book) => coverage(words, book));
  return words.filter((_, at) => !coverages.some((covered) => covered[at]));
}

/** Takes the phrases off both ends. */
export function trim(words: Word[], book: Phrases): Word[] {
  const covered = coverage(words, book);
  return words.slice(covered.indexOf(false), covered.lastIndexOf(false) + 1);
}

export function leadsNoun(word: Word | undefined): boolean {
  return word !== undefined && LINKS.has(word.key);
}

function stemsOf(text: string): string[] {
  return keysOf(splitWords(text).filter((word) => !leadsNoun(word))).map(stemOf);
}

/** Whether two labels have a word in common: "pizzas" and "Pizza de sexta" do. */
export function sharesWord(one: string, other: string): boolean {
  const stems = new Set(stemsOf(other));
  return stemsOf(one).some((stem) => stems.has(stem));
}
