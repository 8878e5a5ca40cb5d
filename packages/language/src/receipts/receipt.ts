import type { Day } from '@foiquanto/domain/calendar';
import {
  FALLBACK_CATEGORY,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import { categorize } from '../mentions.ts';
import type { Doubt, Entry } from '../reading.ts';
import { judgeDate } from './date.ts';
import { itemFigures, readFigures } from './figures.ts';
import { directionOf, installmentsOf, kindOf, mayBeUnpaid, methodOf } from './kind.ts';
import { readLines, type Line } from './lines.ts';
import { counterpartyOf, itemName, merchantOf } from './names.ts';
import { judgeTotal, type Verdict } from './total.ts';

export interface ReceiptItem {
  description: string;
  amountCents: number;
}

export interface ReceiptReading {
  entry: Entry;
  items: ReceiptItem[];
}

const SURE = 0.9;
const UNSURE = 0.5;

interface Findings {
  total: Verdict;
  unpaid: boolean;
  direction: CategoryType | null;
  date: Day | null;
}

function doubtOf({ total, unpaid, direction, date }: Findings): Doubt | null {
  if (total.amountCents === null && total.optionsCents.length > 1) {
    return { about: 'amount', optionsCents: total.optionsCents };
  }
  if (unpaid) return { about: 'whetherPaid' };
  if (direction === null) return { about: 'direction' };
  return date === null ? { about: 'date' } : null;
}

/** From the pass that made out the most of them. */
function itemsOf(passes: Line[][]): ReceiptItem[] {
  const found = passes.map((lines) => itemFigures(readFigures(lines)));
  const [fullest = []] = found.sort((a, b) => b.length - a.length);
  return fullest
    .filter(({ amountCents }) => amountCents <= MAX_AMOUNT_CENTS)
    .map(({ label, amountCents }) => ({ description: itemName(label), amountCents }));
}

/** A company's legal name often says nothing, and then its dearest known item decides. */
function categoryOf(description: string, items: ReceiptItem[], type: CategoryType): CategoryKey {
  const dearestFirst = items.toSorted((a, b) => b.amountCents - a.amountCents);
  const known = [description, ...dearestFirst.map((item) => item.description)]
    .map((label) => categorize(label, type))
    .find((key) => key !== FALLBACK_CATEGORY[type]);
  return known ?? FALLBACK_CATEGORY[type];
}

/** Reads one receipt from the text of each OCR pass over its photo. */
export function readReceipt(texts: string[], today: Day): ReceiptReading {
  const passes = texts.map(readLines);
  const text = passes.flatMap((lines) => lines.map((line) => line.folded)).join('\n');

  const kind = kindOf(text);
  const total = judgeTotal(passes, kind);
  const date = judgeDate(passes, today);
  const direction = directionOf(text, kind);
  const doubt = doubtOf({ total, unpaid: mayBeUnpaid(text), direction, date });

  const type = direction ?? 'expense';
  const method = methodOf(text, kind);
  const description = kind === 'transfer' ? counterpartyOf(passes, type) : merchantOf(passes);
  const items = kind === 'bill' ? itemsOf(passes) : [];
  const entry: Entry = {
    type,
    amountCents: total.amountCents,
    description,
    categoryKey: categoryOf(description, items, type),
    ownCategoryId: null,
    date: date ?? today,
    installments: method === 'credit' ? installmentsOf(text) : 1,
    method,
    accountIds: [],
    transfer: null,
    confidence: doubt ? UNSURE : SURE,
    doubt,
  };
  return { entry, items };
}
