import type { Day } from './calendar.ts';

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

/** What a calendar and a clock on the user's wall show. */
export interface WallTime {
  day: Day;
  hour: number;
  minute: number;
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

// Plain Intl, because @date-fns/tz needs polyfills on the phone's JavaScript engine.
export function wallTimeAt(instant: Date, timeZone: string): WallTime {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(instant).split(/\D+/);
  return { day: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

export function dayAt(instant: Date, timeZone: string): Day {
  return wallTimeAt(instant, timeZone).day;
}

function readAsUtc({ day, hour, minute }: WallTime): number {
  return Date.parse(day) + hour * HOUR_MS + minute * MINUTE_MS;
}

export function instantAt(wallTime: WallTime, timeZone: string): Date {
  const offsetAt = (ms: number): number => readAsUtc(wallTimeAt(new Date(ms), timeZone)) - ms;
  const wall = readAsUtc(wallTime);
  // The offset is taken twice, as the first guess may lie across a daylight-saving change.
  return new Date(wall - offsetAt(wall - offsetAt(wall)));
}
