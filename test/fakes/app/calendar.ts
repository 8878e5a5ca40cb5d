import type { DeviceAppointment } from '@foiquanto/mobile/services/device-calendar';
import { createFakePermission } from './permission.ts';

export function createFakeCalendar() {
  const appointments: DeviceAppointment[] = [];
  return {
    ...createFakePermission(),
    appointmentsAround: async () => [...appointments],
    add: (appointment: DeviceAppointment) => void appointments.push(appointment),
  };
}
