import { OPEN_FINANCE_IS_PREMIUM, type Connection } from '@foiquanto/contracts/bank';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useConnections } from './queries.ts';
import { statusOf } from './status.ts';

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
  const { icon, look, title } = statusOf(connection);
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
  const title = 'Conectar banco';
  if (!available.bank) return <Row icon="business" title={title} note="Indisponível no momento" />;
  return (
    <AddRow
      title={title}
      note="Pelo Open Finance"
      limit={ALLOWANCES[plan].openFinance ? null : OPEN_FINANCE_IS_PREMIUM}
      onPress={() => router.navigate('/bank/new')}
    />
  );
}
