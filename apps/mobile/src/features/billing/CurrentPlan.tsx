import type { PlanStatus } from '@foiquanto/contracts/billing';
import { dateLabel } from '@foiquanto/domain/day-labels';
import { TRIAL_DAYS, type Plan } from '@foiquanto/domain/plans';
import { dayAt } from '@foiquanto/domain/time';
import type { ReactNode } from 'react';
import { useToday, useUser } from '../../services/signed-in.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { Tile } from '../../ui/Tile.tsx';

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Plano grátis',
  trial: 'Teste do Premium',
  premium: 'Plano Premium',
};

function describe(status: PlanStatus, dateOf: (instant: string) => string): string {
  const { plan, trialEndsAt, trialDaysLeft, subscription } = status;
  if (subscription?.status === 'active') return `Renova em ${dateOf(subscription.renewsAt)}`;
  if (subscription?.status === 'cancelled') {
    return `Vale até ${dateOf(subscription.renewsAt)} e não renova`;
  }
  if (plan === 'trial' && trialEndsAt) {
    const left = trialDaysLeft === 1 ? 'Resta 1 dia' : `Restam ${trialDaysLeft} dias`;
    return `${left}, até ${dateOf(trialEndsAt)}`;
  }
  if (subscription) return 'Sua assinatura não está ativa';
  return trialEndsAt ? `Seu teste terminou em ${dateOf(trialEndsAt)}` : 'Sem prazo e sem cobrança';
}

export function CurrentPlan({ status }: { status: PlanStatus }): ReactNode {
  const { timezone } = useUser();
  const today = useToday();
  const dateOf = (instant: string): string => dateLabel(dayAt(new Date(instant), timezone), today);
  const { plan, trialDaysLeft } = status;

  return (
    <Card style={{ gap: space.l }}>
      <Inline gap="l">
        <Tile large icon="star" look={plan === 'free' ? 'neutral' : 'brand'} />
        <Column grow>
          <Text variant="title">{PLAN_NAMES[plan]}</Text>
          <Text variant="note">{describe(status, dateOf)}</Text>
        </Column>
      </Inline>
      {plan === 'trial' && (
        <Column gap="s">
          <ProgressBar share={trialDaysLeft / TRIAL_DAYS} label="Dias que restam do teste" />
          <Text variant="note">
            Depois você volta ao plano grátis, sem cobrança. Nada é apagado.
          </Text>
        </Column>
      )}
    </Card>
  );
}
