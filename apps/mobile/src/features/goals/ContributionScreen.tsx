import { contributionSchema, type Goal } from '@foiquanto/contracts/goals';
import { missingCents } from '@foiquanto/domain/goals';
import { formatMoney } from '@foiquanto/domain/money';
import type { ReactNode } from 'react';
import { useApi } from '../../services/signed-in.ts';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { FigureField } from '../../ui/forms/MoneyField.tsx';
import { Group } from '../../ui/Group.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useGoals } from './queries.ts';

export function ContributionScreen(): ReactNode {
  return (
    <RecordScreen title="Guardar" list={useGoals()}>
      {(goal) => <ContributionForm goal={goal} />}
    </RecordScreen>
  );
}

function ContributionForm({ goal }: { goal: Goal }): ReactNode {
  const api = useApi();
  const form = useSchemaForm(contributionSchema, { amountCents: 0 });
  return (
    <FormScreen
      title="Guardar"
      form={form}
      onSubmit={(values) => api.post(`/goals/${goal.id}/contributions`, values)}
    >
      <FigureField
        control={form.control}
        name="amountCents"
        label="Quanto você guardou?"
        autoFocus
      />
      <Section footnote="Isso soma ao progresso da meta, sem mexer no saldo das contas.">
        <Group>
          <Row
            icon="flag"
            look="brand"
            title={goal.name}
            note={`Faltam ${formatMoney(missingCents(goal))}`}
          />
        </Group>
      </Section>
    </FormScreen>
  );
}
