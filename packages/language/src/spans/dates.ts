import {
  addDays,
  addMonths,
  dayFrom,
  daysBetween,
  partsOf,
  weekdayOf,
  weekOf,
  type Day,
} from '@foiquanto/domain/calendar';
import { WEEKDAY_NAMES } from '@foiquanto/domain/day-labels';
import { fold } from '@foiquanto/domain/text';
import { HOLIDAYS, MONTHS, RELATIVE_DAYS, WEEKDAYS } from '../vocabulary/calendar.ts';
import { anyOf } from '../vocabulary/list.ts';
import { MONTH, NOT_AFTER_CURRENCY, NOT_MONEY } from './shapes.ts';
import { rule, type Rule, type Setting, type Span } from './span.ts';

const DAY = String.raw`(3[01]|[12]\d|0?[1-9]|primeiro)(?: °)?`;
const YEAR = String.raw`(?: (?:de|/) (20[1-3]\d)${NOT_MONEY})?`;
const ORDINAL_USE =
  '(?! (?:parcela|prestacao|via|vez|dose|mao|sessao|parte|etapa|fase|serie|quinzena|compra|metade|semana) )';
// "Dom" and "seg" are also part of names, so they count only where a date fits.
const NOT_IN_A_NAME = String.raw`(?!(?<=[a-z]{3} )(?:dom|seg|sex|qua|qui) (?!\S+ei |n[oa] |de )[a-z])`;
const WEEKDAY = `${NOT_IN_A_NAME}(${anyOf(WEEKDAYS.keys())})(?:(?: -)? feira)?${ORDINAL_USE}`;
const STRETCH = String.raw`(?:exatamente |exat[oa]s |uns |umas )?(\d{1,3}|um|uma) (dia|semana|mes)(?:s|es)?`;

/** A date this near ahead is a day to come, rather than the same date last year. */
const NEAR_FUTURE_DAYS = 90;

function dayNumber(text = ''): number {
  return text === 'primeiro' ? 1 : Number(text);
}

function dated(
  dayOfMonth: number,
  month: number,
  year: string | undefined,
  setting: Setting,
): Span {
  const inYear = (year: number): Day | null => dayFrom({ year, month, dayOfMonth });
  if (year) return { date: inYear(Number(year.padStart(4, '20'))) };

  const thisYear = partsOf(setting.today).year;
  const date = inYear(thisYear);
  if (date === null) return { date };
  if (setting.tense === 'future') {
    return { date: date < setting.today ? inYear(thisYear + 1) : date };
  }
  return {
    date: daysBetween(setting.today, date) > NEAR_FUTURE_DAYS ? inYear(thisYear - 1) : date,
  };
}

function inMonth(dayOfMonth: number, today: Day, monthsAhead: number): Day | null {
  return dayFrom({ ...partsOf(addMonths(today, monthsAhead)), dayOfMonth });
}

/** The latest such day or, for an appointment, the next one. */
function nearestDay(dayOfMonth: number, { today, tense }: Setting): Day | null {
  const step = tense === 'past' ? -1 : 1;
  for (const monthsAhead of [0, step, 2 * step]) {
    const day = inMonth(dayOfMonth, today, monthsAhead);
    if (day !== null && (tense === 'past' ? day <= today : day >= today)) return day;
  }
  return null;
}

function latestWeekday(name: string, until: Day): Day {
  return addDays(until, -((weekdayOf(until) - Number(WEEKDAYS.get(name)) + 7) % 7));
}

function weekdayInWeek(name: string, today: Day, weeksAhead: number): Span {
  return { date: latestWeekday(name, addDays(weekOf(today).from, 7 * weeksAhead + 6)) };
}

function shifted([count, unit]: string[], today: Day, sign: number): Span {
  const steps = sign * (Number(count) || 1);
  if (unit === 'mes') return { date: addMonths(today, steps) };
  return { date: addDays(today, unit === 'semana' ? 7 * steps : steps) };
}

function numeric([day, month, year]: string[], setting: Setting): Span | null {
  return Number(month) > 12 ? null : dated(Number(day), Number(month), year, setting);
}

