import { MAX_AMOUNT_CENTS, sumCents } from '@foiquanto/domain/money';
import {
  amountsOf,
  hasIllegibleSum,
  isSum,
  itemFigures,
  readFigures,
  type Figure,
} from './figures.ts';
import type { Kind } from './kind.ts';
import type { Line } from './lines.ts';

/** The total when it is sure; otherwise null, with the totals that compete. */
export interface Verdict {
  amountCents: number | null;
  optionsCents: number[];
}

function adjust(cents: number, figures: Figure[]): number {
  const surcharges = sumCents(amountsOf(figures, 'surcharge'));
  return cents + surcharges - sumCents(amountsOf(figures, 'discount'));
}

/** The sum at that place, with the discounts and surcharges that are printed after it. */
function carriedDown(figures: Figure[], index: number): number | null {
  const sum = figures[index];
  return sum ? adjust(sum.amountCents, figures.slice(index + 1)) : null;
}

/** A slip or a Pix receipt may print its one amount without calling it the total. */
function loneAmount(figures: Figure[]): number | null {
  const [first, ...others] = new Set(amountsOf(figures, null, 'payment', 'tendered'));
  return first !== undefined && others.length === 0 ? first : null;
}

function statedTotal(lines: Line[], kind: Kind): number | null {
  const figures = readFigures(lines);
  const payable = amountsOf(figures, 'payable').at(-1);
  if (payable !== undefined) return payable;
  if (hasIllegibleSum(lines)) return null;

  const lastTotal = figures.findLastIndex(({ role }) => role === 'total');
  return carriedDown(figures, lastTotal) ?? (kind === 'bill' ? null : loneAmount(figures));
}

function paidLessChange(figures: Figure[]): number | null {
  // With no sum above it, a payment's line may be the total's own and cannot vouch for itself.
  if (!figures.some(isSum)) return null;
  const below = figures.slice(figures.findIndex(isSum));
  const payments = sumCents(amountsOf(below, 'cash', 'payment'));
  const handedOver = amountsOf(below, 'tendered').at(-1) ?? payments;
  return handedOver - sumCents(amountsOf(below, 'change'));
}

/** The total as the lines above it give it: from the items, and from the first of several sums. */
function addedUp(figures: Figure[]): (number | null)[] {
  const items = sumCents(itemFigures(figures).map((item) => item.amountCents));
  const hasSubtotal = figures.filter(isSum).length > 1;
  const fromSubtotal = hasSubtotal ? carriedDown(figures, figures.findIndex(isSum)) : null;
  return [adjust(items, figures), fromSubtotal];
}

function isAmount(cents: number | null): cents is number {
  return cents !== null && cents > 0 && cents <= MAX_AMOUNT_CENTS;
}

/**
 * A misread digit must never be saved, so a total needs a witness. Where a payment is printed, it
 * must agree. Elsewhere the lines above must add up to the total, or every pass must read it alike.
 */
export function judgeTotal(passes: Line[][], kind: Kind): Verdict {
  const stated = passes.map((lines) => statedTotal(lines, kind));
  const figures = passes.map(readFigures);
  const paid = figures.map(paidLessChange).filter(isAmount);
  const sums = figures.flatMap(addedUp).filter(isAmount);

  function isWitnessed(cents: number): boolean {
    if (paid.length > 0) return paid.includes(cents);
    if (sums.includes(cents)) return true;
    const isPrinted = figures.flat().some((figure) => figure.amountCents === cents);
    return isPrinted && stated.every((other) => other === cents);
  }

  const optionsCents = [...new Set(stated.filter(isAmount))];
  const [sure = null, ...rivals] = optionsCents.filter(isWitnessed);
  return { amountCents: rivals.length === 0 ? sure : null, optionsCents };
}
