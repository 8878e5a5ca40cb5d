import { horizonLabel } from '@foiquanto/domain/forecast';
import { ALLOWANCES, type Allowance } from '@foiquanto/domain/plans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space, useColors } from '../../ui/theme.ts';

const upTo = (limit: number): string => (limit === Infinity ? 'Sem limite' : String(limit));
const yesOrNo = (included: boolean): string => (included ? 'Sim' : 'Não');

const FEATURES: Record<string, (allowance: Allowance) => string> = {
  'Conversas por dia': (plan) => upTo(plan.conversationsPerDay),
  Contas: (plan) => upTo(plan.accounts),
  Cartões: (plan) => upTo(plan.cards),
  'Números de WhatsApp': (plan) => upTo(plan.whatsAppNumbers),
  Previsão: (plan) => horizonLabel(plan.forecastMonths),
  'Conexão com bancos': (plan) => yesOrNo(plan.openFinance),
  'Suporte prioritário': (plan) => yesOrNo(plan.prioritySupport),
};

const LINES = Object.entries(FEATURES).map(([name, describe]) => ({
  name,
  free: describe(ALLOWANCES.free),
  premium: describe(ALLOWANCES.premium),
}));

export function PlanComparison(): ReactNode {
  const borderColor = useColors().hairline;
  return (
    <Card>
      <Inline aria-hidden>
        <Text variant="note" weight="600" style={styles.name}>
          O que muda
        </Text>
        <Text variant="note" weight="600" style={styles.free}>
          Grátis
        </Text>
        <Text variant="note" weight="600" color="brandText" style={styles.premium}>
          Premium
        </Text>
      </Inline>
      {LINES.map(({ name, free, premium }) => (
        <Inline
          key={name}
          accessible
          aria-label={`${name}. Grátis: ${free}. Premium: ${premium}.`}
          style={[styles.line, { borderColor }]}
        >
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          <Text variant="label" color="inkMuted" style={styles.free}>
            {free}
          </Text>
          <Text variant="label" weight="600" color="brandText" style={styles.premium}>
            {premium}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.m },
  name: { flex: 13 },
  free: { flex: 7, textAlign: 'center' },
  premium: { flex: 10, textAlign: 'center' },
});