/** Longer forms come first, since the first rule to match a word keeps it. */
export const DATE_RULES: Rule[] = [
  // 2027-01-05, 05.01.27, 5/1, dia 5 do 1, 5 de janeiro
  rule(String.raw`(20\d\d)-(\d\d)-(\d\d)`, (groups, setting) =>
    numeric(groups.toReversed(), setting),
  ),
  rule(String.raw`(?:dia )?(\d\d?)[/.-](\d\d?)[/.-](\d\d|20\d\d)`, numeric),
  rule(String.raw`(?:dia )?(\d\d?)/(\d\d?)`, numeric),
  rule(String.raw`(?:dia |(?=0\d\.|\d\d-))(\d\d?)[.-](\d\d?)`, numeric),
  rule(String.raw`(?:dia )?(1) ° / (\d\d?)`, numeric),
  rule(String.raw`dia (\d\d?) do (?:mes )?(\d\d?)${NOT_MONEY}`, numeric),
  rule(
    `(?:dia )?${NOT_AFTER_CURRENCY}${DAY}(?: de| /| -)? (${MONTH})${YEAR}`,
    ([day, month = '', year], setting) =>
      dated(dayNumber(day), Number(MONTHS.get(month)), year, setting),
  ),
  // dia 5, with or without its month
  rule(`dia ${DAY} do mes passado|mes passado(?: ,)?(?: no)? dia ${DAY}`, (days, { today }) => ({
    date: inMonth(dayNumber(days.join('')), today, -1),
  })),
  rule(`dia ${DAY} do (?:mes que vem|proximo mes)`, ([day], { today }) => ({
    date: inMonth(dayNumber(day), today, 1),
  })),
  rule(`dia ${DAY} (?:des[st]e mes|do corrente(?: mes)?)`, ([day], { today }) => ({
    date: inMonth(dayNumber(day), today, 0),
  })),
  rule(`(?<!(?:bom|por|meio) )dia ${DAY}${NOT_MONEY}`, ([day], setting) => ({
    date: nearestDay(dayNumber(day), setting),
  })),

  // Weekdays, with or without their week
  rule(
    `${WEEKDAY} da semana passada|semana passada(?: ,)?(?: n[ao])? ${WEEKDAY}`,
    (names, { today }) => weekdayInWeek(names.join(''), today, -1),
  ),
  rule(
    `${WEEKDAY} da (?:semana que vem|proxima semana)|semana que vem(?: ,)?(?: n[ao])? ${WEEKDAY}`,
    (names, { today }) => weekdayInWeek(names.join(''), today, 1),
  ),
  rule(`${WEEKDAY} retrasad[ao]`, ([name = ''], { today }) => ({
    date: latestWeekday(name, addDays(today, -8)),
  })),
  rule(
    `${WEEKDAY} (?:passad[ao]|que passou|ultim[ao])|ultim[ao] ${WEEKDAY}`,
    (names, { today }) => ({
      date: latestWeekday(names.join(''), addDays(today, -1)),
    }),
  ),
  rule(`${WEEKDAY} que vem|proxim[ao] ${WEEKDAY}`, (names, { today }) => ({
    date: latestWeekday(names.join(''), addDays(today, 7)),
  })),
  rule(`${WEEKDAY}(?: des[st]a semana| agora)?`, ([name = ''], { today, tense }) => ({
    date: latestWeekday(name, tense === 'past' ? today : addDays(today, 7)),
  })),

  // 2ª feira
  rule('([2-6]) (?:° |a )(?:- )?feira', ([ordinal], { today }) => ({
    date: latestWeekday(fold(WEEKDAY_NAMES[Number(ordinal) - 1] ?? ''), today),
  })),

  // 3 dias atrás, há 3 dias, daqui a 3 dias, ontem, no Natal
  rule(`(?:(?:ha|a|faz) )?${STRETCH} atras`, (stretch, { today }) => shifted(stretch, today, -1)),
  rule(
    `(?:hoje )?(?:ha|a|faz|fazem|tem) ${STRETCH}(?! (?:de|sem) )(?: que)?`,
    (stretch, { today }) => shifted(stretch, today, -1),
  ),
  rule(`daqui(?: a)? ${STRETCH}`, (stretch, { today }) => shifted(stretch, today, 1)),
  rule(`(${anyOf(RELATIVE_DAYS.keys())})`, ([name = ''], { today }) => ({
    date: addDays(today, Number(RELATIVE_DAYS.get(name))),
  })),
  rule(`(${anyOf(HOLIDAYS.keys())})`, ([name = ''], setting) =>
    numeric(HOLIDAYS.get(name)?.split('/') ?? [], setting),
  ),
];
