import type { Account } from '@foiquanto/contracts/accounts';
import { findAccountLimit, isCard, type AccountType } from '@foiquanto/domain/accounts';
import { sumCents } from '@foiquanto/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSignedIn, useUser } from '../../services/signed-in.ts';
import { Figure } from '../../ui/Amount.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Badge } from '../../ui/Notice.tsx';
import { showPaywall } from '../../ui/paywall.ts';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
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
            <Column accessible>
              <Text variant="label" color="inkMuted">
                Saldo total
              </Text>
              <Figure cents={sumCents(accounts.map((account) => account.balanceCents))} />
            </Column>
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
    if (limit) showPaywall(limit);
    else router.navigate({ pathname: '/account/new', params: { type } });
  }

  return (
    <Section title={title}>
      <Group>
        {listed.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        <Row
          icon="add"
          title={addLabel}
          value={limit && <Badge icon="lock-closed" label="Premium" />}
          onPress={add}
        />
      </Group>
    </Section>
  );
}
