import { MONEY_WORDS, NUMBER_WORDS, SCALE_WORDS, SLANG_AMOUNTS } from '../vocabulary/numbers.ts';
import type { Token } from './tokenize.ts';

const STARTS_NUMBER = new Set([...NUMBER_WORDS.keys(), ...SLANG_AMOUNTS.keys(), 'mil', 'meio']);

interface Reading {
  value: number;
  /** The index of the first token after the number. */
  next: number;
}

function valueOf(token: Token | undefined): number | undefined {
  if (token?.kind !== 'number') return NUMBER_WORDS.get(token?.key ?? '');
  return /^\d{1,3}(?:[.,]\d{1,2})?$/.test(token.key)
    ? Number(token.key.replace(',', '.'))
    : undefined;
}

function skipAnd(tokens: Token[], index: number): number {
  return tokens[index]?.key === 'e' ? index + 1 : index;
}

/** What may still follow: under 100 after "trezentos", under 10 after "vinte". */
function roomAfter(value: number): number {
  if (value >= 100) return 100;
  return value >= 20 ? 10 : 0;
}

/** Whether a number word starts something new rather than adding to the one before. */
function standsApart(tokens: Token[], at: number): boolean {
  const key = tokens[at]?.key;
  // Reais are never "uma": "cento e vinte uma bota". And "doze e noventa um suco" lacks its "e".
  if (key === 'uma' || key === 'duas') return tokens[at + 1]?.key !== 'horas';
  return key === 'um' && tokens[at - 1]?.key !== 'e';
}

/** Up to 999: "cento e vinte e dois", "trezentos e 20", "1,5". */
function readGroup(tokens: Token[], from: number): Reading | null {
  const first = valueOf(tokens[from]);
  if (first === undefined) return null;

  let reading = { value: first, next: from + 1 };
  let room = roomAfter(first);
  // Nothing adds to digits: "20 e 5" is not 25.
  while (tokens[reading.next - 1]?.kind === 'word') {
    const at = skipAnd(tokens, reading.next);
    const value = valueOf(tokens[at]);
    const isCentavos = room === 100 && tokens[at + 1]?.key === 'centavos';
    if (value === undefined || value >= room || isCentavos || standsApart(tokens, at)) break;
    reading = { value: reading.value + value, next: at + 1 };
    room = roomAfter(value);
  }
  return reading;
}

/** Groups with falling scales: "dois milhões e trezentos mil", "2 mil e 500", "mil e meio". */
function readNumber(tokens: Token[], from: number, largerScale = Infinity): Reading | null {
  if (tokens[from]?.key === 'meio' && largerScale < Infinity) {
    return { value: largerScale / 2, next: from + 1 };
  }

  const group =
    tokens[from]?.key === 'meio' ? { value: 0.5, next: from + 1 } : readGroup(tokens, from);
  const scaleAt = group?.next ?? from;
  const scale = SCALE_WORDS.get(tokens[scaleAt]?.key ?? '');
  if (scale === undefined || scale >= largerScale) {
    return tokens[from]?.key === 'meio' ? null : group;
  }
  if (!group && tokens[from]?.key !== 'mil') return null;

  const restAt = skipAnd(tokens, scaleAt + 1);
  // In "2k e 50 de luz" the 50 is another amount, though in "2 mil e 50" it is not.
  const rest = tokens[scaleAt]?.key === 'k' ? null : readNumber(tokens, restAt, scale);
  return {
    value: (group?.value ?? 1) * scale + (rest?.value ?? 0),
    next: rest?.next ?? scaleAt + 1,
  };
}

/** "Um" is an article and "cento" a measure, unless what follows makes them a number. */
function isOrdinaryWord(tokens: Token[], index: number): boolean {
  const [key, next = '', afterNext] = tokens.slice(index, index + 3).map((token) => token.key);
  if (key === 'cento') return true;
  if (key !== 'um' && key !== 'uma' && key !== 'hum') return false;
  const hasCentavos = (next === 'e' || next === 'virgula') && NUMBER_WORDS.has(afterNext ?? '');
  return !hasCentavos && !MONEY_WORDS.has(next) && tokens[index - 1]?.key !== 'dia';
}

function digitsOf(value: number): string {
  return Number.isInteger(value) ? String(value) : value.toFixed(2).replace('.', ',');
}

/** Rewrites numbers in words as digits, so that later stages know one form only. */
export function joinNumberWords(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  let next = 0;
  tokens.forEach((token, index) => {
    if (index < next) return;
    if (token.kind !== 'number' && !STARTS_NUMBER.has(token.key)) {
      joined.push(token);
      return;
    }
    const slang = SLANG_AMOUNTS.get(token.key);
    const reading = readNumber(tokens, index);
    const standsAlone = reading?.next === index + 1;

    if (slang !== undefined) {
      joined.push({ ...token, kind: 'number', key: String(slang) }, { ...token, key: 'reais' });
    } else if (
      !reading ||
      (standsAlone && (token.kind === 'number' || isOrdinaryWord(tokens, index)))
    ) {
      joined.push(token);
    } else {
      next = reading.next;
      joined.push({
        kind: 'number',
        key: digitsOf(reading.value),
        start: token.start,
        end: tokens[next - 1]?.end ?? token.end,
      });
    }
  });
  return joined;
}
