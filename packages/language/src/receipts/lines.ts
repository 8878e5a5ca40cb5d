import { fold } from '@foiquanto/domain/text';

/** One printed line of a receipt. */
export interface Line {
  text: string;
  folded: string;
  /** The words before its first amount, as printed. An amount on its own takes the line above. */
  label: string;
  /** Its last amount, which on an item's line is the item's total. */
  amountCents: number | null;
}

export interface PricedLine extends Line {
  amountCents: number;
}

/** No till prints more than this, and it bounds the work that a page of noise can cause. */
const MAX_LINE_LENGTH = 160;

/**
 * OCR confuses the comma with the full stop, and now and then adds a space beside it.
 * Digits that touch letters, a slash or a percent sign are part of a code, a date or a rate.
 */
const AMOUNT = /(?<![\p{L}\d.,/])(\d{1,3}([.,] ?\d{3})+|\d+) ?[.,] ?\d\d(?![\p{L}\d%/-]|[.,]\w)/gu;
/** "R$ 1 234,56" has lost its full stop, and must not read as 234,56. */
const LOST_SEPARATOR = /(?<=\$ ?\d{1,3}) (?=\d{3}[.,])/g;
const CURRENCY_SIGN = 'R$';
const MISREAD_SIGN = /\bRS(?=\d)|\bR[S5§8](?= )/g;
const GAP = /(\s|\.{2,}|_)+/g;
const WORD = /\p{L}{3}/u;

export function hasWord(text: string): boolean {
  return WORD.test(text);
}

function cleanLine(line: string): string {
  return line
    .slice(0, MAX_LINE_LENGTH)
    .replace(GAP, ' ')
    .replace(MISREAD_SIGN, CURRENCY_SIGN)
    .replace(LOST_SEPARATOR, '.')
    .trim();
}

function readLine(text: string): Line {
  const amounts = [...text.matchAll(AMOUNT)];
  const lastAmount = amounts.at(-1)?.[0];
  return {
    text,
    folded: fold(text),
    label: text.slice(0, amounts[0]?.index).replaceAll(CURRENCY_SIGN, '').trim(),
    amountCents: lastAmount ? Number(lastAmount.replace(/\D/g, '')) : null,
  };
}

export function isPriced(line: Line): line is PricedLine {
  return line.amountCents !== null;
}

export function readLines(text: string): Line[] {
  const lines = text
    .split('\n')
    .map(cleanLine)
    .filter((line) => /\w/.test(line))
    .map(readLine);

  return lines.map((line, index) => {
    const above = lines[index - 1];
    const continuesAbove = above && !isPriced(above) && isPriced(line) && !hasWord(line.label);
    return continuesAbove ? { ...line, label: `${above.label} ${line.label}`.trim() } : line;
  });
}
