import type { Budget } from '@foiquanto/contracts/budgets';
import { combinedUsage, isOverLimit, percentUsed, type Usage } from '@foiquanto/domain/budgets';
import { monthOf } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { formatMoney } from '@foiquanto/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Headline } from '../../ui/Headline.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { BudgetRow } from './BudgetRow.tsx';
import { useBudgets } from './queries.ts';

function addBudget(): void {
  router.navigate('/budgets/new');
}

export function BudgetsScreen(): ReactNode {
  const budgets = useBudgets();
  return (
    <Screen
      title="Orçamentos"
      action={{ label: 'Novo', spokenLabel: 'Novo orçamento', icon: 'add', onPress: addBudget }}
    >
      <QueryView query={budgets}>{(items) => <Budgets budgets={items} />}</QueryView>
    </Screen>
  );
}

function Budgets({ budgets }: { budgets: Budget[] }): ReactNode {
  if (budgets.length === 0) {
    return (
      <EmptyState
        icon="pie-chart"
        title="Nenhum orçamento ainda"
        message="Dê um limite mensal a uma categoria e receba um aviso antes de passar dele."
        action={{ label: 'Criar orçamento', onPress: addBudget }}
      />
    );
  }
  return (
    <>
      <MonthTotal usage={combinedUsage(budgets)} />
      <Group>
        {budgets.map((budget) => (
          <BudgetRow key={budget.id} budget={budget} />
        ))}
      </Group>
    </>
  );
}

function MonthTotal({ usage }: { usage: Usage }): ReactNode {
  const today = useToday();
  const month = monthLabel(monthOf(today), today);
  const over = isOverLimit(usage);
  return (
    <Headline
      label={over ? `Acima do limite em ${month}` : `Disponível em ${month}`}
      cents={Math.abs(usage.limitCents - usage.spentCents)}
      color={over ? 'danger' : 'ink'}
      note={`Você usou ${percentUsed(usage)}% de ${formatMoney(usage.limitCents)}`}
    />
  );
}
