import type { BudgetOverview } from '@foiquanto/contracts/budgets';
import { describeRemainder, percentUsed } from '@foiquanto/domain/budgets';
import { capitalize } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Tap } from '../../ui/Tap.tsx';
import { Text } from '../../ui/Text.tsx';
import { size, space } from '../../ui/theme.ts';

export function BudgetBar({ budget }: { budget: BudgetOverview | null }): ReactNode {
  return (
    <Tap onPress={() => router.navigate('/budgets')} style={styles.target}>
      {budget ? (
        <Usage budget={budget} />
      ) : (
        <Inline gap="xs">
          <Text variant="label" weight="600" color="onBrand">
            Criar orçamento
          </Text>
          <Icon name="chevron-forward" size={16} color="onBrand" />
        </Inline>
      )}
    </Tap>
  );
}

function Usage({ budget }: { budget: BudgetOverview }): ReactNode {
  return (
    <>
      <ProgressBar onBrand share={budget.spentCents / budget.limitCents} label="Orçamentos" />
      <Inline spread wrap>
        <Text variant="note" color="onBrandMuted">
          {percentUsed(budget)}% do orçamento
        </Text>
        <Text variant="note" weight="600" color="onBrand">
          {capitalize(describeRemainder(budget))}
        </Text>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
});
