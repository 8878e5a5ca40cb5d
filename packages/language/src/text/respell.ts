import { SHORT_MONTHS } from '../vocabulary/calendar.ts';
import { FORGIVEN_WORDS, LOOKALIKES, SPELLED_OUT } from '../vocabulary/spelling.ts';
import type { Token } from './tokenize.ts';

/** One letter added, dropped or changed, or two neighbours swapped. */
export function isOneSlipApart(typed: string, word: string): boolean {
  const extra = typed.length - word.length;
  if (Math.abs(extra) > 1) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;

  if (extra > 0) return typed.startsWith(word.slice(at), at + 1);
  if (extra < 0) return word.startsWith(typed.slice(at), at + 1);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  const rest = at + (isSwap ? 2 : 1);
  return typed.startsWith(word.slice(rest), rest);
}

function respellWord(typed: string): string {
  if (/^(?:k{2,}|(?:ha|he|rs){2,}h?)$/.test(typed)) return 'kk';
  // Letters held down for emphasis: "muuuito", "reaiss".
  const key = typed.replace(/([a-z])\1{2,}|(?<=...)([a-z])\2$/g, '$1$2');
  if (LOOKALIKES.has(key)) return key;
  return SPELLED_OUT.get(key) ?? FORGIVEN_WORDS.find((word) => isOneSlipApart(key, word)) ?? key;
}

/** "28/dez" and "dia 28 de dez" name a month; "2 de dez reais" does not. */
function followsDay(tokens: Token[], index: number): boolean {
  const before = tokens.slice(Math.max(0, index - 2), index).map((token) => token.key);
  return (
    /(?:^| )\d\d?(?: \/| de| -)?$/.test(before.join(' ')) && tokens[index + 1]?.key !== 'reais'
  );
}

/** The few words that only their neighbours explain. */
function respellInPlace(tokens: Token[], index: number, key: string): string | undefined {
  const before = tokens[index - 1]?.key ?? '';
  // "Moto G35" is a phone, whatever its number.
  if (before === 'moto' && /^[ge]\d+$/.test(key)) return 'g';
  // Where "of the" cannot be meant, "das" is the small business's tax.
  const opensWithPrice = index === 0 && /^\$|,\d\d$/.test(tokens[1]?.key ?? '');
  if (key === 'das' && (opensWithPrice || ['o', 'do', 'de', 'meu'].includes(before))) return 'mei';
  return SHORT_MONTHS.has(key) && followsDay(tokens, index) ? SHORT_MONTHS.get(key) : undefined;
}

export function respell(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (token.kind !== 'word') return token;
    const key = respellInPlace(tokens, index, token.key) ?? respellWord(token.key);
    return key === token.key ? token : { ...token, key };
  });
}
