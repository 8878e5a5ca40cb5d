import { fold } from '@foiquanto/domain/text';
import { isOneSlipApart } from '../text/respell.ts';
import { COMMON_WORDS } from '../vocabulary/common-words.ts';
import { isDecisive, oneWordTerms, stemOf, type Term } from './terms.ts';

/** Spellings that a Brazilian would read aloud alike get one form: "asougue" and "açougue". */
function soundOf(word: string): string {
  return stemOf(fold(word.toLowerCase().replace(/ç|z$/g, 's')))
    .replace(/[cs]h/g, 'x')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu|k/g, 'c')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/l(?![aeiouh])|w/g, 'u')
    .replace(/m(?![aeiou])/g, 'n')
    .replace(/y|e$/g, 'i')
    .replace(/^h|(?<=e)i(?=[rxj])|(?<=o)u/g, '')
    .replace(/(.)\1/g, '$1');
}

const byStem = new Map(oneWordTerms());
const bySound = new Map<string, Term>();
const byFirstLetter = new Map<string, string[]>();
for (const [stem, term] of byStem) {
  if (stem.length < 4) continue;
  if (!bySound.has(soundOf(term.spelling))) bySound.set(soundOf(term.spelling), term);
  const stems = byFirstLetter.get(stem.charAt(0)) ?? [];
  byFirstLetter.set(stem.charAt(0), stems);
  if (isDecisive(term)) stems.push(stem);
}

/** "Lanchinho" is a lanche, "pizzazinha" a pizza and "mercadão" a mercado. */
function undiminished(stem: string): Term | undefined {
  const root = /^(.{3,}?)z?(?:inh[oa]|i[mn]|ao|ona)$/
    .exec(stem)?.[1]
    ?.replace(/qu$/, 'c')
    .replace(/gu$/, 'g');
  if (root === undefined) return undefined;
  const endings = stem.endsWith('a') ? ['', 'a', 'e'] : ['', 'o', 'e'];
  return endings.map((ending) => byStem.get(root + ending)).find(Boolean);
}

const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';

/** Short words have many real neighbours, so only a neighbouring key or a swap counts as a typo. */
function isLikelyTypo(typed: string, word: string): boolean {
  if (!isOneSlipApart(typed, word)) return false;
  if (typed.length !== word.length) return word.length >= (/[^aeiou]{3}/.test(typed) ? 5 : 7);
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  const keysApart = Math.abs(
    KEYBOARD.indexOf(typed.charAt(at)) - KEYBOARD.indexOf(word.charAt(at)),
  );
  return word.length >= 7 || keysApart === 1 || typed[at + 1] !== word[at + 1];
}

/** The term that an unknown word was most likely meant to be. */
export function guessTerm(word: string): Term | undefined {
  const stem = stemOf(fold(word));
  if (stem.length < 4 || COMMON_WORDS.has(stem)) return undefined;
  const unjoined = byStem.get(stem.replace(/^(?:n[oa]|d[eoa])(?=.{4}|luz|gas)/, ''));
  const alike = undiminished(stem) ?? bySound.get(soundOf(word)) ?? unjoined;
  if (alike) return alike;
  const slipped = byFirstLetter.get(stem.charAt(0))?.find((known) => isLikelyTypo(stem, known));
  return byStem.get(slipped ?? '');
}
