import { termAt } from '../lexicon/terms.ts';
import { AT_WORDS, OF_WORDS } from '../vocabulary/grammar.ts';

/** "Uber 20 e 30 de almoço" is two amounts, where "pão 8 e 50 na padaria" is one. */
function joinsTwoPurchases(stems: string[], at: number): boolean {
  const [before = '', and, after = '', preposition = ''] = stems.slice(at - 1, at + 3);
  if (and !== 'e' || !/^\d/.test(before) || !/^\d/.test(after)) return false;
  const first = termAt(stems, at - 2)?.meaning.expense;
  const second = termAt(stems, at + 3)?.meaning.expense;
  if (!first || !second) return false;
  const isWhereBought = first.rank !== 'place' && second.rank === 'place';
  return OF_WORDS.has(preposition) || (AT_WORDS.has(preposition) && !isWhereBought);
}

/** The tokens that no span may take, because the vocabulary shows them to be something else. */
export function reserveTokens(stems: string[]): boolean[] {
  const reserved = stems.map((stem, at) => stem === 'e' && at >= 2 && joinsTwoPurchases(stems, at));
  stems.forEach((_, from) => {
    // "Dia das Mães" is no date, and "99 Food" no amount.
    const to = termAt(stems, from)?.to ?? from;
    if (to > from + 1) reserved.fill(true, from, to);
  });
  return reserved;
}
