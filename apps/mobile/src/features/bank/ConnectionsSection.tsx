import { OPEN_FINANCE_IS_PREMIUM, type Connection } from '@foiquanto/contracts/bank';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Badge } from '../../ui/Notice.tsx';
import { showPaywall } from '../../ui/paywall.ts';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useConnections } from './queries.ts';
import { standingOf } from './standing.ts';

export function ConnectionsSection(): ReactNode {
  const { data: connections = [] } = useConnections();
  return (
    <Section title="Bancos conectados">
      <Group>
        {connections.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} />
        ))}
        <ConnectRow />
      </Group>
    </Section>
  );
}

function ConnectionRow({ connection }: { connection: Connection }): ReactNode {
  const { icon, look, title } = standingOf(connection);
  return (
    <Row
      icon={icon}
      look={look}
      title={connection.institutionName}
      note={title}
      onPress={() => router.navigate(`/bank/${connection.id}`)}
    />
  );
}

function ConnectRow(): ReactNode {
  const { plan, available } = useUser();
  const row = { icon: 'add', title: 'Conectar banco', note: 'Pelo Open Finance' } as const;

  if (!available.bank) return <Row {...row} icon="business" note="Indisponível no momento" />;
  if (ALLOWANCES[plan].openFinance) {
    return <Row {...row} onPress={() => router.navigate('/bank/new')} />;
  }
  return (
    <Row
      {...row}
      value={<Badge icon="lock-closed" label="Premium" />}
      onPress={() => showPaywall(OPEN_FINANCE_IS_PREMIUM)}
    />
  );
}
