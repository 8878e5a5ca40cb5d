/** A tree of phrases, one level a word, so that look-ups do not slow as vocabulary grows. */
export interface PhraseBook<Meaning> {
  meaning?: Meaning;
  next: Map<string, PhraseBook<Meaning>>;
}

export interface PhraseMatch<Meaning> {
  meaning: Meaning;
  /** The index of the first word after the phrase. */
  to: number;
}

export function emptyBook<Meaning>(): PhraseBook<Meaning> {
  return { next: new Map() };
}

/** The page for a phrase, added if it is new. */
export function pageFor<Meaning>(book: PhraseBook<Meaning>, words: string[]): PhraseBook<Meaning> {
  let page = book;
  for (const word of words) {
    const next = page.next.get(word) ?? emptyBook();
    page.next.set(word, next);
    page = next;
  }
  return page;
}

const MAX_PHRASE_WORDS = 8;

/** The longest phrase that starts at `from`. Words in `optional` may stand between its words. */
export function longestPhrase<Meaning>(
  book: PhraseBook<Meaning>,
  words: string[],
  from: number,
  optional?: ReadonlySet<string>,
): PhraseMatch<Meaning> | undefined {
  let longest: PhraseMatch<Meaning> | undefined;
  let page = book;
  for (let at = from; at < from + MAX_PHRASE_WORDS; at += 1) {
    const word = words[at] ?? '';
    const next = page.next.get(word);
    if (next) page = next;
    else if (at === from || !optional?.has(word)) break;
    if (next?.meaning) longest = { meaning: next.meaning, to: at + 1 };
  }
  return longest;
}
