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
  return (
    <Screen title="Planejar" onRefresh={refresh}>
      <Group>
        <Row
          icon="pie-chart"
          look="brand"
          title="Orçamentos"
          note={budgets && budgetsNote(budgets)}
          onPress={() => router.navigate('/budgets')}
        />
        <Row
          icon="trending-up"
          look="brand"
          title="Previsão"
          note={forecast && forecastNote(forecast)}
          onPress={() => router.navigate('/forecast')}
        />
        <Row
          icon="flag"
          look="brand"
          title="Metas"
          note={goals && goalsNote(goals)}
          onPress={() => router.navigate('/goals')}
        />
        <Row
          icon="calendar"
          look="brand"
          title="Agenda"
          note={appointments && calendarNote(appointments, user.timezone, clock.now())}
          onPress={() => router.navigate('/calendar')}
        />
      </Group>
    </Screen>
  );
}
