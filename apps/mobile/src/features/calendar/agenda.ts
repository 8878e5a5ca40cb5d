import type { Appointment } from '@foiquanto/contracts/calendar';
import { timeLabel } from '@foiquanto/domain/appointments';
import {
  addDays,
  daysInMonth,
  monthOf,
  monthPeriod,
  weekdayOf,
  type Day,
  type Month,
} from '@foiquanto/domain/calendar';
import { WEEKDAY_NAMES } from '@foiquanto/domain/day-labels';
import { dayAt } from '@foiquanto/domain/time';
import type { DeviceAppointment } from '../../services/device-calendar.ts';

/** An appointment as the calendar shows it, whether ours or the phone's own. */
export interface AgendaItem {
  id: string;
  title: string;
  day: Day;
  startsAt: string;
  /** Its time, and its note or where it comes from. */
  details: string;
  editable: boolean;
}

export function mergeAgenda(
  ours: Appointment[],
  phones: DeviceAppointment[],
  timeZone: string,
): AgendaItem[] {
  const ourItems = ours.map(({ id, title, startsAt, note }) => ({
    id,
    title,
    startsAt,
    day: dayAt(new Date(startsAt), timeZone),
    details: [timeLabel(startsAt, timeZone), note].filter(Boolean).join(' · '),
    editable: true,
  }));
  const phoneItems = phones.map(({ wholeDay, ...item }) => ({
    ...item,
    day: wholeDay ?? dayAt(new Date(item.startsAt), timeZone),
    details: `${wholeDay ? 'Dia todo' : timeLabel(item.startsAt, timeZone)} · Agenda do celular`,
    editable: false,
  }));
  return [...ourItems, ...phoneItems].sort((a, b) =>
    a.day + a.startsAt < b.day + b.startsAt ? -1 : 1,
  );
}

/** The month's weeks from Sunday, with null for the days of the months beside it. */
export function weeksOf(month: Month): (Day | null)[][] {
  const { from } = monthPeriod(month);
  const lead = weekdayOf(from);
  const weekCount = Math.ceil((lead + daysInMonth(month)) / 7);
  return Array.from({ length: weekCount }, (_, week) =>
    WEEKDAY_NAMES.map((_name, weekday) => {
      const day = addDays(from, week * 7 + weekday - lead);
      return monthOf(day) === month ? day : null;
    }),
  );
}
