import { budgetFieldsSchema, type Budget, type BudgetFields } from '@foiquanto/contracts/budgets';
import { DEFAULT_ALERT_PCT } from '@foiquanto/domain/budgets';
import { formatMoney } from '@foiquanto/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../ui/forms/ChoiceField.tsx';
import { useSchemaForm, type FormControl } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { FigureField } from '../../ui/forms/MoneyField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Notice } from '../../ui/Notice.tsx';
import type { Option } from '../../ui/options.ts';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { categoryEmblem } from '../../ui/Tile.tsx';
import { CategoryField } from '../categories/CategoryField.tsx';
import { useCategories } from '../categories/queries.ts';
import { useRecordWrites } from '../planning/record-writes.ts';
import { useBudgets } from './queries.ts';

const THRESHOLDS = [50, 60, 70, 80, 90, 100];

function thresholdOptions(current: number): Option<number>[] {
  const percents = [...new Set([...THRESHOLDS, current])].sort((a, b) => a - b);
  return percents.map((value) => ({ value, label: `${value}% do limite` }));
}

export function BudgetForm({ budget }: { budget?: Budget }): ReactNode {
  const initial = budget ?? { categoryId: '', limitCents: 0, alertPct: DEFAULT_ALERT_PCT };
  const form = useSchemaForm(budgetFieldsSchema, initial);
  const { control } = form;
  const category = useCategories().data?.find(({ id }) => id === budget?.categoryId);
  const writes = useRecordWrites('/budgets', budget?.id, {
    title: 'Excluir orçamento?',
    message: 'Os avisos dele param. Suas transações continuam no extrato.',
  });
  return (
    <FormScreen title={budget ? 'Editar orçamento' : 'Novo orçamento'} form={form} {...writes}>
      <FigureField control={control} name="limitCents" label="Limite por mês" autoFocus={!budget} />
      <Section footnote="O limite vale para este mês e os próximos. Contas da empresa ficam de fora.">
        <Group>
          {category && <Row {...categoryEmblem(category.look)} title={category.name} />}
          {!budget && <CategoryField control={control} name="categoryId" />}
          <ChoiceField
            control={control}
            name="alertPct"
            label="Avisar ao chegar a"
            icon="notifications"
            options={thresholdOptions(initial.alertPct)}
          />
        </Group>
        {!budget && <ReplacementNotice control={control} />}
      </Section>
    </FormScreen>
  );
}

function ReplacementNotice({ control }: { control: FormControl<BudgetFields> }): ReactNode {
  const categoryId = useWatch({ control, name: 'categoryId' });
  const existing = useBudgets().data?.find((budget) => budget.categoryId === categoryId);
  if (!existing) return null;
  return (
    <Notice message={`Salvar troca o limite atual, de ${formatMoney(existing.limitCents)}.`} />
  );
}

export function EditBudgetScreen(): ReactNode {
  return (
    <RecordScreen title="Editar orçamento" list={useBudgets()}>
      {(budget) => <BudgetForm budget={budget} />}
    </RecordScreen>
  );
}
