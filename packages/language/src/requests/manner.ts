import { COURTESIES, INTERJECTIONS } from './phrases/common.ts';
import { has, leadsNoun, trim, type Word } from './words.ts';

/** "Bah, era 45, moça, obrigado" comes down to "era 45". In "o almoço da moça" she stays. */
export function withoutManner(words: Word[]): Word[] {
  const meant = words.filter((word, at) => !has([word], INTERJECTIONS) || leadsNoun(words[at - 1]));
  return trim(meant, COURTESIES);
}

/** Only the pause tells "não, apaga" from "não apaga". */
export function isFlatNo(word: Word | undefined): boolean {
  return word?.key === 'nao' && /[,.!]/.test(word.text);
}
