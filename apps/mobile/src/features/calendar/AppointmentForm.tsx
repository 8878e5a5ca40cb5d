import {
  appointmentSchema,
  newAppointmentSchema,
  type Appointment,
  type NewAppointment,
} from '@foiquanto/contracts/calendar';
import { daySchema } from '@foiquanto/contracts/common';
import { REMINDER_MINUTES } from '@foiquanto/domain/appointments';
import { instantAt, wallTimeAt } from '@foiquanto/domain/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiList } from '../../services/queries.ts';
import { useToday, useUser } from '../../services/signed-in.ts';
import { DateField, TimeField } from '../../ui/forms/DateField.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { Section } from '../../ui/Section.tsx';
import { NotificationPermission } from '../notifications/NotificationPermission.tsx';
import { useRecordWrites } from '../planning/record-writes.ts';

const formSchema = newAppointmentSchema
  .omit({ startsAt: true })
  .extend({ day: daySchema, time: z.string() });
type Fields = z.infer<typeof formSchema>;

function toFields({ title, note, startsAt }: Appointment, timeZone: string): Fields {
  const { day, hour, minute } = wallTimeAt(new Date(startsAt), timeZone);
  const time = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
  return { title, note, day, time };
}

function toAppointment({ day, time, ...words }: Fields, timeZone: string): NewAppointment {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { ...words, startsAt: instantAt({ day, hour, minute }, timeZone).toISOString() };
}

export function AppointmentForm({ appointment }: { appointment?: Appointment }): ReactNode {
  const { timezone } = useUser();
  const day = daySchema.catch(useToday()).parse(useLocalSearchParams().day);
  const blank = { title: '', note: '', day, time: '09:00' };
  const form = useSchemaForm(formSchema, appointment ? toFields(appointment, timezone) : blank);
  const { control } = form;
  const { onSubmit, onDelete } = useRecordWrites('/appointments', appointment?.id, {
    title: 'Excluir compromisso?',
    message: 'O lembrete dele também é cancelado.',
  });
  return (
    <FormScreen
      title={appointment ? 'Editar compromisso' : 'Novo compromisso'}
      form={form}
      onSubmit={(fields) => onSubmit(toAppointment(fields, timezone))}
      onDelete={onDelete}
    >
      <Section footnote={`O lembrete chega ${REMINDER_MINUTES} minutos antes.`}>
        <Group>
          <TextField
            control={control}
            name="title"
            label="Título"
            icon="text"
            placeholder="Ex.: Dentista"
            autoFocus={!appointment}
          />
          <DateField control={control} name="day" label="Data" />
          <TimeField control={control} name="time" label="Hora" />
          <TextField
            control={control}
            name="note"
            label="Observação"
            icon="document-text"
            placeholder="Opcional"
            multiline
          />
        </Group>
      </Section>
      <NotificationPermission />
    </FormScreen>
  );
}

export function EditAppointmentScreen(): ReactNode {
  return (
    <RecordScreen title="Editar compromisso" list={useApiList('/appointments', appointmentSchema)}>
      {(appointment) => <AppointmentForm appointment={appointment} />}
    </RecordScreen>
  );
}
