import type { Connection } from '@foiquanto/contracts/bank';
import type { ReactNode } from 'react';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { goBack } from '../../ui/navigation.ts';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { confirm } from '../../ui/sheets/confirm.tsx';
import { Text } from '../../ui/Text.tsx';
import { Tile } from '../../ui/Tile.tsx';
import { useBankActions } from './actions.ts';
import { LinkedAccounts } from './LinkedAccounts.tsx';
import { useConnections } from './queries.ts';
import { statusOf, type NextStep } from './status.ts';
import { TakeoverForm } from './TakeoverForm.tsx';

interface Props {
  connection: Connection;
}

export function ConnectionScreen(): ReactNode {
  return (
    <RecordScreen title="Banco" list={useConnections()}>
      {(connection) => (
        <Screen title={connection.institutionName}>
          <StatusCard connection={connection} />
          {connection.stage === 'awaitingTakeovers' && !connection.paused && (
            <TakeoverForm key={connection.offers.length} connection={connection} />
          )}
          <LinkedAccounts connection={connection} />
          <DisconnectButton connection={connection} />
        </Screen>
      )}
    </RecordScreen>
  );
}

function StatusCard({ connection }: Props): ReactNode {
  const { icon, look, title, message, next } = statusOf(connection);
  return (
    <Card>
      <Column gap="m" aria-live="polite">
        <Inline gap="m">
          <Tile icon={icon} look={look} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Inline>
        <Text color="inkMuted">{message}</Text>
        {next && <NextStepButton {...next} connection={connection} />}
      </Column>
    </Card>
  );
}

function NextStepButton({ connection, label, action }: Props & NextStep): ReactNode {
  const step = useAction(useBankActions()[action]);
  return <Button label={label} busy={step.busy} onPress={() => step.run(connection)} />;
}

function DisconnectButton({ connection }: Props): ReactNode {
  const api = useApi();
  const disconnect = useAction(async () => {
    const agreed = await confirm({
      title: 'Desconectar o banco?',
      message: 'A autorização é cancelada. As contas viram manuais e as transações continuam aqui.',
      label: 'Desconectar',
    });
    if (!agreed) return;
    await api.delete(`/connections/${connection.id}`);
    goBack();
  });
  return (
    <Button
      kind="destructive"
      label="Desconectar"
      busy={disconnect.busy}
      onPress={disconnect.run}
    />
  );
}
