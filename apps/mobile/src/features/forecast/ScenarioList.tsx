import type { Scenario } from '@foiquanto/contracts/forecast';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { NetAmount } from '../../ui/Amount.tsx';
import { Group } from '../../ui/Group.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useScenarios } from './queries.ts';

export function ScenarioList(): ReactNode {
  const scenarios = useScenarios();
  return (
    <Section title="Cenários">
      <QueryView query={scenarios}>
        {(items) => (
          <Group>
            {items.map((scenario) => (
              <ScenarioRow key={scenario.id} scenario={scenario} />
            ))}
            <AddRow
              title="Adicionar cenário"
              note="Simule um gasto ou ganho"
              onPress={() => router.navigate('/scenarios/new')}
            />
          </Group>
        )}
      </QueryView>
    </Section>
  );
}

function ScenarioRow({ scenario }: { scenario: Scenario }): ReactNode {
  const start = monthLabel(scenario.startMonth, useToday());
  return (
    <Row
      icon="git-branch"
      title={scenario.name}
      note={`${countOf(scenario.months, 'mês', 'meses')}, a partir de ${start}`}
      onPress={() => router.navigate(`/scenarios/${scenario.id}`)}
    >
      <Inline wrap gap="xs">
        <NetAmount cents={scenario.monthlyDeltaCents} />
        <Text color="inkMuted">por mês</Text>
      </Inline>
    </Row>
  );
}
