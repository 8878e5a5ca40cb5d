import type { Day, Period } from '@foiquanto/domain/calendar';
import type { NeedsPermission } from './permission.ts';

export interface DeviceAppointment {
  id: string;
  title: string;
  startsAt: string;
  /** Set for one that takes the whole day, and so belongs to no time zone. */
  wholeDay: Day | null;
}

export interface DeviceCalendar extends NeedsPermission {
  /** Those that start in the period, and possibly some around it. */
  appointmentsAround: (period: Period) => Promise<DeviceAppointment[]>;
}
