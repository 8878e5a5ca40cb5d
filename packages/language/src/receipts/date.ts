import { addMonths, dayFrom, type Day } from '@foiquanto/domain/calendar';
import { MONTH_NAMES } from '@foiquanto/domain/day-labels';
import type { Line } from './lines.ts';

const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));

/** "07/01/27" and "07.01.2027"; then "07 JAN 2027" and "7 de janeiro de 2027". */
const NUMERIC_DATE = /(?<![\d./])(\d\d)[/.-](\d\d)[/.-](20\d\d|\d\d(?!\d))/;
const WRITTEN_DATE = new RegExp(
  `\\b(\\d\\d?)(?: de |[ /]?)(${MONTHS.join('|')})[a-z.]*(?: de |[ /]?)(20\\d\\d)`,
);
const OTHER_DATES = /vencimento|validade|valid[ao] ate|troca/;

function dayOn({ folded }: Line): Day | null {
  const [, day, month, year] = NUMERIC_DATE.exec(folded) ?? WRITTEN_DATE.exec(folded) ?? [];
  if (!month || OTHER_DATES.test(folded)) return null;
  return dayFrom({
    year: 2000 + (Number(year) % 100),
    month: MONTHS.includes(month) ? MONTHS.indexOf(month) + 1 : Number(month),
    dayOfMonth: Number(day),
  });
}

/** Today for a receipt with no date; null when passes differ or the date is hard to believe. */
export function judgeDate(passes: Line[][], today: Day): Day | null {
  const printed = passes.flatMap((lines) => lines.map(dayOn).find((day) => day !== null) ?? []);
  if (printed.length === 0) return today;

  const yearAgo = addMonths(today, -12);
  const [day = null, ...rivals] = new Set(printed.filter((day) => day >= yearAgo && day <= today));
  return rivals.length === 0 ? day : null;
}
