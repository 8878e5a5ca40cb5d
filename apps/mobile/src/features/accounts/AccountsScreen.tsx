import type { Account } from '@foiquanto/contracts/accounts';
import { findAccountLimit, isCard, type AccountType } from '@foiquanto/domain/accounts';
import { sumCents } from '@foiquanto/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSignedIn, useUser } from '../../services/signed-in.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { Group } from '../../ui/Group.tsx';
import { Headline } from '../../ui/Headline.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { ConnectionsSection } from '../bank/ConnectionsSection.tsx';
import { AccountRow } from './AccountRow.tsx';
import { useAccounts } from './queries.ts';

export function AccountsScreen(): ReactNode {
  const { refresh } = useSignedIn();
  const query = useAccounts();
  return (
    <Screen title="Contas e cartões" onRefresh={refresh}>
      <QueryView query={query}>
        {(accounts) => (
          <>
            <Headline
              label="Saldo total"
              cents={sumCents(accounts.map((account) => account.balanceCents))}
            />
            <AccountGroup
              title="Contas"
              addLabel="Adicionar conta"
              type="checking"
              accounts={accounts}
            />
            <AccountGroup
              title="Cartões"
              addLabel="Adicionar cartão"
              type="card"
              accounts={accounts}
            />
            <ConnectionsSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface AccountGroupProps {
  title: string;
  addLabel: string;
  /** What its last row adds. The group lists the cards, or else all other accounts. */
  type: AccountType;
  accounts: Account[];
}

function AccountGroup({ title, addLabel, type, accounts }: AccountGroupProps): ReactNode {
  const limit = findAccountLimit(accounts, type, useUser().plan);
  const listed = accounts.filter((account) => isCard(account) === isCard({ type }));

  function add(): void {
    router.navigate({ pathname: '/account/new', params: { type } });
  }

  return (
    <Section title={title}>
      <Group>
        {listed.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        <AddRow title={addLabel} limit={limit} onPress={add} />
      </Group>
    </Section>
  );
}
