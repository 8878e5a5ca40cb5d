import { appointmentSchema, type Appointment } from '@foiquanto/contracts/calendar';
import { monthPeriod, type Month } from '@foiquanto/domain/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DeviceAppointment } from '../../services/device-calendar.ts';
import { usePermission } from '../../services/permission.ts';
import { useApiList } from '../../services/queries.ts';
import { useServices } from '../../services/services.ts';
import { useToday } from '../../services/signed-in.ts';

export function useComingAppointments(): UseQueryResult<Appointment[]> {
  return useApiList('/appointments', appointmentSchema, { from: useToday() });
}

/** Read on the phone and never sent anywhere. */
export function useDeviceAppointments(month: Month): DeviceAppointment[] {
  const { calendar } = useServices();
  const granted = usePermission('calendar').data?.granted ?? false;
  const { data = [] } = useQuery({
    queryKey: ['device-appointments', month],
    queryFn: () => calendar.appointmentsAround(monthPeriod(month)),
    enabled: granted,
  });
  return granted ? data : [];
}
