import { daysBetween, monthOf, partsOf, weekdayOf, type Day, type Month } from './calendar.ts';

export const MONTH_NAMES = [
  'janeiro',
  'fevereiro',
  'março',
  'abril',
  'maio',
  'junho',
  'julho',
  'agosto',
  'setembro',
  'outubro',
  'novembro',
  'dezembro',
] as const;

export const WEEKDAY_NAMES = [
  'domingo',
  'segunda',
  'terça',
  'quarta',
  'quinta',
  'sexta',
  'sábado',
] as const;

const NEAR_DAYS = new Map([
  [-1, 'ontem'],
  [0, 'hoje'],
  [1, 'amanhã'],
]);

/** "março", or "março de 2028" outside this year. */
export function monthLabel(month: Month, today: Day): string {
  const parts = partsOf(`${month}-01`);
  const name = MONTH_NAMES[parts.month - 1] ?? month;
  return parts.year === partsOf(today).year ? name : `${name} de ${parts.year}`;
}

/** "22 de janeiro", with the year outside this one. */
export function dateLabel(day: Day, today: Day): string {
  return `${partsOf(day).dayOfMonth} de ${monthLabel(monthOf(day), today)}`;
}

/** "hoje", "ontem", "amanhã" or "sexta, 22 de janeiro". */
export function dayLabel(day: Day, today: Day): string {
  const near = NEAR_DAYS.get(daysBetween(today, day));
  return near ?? `${WEEKDAY_NAMES[weekdayOf(day)]}, ${dateLabel(day, today)}`;
}

/** "22/01/2027". */
export function numericDate(day: Day): string {
  return day.split('-').reverse().join('/');
}
