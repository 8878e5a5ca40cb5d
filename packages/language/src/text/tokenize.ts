import { fold } from '@foiquanto/domain/text';

export interface Token {
  kind: 'word' | 'number' | 'mark';
  /** In lower case and without accents. Later stages respell it. */
  key: string;
  /** Where it stands in the normalised text. */
  start: number;
  end: number;
}

const LINK = String.raw`(?:https?://|www\.)\S+`;
// Short words that people run into an amount. Any other few letters before digits are a model: "HB20".
const RUN_ON_WORD =
  'rs?|brl|x|k|e|de|em|por|foi|deu|uns|pg|dia|[aà]s|mil|luz|g[aá]s|bar|p[aã]o|net|pix|vr|pet';
const MODEL = String.raw`(?!(?:${RUN_ON_WORD})\d)\p{L}{1,3}\d[\p{L}\d]*(?![\p{L}\d]|[.,]\d)`;
const WORD = String.raw`${LINK}|${MODEL}|\p{L}+(?:&\p{L}+)?`;
// Dates, times and document numbers stay whole, so that no part of one is taken for an amount.
const NUMBER = String.raw`\d{1,2}h\d\d(?!\d)|\d+(?:[.,:/-]\d+)*`;
const TOKEN = new RegExp(String.raw`(r ?\$|r(?=\d))|(${WORD})|(${NUMBER})|\n|\S`, 'giu');

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const [typed, currency, word, number] = match;
    const place = { start: match.index, end: match.index + typed.length };
    if (word) tokens.push({ kind: 'word', key: fold(word), ...place });
    else if (number) tokens.push({ kind: 'number', key: number.toLowerCase(), ...place });
    else tokens.push({ kind: 'mark', key: currency ? '$' : typed, ...place });
  }
  return tokens;
}
