import type { Appointment } from '@foiquanto/contracts/calendar';
import { REMINDER_LEAD_MS, timeLabel } from '@foiquanto/domain/appointments';
import type { Day } from '@foiquanto/domain/calendar';
import { dayAt, instantAt } from '@foiquanto/domain/time';
import type { ScheduledNotification } from '../../services/notifications.ts';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MOST_REMINDERS = 50;

/** It carries no figures, since they could be stale by the time it shows. */
export function summaryNotification(
  hour: number,
  timeZone: string,
  today: Day,
): ScheduledNotification {
  return {
    title: 'Seu resumo do dia',
    body: 'Veja quanto foi ontem e como anda o mês.',
    href: '/alerts',
    at: instantAt({ day: today, hour, minute: 0 }, timeZone),
    daily: true,
  };
}

export function reminderNotifications(
  appointments: Appointment[],
  timeZone: string,
  now: Date,
): ScheduledNotification[] {
  return appointments
    .map(({ title, startsAt }) => ({
      title,
      body: `Começa às ${timeLabel(startsAt, timeZone)}.`,
      href: `/calendar?day=${dayAt(new Date(startsAt), timeZone)}`,
      at: new Date(Date.parse(startsAt) - REMINDER_LEAD_MS),
    }))
    .filter((reminder) => reminder.at > now)
    .slice(0, MOST_REMINDERS);
}
