import type { Connection } from '@foiquanto/contracts/bank';
import { whenLabel } from '@foiquanto/domain/appointments';
import type { ReactNode } from 'react';
import { useToday, useUser } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Section } from '../../ui/Section.tsx';
import { AccountRow } from '../accounts/AccountRow.tsx';
import { useAccounts } from '../accounts/queries.ts';

export function LinkedAccounts({ connection }: { connection: Connection }): ReactNode {
  const { id, lastSyncAt } = connection;
  const { data: accounts = [] } = useAccounts();
  const { timezone } = useUser();
  const today = useToday();
  const linked = accounts.filter((account) => account.connectionId === id);
  if (linked.length === 0) return null;

  const lastSync = lastSyncAt && whenLabel(lastSyncAt, timezone, today);
  return (
    <Section title="Contas" footnote={lastSync ? `Última atualização: ${lastSync}.` : undefined}>
      <Group>
        {linked.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </Group>
    </Section>
  );
}
