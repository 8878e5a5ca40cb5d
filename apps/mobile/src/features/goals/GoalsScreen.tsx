import type { Goal } from '@foiquanto/contracts/goals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { GoalCard } from './GoalCard.tsx';
import { useGoals } from './queries.ts';

function addGoal(): void {
  router.navigate('/goals/new');
}

export function GoalsScreen(): ReactNode {
  const goals = useGoals();
  return (
    <Screen
      title="Metas"
      action={{ label: 'Nova', spokenLabel: 'Nova meta', icon: 'add', onPress: addGoal }}
    >
      <QueryView query={goals}>{(items) => <Goals goals={items} />}</QueryView>
    </Screen>
  );
}

function Goals({ goals }: { goals: Goal[] }): ReactNode {
  if (goals.length > 0) return goals.map((goal) => <GoalCard key={goal.id} goal={goal} />);
  return (
    <EmptyState
      icon="flag"
      title="Nenhuma meta ainda"
      message="Diga quanto quer juntar e até quando, e veja quanto guardar por mês."
      action={{ label: 'Criar meta', onPress: addGoal }}
    />
  );
}
