import { addDays, addMonths, type Day, type Period } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import { lightFormat } from 'date-fns/lightFormat';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { DeviceAppointment, DeviceCalendar } from '../device-calendar.ts';

/** Android starts a whole-day event at midnight UTC, and iOS at the phone's own midnight. */
function wholeDayOf(start: Date): Day {
  return Platform.OS === 'android' ? dayAt(start, 'UTC') : lightFormat(start, 'yyyy-MM-dd');
}

function toAppointment({ id, title, startDate, allDay }: Calendar.Event): DeviceAppointment {
  const start = new Date(startDate);
  return {
    // The occurrences of a repeating event share its id.
    id: `${id} ${start.getTime()}`,
    title: title || 'Sem título',
    startsAt: start.toISOString(),
    wholeDay: allDay ? wholeDayOf(start) : null,
  };
}

async function appointmentsAround({ from, to }: Period): Promise<DeviceAppointment[]> {
  // Without the entity type, iOS demands the permission for reminders too.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  if (calendars.length === 0) return [];
  // The range is wide because Android leaves out an event that ends after it.
  const events = await Calendar.getEventsAsync(
    calendars.map((calendar) => calendar.id),
    new Date(addDays(from, -1)),
    new Date(addMonths(to, 1)),
  );
  return events.map(toAppointment);
}

/** On the legacy API, since the newer one does not run in Expo Go. */
export const deviceCalendar: DeviceCalendar = {
  getPermission: Calendar.getCalendarPermissionsAsync,
  requestPermission: Calendar.requestCalendarPermissionsAsync,
  appointmentsAround,
};
