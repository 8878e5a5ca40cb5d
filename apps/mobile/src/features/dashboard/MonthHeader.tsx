import type { Dashboard } from '@foiquanto/contracts/dashboard';
import type { Side } from '@foiquanto/domain/accounts';
import { monthOf } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { capitalize, countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Figure } from '../../ui/Amount.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { spokenMoney } from '../../ui/spoken.ts';
import { Text } from '../../ui/Text.tsx';
import { BudgetBar } from './BudgetBar.tsx';
import { ChatPrompt } from './ChatPrompt.tsx';

interface MonthHeaderProps {
  dashboard: Dashboard | undefined;
  side: Side;
}

export function MonthHeader({ dashboard, side }: MonthHeaderProps): ReactNode {
  const today = useToday();
  const hasBudgets = side !== 'business';
  return (
    <>
      <Inline spread wrap>
        <Text variant="title" color="onBrand" role="heading">
          {capitalize(monthLabel(dashboard?.month ?? monthOf(today), today))}
        </Text>
        {dashboard && <Shortcuts dashboard={dashboard} />}
      </Inline>
      <Column>
        <MonthSpend cents={dashboard?.spentCents} />
        {dashboard && hasBudgets && <BudgetBar budget={dashboard.budget} />}
      </Column>
      <ChatPrompt />
    </>
  );
}

function MonthSpend({ cents }: { cents: number | undefined }): ReactNode {
  return (
    <Column
      accessible
      aria-label={`Gastos do mês: ${cents === undefined ? 'sem dados' : spokenMoney(cents)}`}
    >
      <Text variant="label" color="onBrandMuted">
        Gastos do mês
      </Text>
      {cents === undefined ? (
        <Text variant="figure" color="onBrandMuted">
          —
        </Text>
      ) : (
        <Figure cents={cents} color="onBrand" />
      )}
    </Column>
  );
}

function Shortcuts({ dashboard: { progress, alerts } }: { dashboard: Dashboard }): ReactNode {
  const streak = countOf(progress.streakDays, 'dia', 'dias');
  const hasUnread = alerts.length > 0;
  return (
    <Inline>
      <Button
        kind="secondary"
        compact
        icon="flame"
        label={streak}
        spokenLabel={`Sequência de ${streak}`}
        onPress={() => router.navigate('/rewards')}
      />
      <IconButton
        icon={hasUnread ? 'notifications' : 'notifications-outline'}
        label={hasUnread ? 'Resumo e alertas, há novos' : 'Resumo e alertas'}
        onPress={() => router.navigate('/alerts')}
      />
    </Inline>
  );
}
