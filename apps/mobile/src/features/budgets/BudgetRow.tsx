import type { Budget } from '@foiquanto/contracts/budgets';
import { budgetLevel, describeRemainder, percentUsed } from '@foiquanto/domain/budgets';
import { formatMoney } from '@foiquanto/domain/money';
import { capitalize } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { categoryEmblem } from '../../ui/Tile.tsx';
import { useCategories } from '../categories/queries.ts';

const TONE_BY_LEVEL = { calm: 'brand', near: 'caution', full: 'danger' } as const;

export function BudgetRow({ budget }: { budget: Budget }): ReactNode {
  const category = useCategories().data?.find(({ id }) => id === budget.categoryId);
  const level = budgetLevel(budget);
  const tone = TONE_BY_LEVEL[level];
  const percent = (
    <Inline gap="xs">
      {level !== 'calm' && <Icon name="alert-circle" size={16} look={tone} />}
      <Text weight="600" color={tone === 'brand' ? 'ink' : tone}>
        {percentUsed(budget)}%
      </Text>
    </Inline>
  );
  return (
    <Row
      {...categoryEmblem(category?.look ?? 'other')}
      title={category?.name ?? ''}
      note={capitalize(describeRemainder(budget))}
      value={percent}
      accessory={null}
      onPress={() => router.navigate(`/budgets/${budget.id}`)}
    >
      <ProgressBar share={budget.spentCents / budget.limitCents} label="Limite usado" look={tone} />
      <Text variant="note">
        {formatMoney(budget.spentCents)} de {formatMoney(budget.limitCents)}
      </Text>
    </Row>
  );
}
