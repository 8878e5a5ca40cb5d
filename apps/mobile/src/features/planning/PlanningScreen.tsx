import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useBudgets } from '../budgets/queries.ts';
import { useComingAppointments } from '../calendar/queries.ts';
import { useForecast } from '../forecast/queries.ts';
import { useGoals } from '../goals/queries.ts';
import { budgetsNote, calendarNote, forecastNote, goalsNote } from './notes.ts';

export function PlanningScreen(): ReactNode {
  const { clock } = useServices();
  const { user, refresh } = useSignedIn();
  const budgets = useBudgets().data;
  const forecast = useForecast().data;
  const goals = useGoals().data;
  const appointments = useComingAppointments().data;
  const nextAppointment = appointments && calendarNote(appointments, user.timezone, clock.now());

  const rows = [
    {
      href: '/budgets',
      icon: 'pie-chart',
      title: 'Orçamentos',
      note: budgets && budgetsNote(budgets),
    },
    {
      href: '/forecast',
      icon: 'trending-up',
      title: 'Previsão',
      note: forecast && forecastNote(forecast),
    },
    { href: '/goals', icon: 'flag', title: 'Metas', note: goals && goalsNote(goals) },
    { href: '/calendar', icon: 'calendar', title: 'Agenda', note: nextAppointment },
  ] as const;
  return (
    <Screen title="Planejar" onRefresh={refresh}>
      <Group>
        {rows.map(({ href, ...row }) => (
          <Row key={href} {...row} look="brand" onPress={() => router.navigate(href)} />
        ))}
      </Group>
    </Screen>
  );
}
