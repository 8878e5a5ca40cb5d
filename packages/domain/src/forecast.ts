import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthPeriod,
  monthsBetween,
  shiftMonth,
  type Day,
  type Month,
  type Period,
} from './calendar.ts';
import { sumCents } from './money.ts';

const HISTORY_DAYS_NEEDED = 30;
const MONTHS_AVERAGED = 3;

export const HORIZON_LIMIT = 'No plano grátis, a previsão vai até 30 dias.';

/** The stretch of the past that a monthly average is taken over. */
export interface Sample extends Period {
  /** 0 where the last 30 days stand in for a full month. */
  fullMonths: number;
}

export function lastThirtyDays(today: Day): Sample {
  return { from: addDays(today, -29), to: today, fullMonths: 0 };
}

export function historyDaysMissing(historyStart: Day, today: Day): number {
  return Math.max(0, HISTORY_DAYS_NEEDED - daysBetween(historyStart, today));
}

/** The last three full months, or as many as the history holds. */
export function sampleOf(historyStart: Day, today: Day): Sample {
  const thisMonth = monthOf(today);
  const lastPartialMonth = monthOf(addDays(historyStart, -1));
  const fullMonths = Math.min(MONTHS_AVERAGED, monthsBetween(lastPartialMonth, thisMonth) - 1);
  if (fullMonths < 1) return lastThirtyDays(today);
  return {
    from: monthPeriod(shiftMonth(thisMonth, -fullMonths)).from,
    to: monthPeriod(shiftMonth(thisMonth, -1)).to,
    fullMonths,
  };
}

export function monthsIn({ fullMonths }: Sample): number {
  return Math.max(1, fullMonths);
}

export function monthlyAverage(totalCents: number, sample: Sample): number {
  return Math.round(totalCents / monthsIn(sample));
}

interface Scenario {
  monthlyDeltaCents: number;
  startMonth: Month;
  months: number;
}

function effectIn(month: Month, scenario: Scenario): number {
  const elapsed = monthsBetween(scenario.startMonth, month);
  return elapsed >= 0 && elapsed < scenario.months ? scenario.monthlyDeltaCents : 0;
}

export interface Outlook {
  today: Day;
  months: number;
  balanceCents: number;
  monthlyFlowCents: number;
  scenarios: readonly Scenario[];
}

export interface ForecastPoint {
  day: Day;
  baselineCents: number;
  scenarioCents: number;
}

/** Today's balance, then one point a month. A step takes the scenarios of the month it starts in. */
export function projectBalance(outlook: Outlook): ForecastPoint[] {
  const { today, months, balanceCents, monthlyFlowCents, scenarios } = outlook;
  const points = [{ day: today, baselineCents: balanceCents, scenarioCents: balanceCents }];
  let effectCents = 0;
  for (let step = 1; step <= months; step++) {
    const month = shiftMonth(monthOf(today), step - 1);
    effectCents += sumCents(scenarios.map((scenario) => effectIn(month, scenario)));
    const baselineCents = balanceCents + step * monthlyFlowCents;
    const day = months === 1 ? addDays(today, 30) : addMonths(today, step);
    points.push({ day, baselineCents, scenarioCents: baselineCents + effectCents });
  }
  return points;
}

/** "30 dias", "6 meses". */
export function horizonLabel(months: number): string {
  return months === 1 ? '30 dias' : `${months} meses`;
}
