import { totalsSchema, type TransactionFilter } from '@foiquanto/contracts/transactions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../services/queries.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space, useColors } from '../../ui/theme.ts';

export function TotalsCard({ filter }: { filter: TransactionFilter }): ReactNode {
  const { data: totals } = useApiQuery('/transactions/totals', totalsSchema, { query: filter });
  const { hairline } = useColors();
  return (
    <Card style={styles.card}>
      <Inline gap="m">
        <Total label="Entrou" type="income" cents={totals?.incomeCents} />
        <View style={[styles.divider, { backgroundColor: hairline }]} />
        <Total label="Saiu" type="expense" cents={totals?.expenseCents} />
      </Inline>
    </Card>
  );
}

interface TotalProps {
  label: string;
  type: 'income' | 'expense';
  cents: number | undefined;
}

function Total({ label, type, cents }: TotalProps): ReactNode {
  return (
    <Column grow accessible>
      <Text variant="note">{label}</Text>
      {cents === undefined ? (
        <Text variant="heading" color="inkMuted">
          —
        </Text>
      ) : (
        <Amount variant="heading" type={type} cents={cents} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m },
  divider: { width: 1, alignSelf: 'stretch' },
});
