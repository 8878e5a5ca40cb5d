import { calendarMonthSchema } from '@foiquanto/contracts/calendar';
import { daySchema } from '@foiquanto/contracts/common';
import { monthOf, shiftMonth, type Day, type Month } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useToday, useUser } from '../../services/signed-in.ts';
import { IconButton } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { PermissionRow } from '../../ui/PermissionRow.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { mergeAgenda, type AgendaItem } from './agenda.ts';
import { AgendaRow } from './AgendaRow.tsx';
import { DaySheet } from './DaySheet.tsx';
import { MonthGrid } from './MonthGrid.tsx';
import { useDeviceAppointments } from './queries.ts';

/** A link may name a day, whose sheet then opens. */
export function CalendarScreen(): ReactNode {
  const linkedDay = daySchema.safeParse(useLocalSearchParams().day).data;
  return (
    <Screen
      title="Agenda"
      action={{
        label: 'Novo',
        spokenLabel: 'Novo compromisso',
        icon: 'add',
        onPress: () => router.navigate('/appointments/new'),
      }}
    >
      <Months key={linkedDay} linkedDay={linkedDay} />
      <PermissionRow
        name="calendar"
        icon="phone-portrait"
        title="Mostrar a agenda do celular"
        reason="Esses compromissos não saem do seu aparelho."
      />
    </Screen>
  );
}

function Months({ linkedDay }: { linkedDay?: Day }): ReactNode {
  const today = useToday();
  const { timezone } = useUser();
  const [month, setMonth] = useState(monthOf(linkedDay ?? today));
  const [openDay, setOpenDay] = useState(linkedDay);
  const calendar = useApiQuery('/calendar', calendarMonthSchema, {
    query: { month },
    keepPrevious: true,
  });
  const merged = mergeAgenda(
    calendar.data?.appointments ?? [],
    useDeviceAppointments(month),
    timezone,
  );
  const agenda = merged.filter((item) => monthOf(item.day) === month);

  return (
    <>
      <Column gap="s">
        <MonthStepper month={month} onChange={setMonth} />
        <QueryView query={calendar}>
          {({ expenseDays }) => (
            <MonthGrid
              month={month}
              expenseDays={expenseDays}
              appointmentDays={agenda.map((item) => item.day)}
              onPick={setOpenDay}
            />
          )}
        </QueryView>
      </Column>
      {agenda.length > 0 && <MonthAgenda agenda={agenda} />}
      {openDay && (
        <DaySheet
          day={openDay}
          agenda={agenda.filter((item) => item.day === openDay)}
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </>
  );
}

interface MonthStepperProps {
  month: Month;
  onChange: (month: Month) => void;
}

function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  const today = useToday();
  return (
    <Inline spread>
      <Text variant="title" role="heading">
        {capitalize(monthLabel(month, today))}
      </Text>
      <Inline>
        <IconButton
          icon="chevron-back"
          label="Mês anterior"
          onPress={() => onChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Próximo mês"
          onPress={() => onChange(shiftMonth(month, 1))}
        />
      </Inline>
    </Inline>
  );
}

function MonthAgenda({ agenda }: { agenda: AgendaItem[] }): ReactNode {
  return (
    <Section title="Compromissos do mês">
      <Group>
        {agenda.map((item) => (
          <AgendaRow key={item.id} item={item} withDay onOpen={router.navigate} />
        ))}
      </Group>
    </Section>
  );
}
