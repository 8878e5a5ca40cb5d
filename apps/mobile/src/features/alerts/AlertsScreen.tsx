import { alertSchema, type Alert } from '@foiquanto/contracts/alerts';
import type { ReactNode } from 'react';
import { fetchMore, useApiPages } from '../../services/queries.ts';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { NotificationPermission } from '../notifications/NotificationPermission.tsx';
import { DailySummary } from '../summary/DailySummary.tsx';
import { AlertRow } from './AlertRow.tsx';

export function AlertsScreen(): ReactNode {
  const alerts = useApiPages('/alerts', alertSchema);
  return (
    <Screen title="Resumo e alertas">
      <DailySummary />
      <QueryView query={alerts}>{(items) => <Alerts alerts={items} />}</QueryView>
      {alerts.hasNextPage && (
        <Button
          kind="secondary"
          label="Ver mais antigos"
          busy={alerts.isFetchingNextPage}
          onPress={() => void fetchMore(alerts)}
        />
      )}
      <NotificationPermission />
    </Screen>
  );
}

function Alerts({ alerts }: { alerts: Alert[] }): ReactNode {
  const api = useApi();
  const markAllRead = useAction(() => api.post('/alerts/read'));

  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        look="gain"
        title="Nenhum alerta"
        message="Avisamos aqui quando um orçamento ou uma meta pedir atenção."
      />
    );
  }
  return (
    <>
      <AlertSection
        title="Novos"
        alerts={alerts.filter((alert) => alert.readAt === null)}
        link={{ label: 'Marcar como lidos', onPress: markAllRead.run }}
      />
      <AlertSection title="Lidos" alerts={alerts.filter((alert) => alert.readAt !== null)} />
    </>
  );
}

interface AlertSectionProps {
  title: string;
  alerts: Alert[];
  link?: ButtonProps;
}

function AlertSection({ alerts, ...section }: AlertSectionProps): ReactNode {
  if (alerts.length === 0) return null;
  return (
    <Section {...section}>
      <Group>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </Group>
    </Section>
  );
}
