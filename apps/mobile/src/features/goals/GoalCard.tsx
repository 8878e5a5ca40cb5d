import type { Goal } from '@foiquanto/contracts/goals';
import { monthOf, type Day } from '@foiquanto/domain/calendar';
import { dateLabel, monthLabel } from '@foiquanto/domain/day-labels';
import { missingCents } from '@foiquanto/domain/goals';
import { formatMoney } from '@foiquanto/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../services/signed-in.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row, RowFrame } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';

/** How the suggestion stands against what the user usually has left. */
function describeFit({ suggestedMonthlyCents, surplusCents, ...goal }: Goal, today: Day): string {
  if (surplusCents === null) return 'Anote suas receitas para saber se isso cabe no mês.';
  if (surplusCents <= 0) return 'Não tem sobrado dinheiro no mês, então isso ainda não cabe.';
  const surplus = `${formatMoney(surplusCents)} que costumam sobrar`;
  if (suggestedMonthlyCents <= surplusCents) return `Cabe nos ${surplus}.`;
  if (goal.fittingDeadline === null) return `É bem mais que os ${surplus}.`;
  return `É mais que os ${surplus}. Com prazo até ${monthLabel(monthOf(goal.fittingDeadline), today)}, cabe.`;
}

function describeStatus(goal: Goal, today: Day): string {
  if (missingCents(goal) === 0) return 'Meta alcançada';
  const date = dateLabel(goal.deadline, today);
  return goal.deadline < today ? `O prazo venceu em ${date}` : `Até ${date}`;
}

export function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  const reached = missingCents(goal) === 0;
  const look = reached ? 'gain' : 'brand';
  return (
    <Group>
      <Row
        icon={reached ? 'checkmark' : 'flag'}
        look={look}
        title={goal.name}
        note={describeStatus(goal, today)}
        onPress={() => router.navigate(`/goals/${goal.id}`)}
      />
      <RowFrame>
        <Column gap="s">
          <Inline wrap gap="xs">
            <Amount cents={goal.savedCents} />
            <Text color="inkMuted">de {formatMoney(goal.targetCents)}</Text>
          </Inline>
          <ProgressBar share={goal.savedCents / goal.targetCents} label="Guardado" look={look} />
          {!reached && <NextStep goal={goal} />}
        </Column>
      </RowFrame>
    </Group>
  );
}

function NextStep({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  return (
    <Column gap="m" style={styles.nextStep}>
      <Column accessible>
        <Text variant="label">Sugestão: {formatMoney(goal.suggestedMonthlyCents)} por mês</Text>
        <Text variant="note">{describeFit(goal, today)}</Text>
      </Column>
      <Button
        kind="secondary"
        compact
        icon="add"
        label="Guardar"
        spokenLabel={`Guardar para ${goal.name}`}
        onPress={() => router.navigate(`/goals/contribute/${goal.id}`)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  nextStep: { paddingVertical: space.xs },
});
