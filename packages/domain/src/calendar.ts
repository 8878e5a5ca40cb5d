import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A day on the user's own calendar, as YYYY-MM-DD. Days compare and sort as text. */
export type Day = string;
/** YYYY-MM. */
export type Month = string;
/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export interface DayParts {
  year: number;
  /** January is 1. */
  month: number;
  dayOfMonth: number;
}

export function partsOf(day: Day): DayParts {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

function toDate(day: Day): Date {
  const { year, month, dayOfMonth } = partsOf(day);
  return new Date(year, month - 1, dayOfMonth);
}

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Null for a day that the calendar lacks, such as 30 February. */
export function dayFrom({ year, month, dayOfMonth }: DayParts): Day | null {
  return isExists(year, month - 1, dayOfMonth)
    ? toDay(new Date(year, month - 1, dayOfMonth))
    : null;
}

export function addDays(day: Day, count: number): Day {
  return toDay(addDaysToDate(toDate(day), count));
}

/** Day 31 falls on a shorter month's last day. */
export function addMonths(day: Day, count: number): Day {
  return toDay(addMonthsToDate(toDate(day), count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return toDate(day).getDay();
}

/** Monday to Sunday. */
export function weekOf(day: Day): Period {
  const from = toDay(startOfISOWeek(toDate(day)));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, count: number): Month {
  return monthOf(addMonths(`${month}-01`, count));
}

export function monthsBetween(from: Month, to: Month): number {
  return differenceInCalendarMonths(toDate(`${to}-01`), toDate(`${from}-01`));
}

export function daysInMonth(month: Month): number {
  return getDaysInMonth(toDate(`${month}-01`));
}

export function monthPeriod(month: Month): Period {
  return { from: `${month}-01`, to: `${month}-${daysInMonth(month)}` };
}

/** A transaction dated later counts only once its day comes. */
export function upToToday({ from, to }: Period, today: Day): Period {
  return { from, to: to < today ? to : today };
}
