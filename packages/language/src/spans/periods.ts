import {
  addDays,
  addMonths,
  monthOf,
  monthPeriod,
  partsOf,
  shiftMonth,
  weekOf,
  type Day,
  type Period,
} from '@foiquanto/domain/calendar';
import { MONTHS } from '../vocabulary/calendar.ts';
import { MONTH, NOT_MONEY } from './shapes.ts';
import { rule, type Rule, type Setting } from './span.ts';

const UNIT = '(semana|mes|ano)';

function yearPeriod(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function periodOf(unit: string, today: Day, ahead: number): Period {
  if (unit === 'semana') return weekOf(addDays(today, 7 * ahead));
  if (unit === 'mes') return monthPeriod(shiftMonth(monthOf(today), ahead));
  return yearPeriod(partsOf(today).year + ahead);
}

function relative(source: string, ahead: number): Rule {
  return rule(source, (units, { today }) => ({ period: periodOf(units.join(''), today, ahead) }));
}

function namedMonth(month: number, { today, tense }: Setting): Period {
  const ahead = (month - partsOf(today).month + 12) % 12;
  return periodOf('mes', today, tense === 'past' && ahead > 0 ? ahead - 12 : ahead);
}

function weekend({ today, tense }: Setting): Period {
  const saturday = addDays(weekOf(today).to, -1);
  const from = tense === 'past' && saturday > today ? addDays(saturday, -7) : saturday;
  return { from, to: addDays(from, 1) };
}

export const PERIOD_RULES: Rule[] = [
  rule('(?:(?:fim|final) de semana|fds|finde)(?: passado)?', (_, setting) => ({
    period: weekend(setting),
  })),
  relative(`${UNIT} retrasad[ao]`, -2),
  relative(`${UNIT} (?:passad[ao]|anterior)|ultim[ao] ${UNIT}`, -1),
  relative(`${UNIT} que vem|proxim[ao] ${UNIT}`, 1),
  // "Esta" has been respelled as "tá" by now.
  relative(`(?:[nd]?es[st][ea]|ta) ${UNIT}|${UNIT} atual`, 0),
  rule(String.raw`ultimos (\d{1,3}) dias`, ([days], { today }) => ({
    period: { from: addDays(today, 1 - Number(days)), to: today },
  })),
  rule(String.raw`ultimas (\d\d?) semanas`, ([weeks], { today }) => ({
    period: { from: addDays(today, 1 - 7 * Number(weeks)), to: today },
  })),
  rule(String.raw`ultimos (\d\d?) meses`, ([months], { today }) => ({
    period: { from: addDays(addMonths(today, -Number(months)), 1), to: today },
  })),
  rule(String.raw`proximos (\d{1,3}) dias`, ([days], { today }) => ({
    period: { from: today, to: addDays(today, Number(days)) },
  })),
  rule(String.raw`(${MONTH}) (?:de |/ )?(20[1-3]\d)${NOT_MONEY}`, ([name = '', year]) => ({
    period: monthPeriod(`${year}-${String(MONTHS.get(name)).padStart(2, '0')}`),
  })),
  rule(String.raw`(${MONTH})(?: / \d\d)?`, ([name = ''], setting) => ({
    period: namedMonth(Number(MONTHS.get(name)), setting),
  })),
  rule(
    String.raw`(?<=(?<!(?:ficou|fechou|saiu|morri) )em |ano |ano de |desde )(19\d\d|20[0-3]\d)${NOT_MONEY}`,
    ([year]) => ({ period: yearPeriod(Number(year)) }),
  ),
];
