import type { Day } from './calendar.ts';
import { dayLabel } from './day-labels.ts';
import { dayAt, MINUTE_MS, wallTimeAt } from './time.ts';

export const APPOINTMENT_SOURCES = ['app', 'whatsapp'] as const;
export type AppointmentSource = (typeof APPOINTMENT_SOURCES)[number];

export const REMINDER_MINUTES = 30;
export const REMINDER_LEAD_MS = REMINDER_MINUTES * MINUTE_MS;

/** "15h", "9h05". */
export function timeLabel(startsAt: string, timeZone: string): string {
  const { hour, minute } = wallTimeAt(new Date(startsAt), timeZone);
  return minute === 0 ? `${hour}h` : `${hour}h${String(minute).padStart(2, '0')}`;
}

/** "sexta, 22 de janeiro, às 15h". */
export function whenLabel(startsAt: string, timeZone: string, today: Day): string {
  const day = dayAt(new Date(startsAt), timeZone);
  return `${dayLabel(day, today)}, às ${timeLabel(startsAt, timeZone)}`;
}
