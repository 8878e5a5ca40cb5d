import type { Appointment } from '@foiquanto/contracts/calendar';
import { whenLabel } from '@foiquanto/domain/appointments';
import { capitalize } from '@foiquanto/domain/text';
import { dayAt } from '@foiquanto/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi, useToday, useUser } from '../../services/signed-in.ts';
import { Row } from '../../ui/Row.tsx';
import { CardRows, ConfirmationCard } from './ConfirmationCard.tsx';

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { id, title, startsAt } = appointment;
  const api = useApi();
  const { timezone } = useUser();
  const today = useToday();
  return (
    <ConfirmationCard
      heading="Na sua agenda"
      subject={{ name: title, form: `/appointments/${id}` }}
      onUndo={() => api.delete(`/appointments/${id}`)}
    >
      <CardRows>
        <Row
          icon="calendar"
          look="brand"
          title={title}
          note={capitalize(whenLabel(startsAt, timezone, today))}
          onPress={() => router.navigate(`/calendar?day=${dayAt(new Date(startsAt), timezone)}`)}
        />
      </CardRows>
    </ConfirmationCard>
  );
}
