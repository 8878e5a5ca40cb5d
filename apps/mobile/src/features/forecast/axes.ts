import { monthOf, partsOf, type Day } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { formatMoney } from '@foiquanto/domain/money';

const MOST_STEPS = 4;
/** Keeps a flat line from getting an axis of centavos. */
const SMALLEST_SPAN_CENTS = 40000;

const UNITS = [
  { reais: 1_000_000, suffix: ' mi' },
  { reais: 1000, suffix: ' mil' },
];

export interface MoneyAxis {
  top: number;
  bottom: number;
  step: number;
  /** Evenly spaced round amounts, from the top down. */
  ticks: number[];
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least this large. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  const factor = [1, 2, 5].find((each) => each * power >= least) ?? 10;
  return factor * power;
}

export function moneyAxis(amounts: number[]): MoneyAxis {
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);
  const step = roundStep(Math.max(highest - lowest, SMALLEST_SPAN_CENTS) / MOST_STEPS);
  const bottom = Math.floor(lowest / step) * step;
  const top = Math.max(Math.ceil(highest / step) * step, bottom + step);
  const ticks = Array.from({ length: (top - bottom) / step + 1 }, (_, index) => top - index * step);
  return { top, bottom, step, ticks };
}

/** "R$ 20 mil", in the largest unit that leaves every tick a whole number. */
export function moneyTick(cents: number, step: number): string {
  const unit = UNITS.find(({ reais }) => cents !== 0 && step >= reais * 100);
  const { reais = 1, suffix = '' } = unit ?? {};
  return formatMoney(cents / reais).replace(/,00$/, suffix);
}

/** "hoje", then "14 fev", or only "fev" where there is little room. */
export function dayTick(day: Day, today: Day, short: boolean): string {
  if (day === today) return 'hoje';
  const month = monthLabel(monthOf(day), today).slice(0, 3);
  return short ? month : `${partsOf(day).dayOfMonth} ${month}`;
}
