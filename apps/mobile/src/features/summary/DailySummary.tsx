import { summarySchema } from '@foiquanto/contracts/summary';
import { describeUsage } from '@foiquanto/domain/budgets';
import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';

export function DailySummary(): ReactNode {
  const summary = useApiQuery('/summary', summarySchema);
  return (
    <Section title="Resumo do dia">
      <QueryView query={summary}>
        {({ spentYesterdayCents, budget, streakDays }) => (
          <Group>
            <Row
              icon="receipt"
              look="brand"
              title="Gastos de ontem"
              value={<Amount cents={spentYesterdayCents} />}
            />
            <Row
              icon="pie-chart"
              look="brand"
              title="Orçamento do mês"
              note={budget ? describeUsage(budget) : 'Nenhum ainda'}
              onPress={() => router.navigate('/budgets')}
            />
            <Row
              icon="flame"
              look="brand"
              title="Sequência"
              value={countOf(streakDays, 'dia', 'dias')}
            />
          </Group>
        )}
      </QueryView>
    </Section>
  );
}
