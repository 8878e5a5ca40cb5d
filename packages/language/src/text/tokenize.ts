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
  'rs|brl|x|k|e|de|em|por|foi|deu|uns|pg|dia|[aà]s|mil|luz|g[aá]s|bar|p[aã]o|net|pix|vr|pet';
const MODEL = String.raw`(?!(?:${RUN_ON_WORD})\d)\p{L}{1,3}\d[\p{L}\d]*(?![\p{L}\d]|[.,]\d)`;
const WORD = String.raw`${LINK}|${MODEL}|[234]d\b|\p{L}+(?:[&']\p{L}+)?`;
// Dates, times and document numbers stay whole, so that no part of one is taken for an amount.
const NUMBER = String.raw`\d{1,2}h\d\d(?!\d)|\d+(?:[.,:/-]\d+)*`;
const TOKEN = new RegExp(String.raw`(r ?\$|r(?=[\d.]+,\d))|(${WORD})|(${NUMBER})|\n|\S`, 'giu');

function tokenOf(match: RegExpExecArray): Token {
  const [typed, currency, word, number] = match;
  const start = match.index;
  const end = start + typed.length;
  if (word) return { kind: 'word', key: fold(word).replace("'", ''), start, end };
  if (number) return { kind: 'number', key: number.toLowerCase(), start, end };
  return { kind: 'mark', key: currency ? '$' : typed, start, end };
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) tokens.push(tokenOf(match));
  return tokens;
}
