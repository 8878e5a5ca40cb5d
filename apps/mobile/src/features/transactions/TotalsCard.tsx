import { totalsSchema, type TransactionFilter } from '@foiquanto/contracts/transactions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../services/queries.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space, useColors, useLargeText } from '../../ui/theme.ts';

export function TotalsCard({ filter }: { filter: TransactionFilter }): ReactNode {
  const { data: totals } = useApiQuery('/transactions/totals', totalsSchema, { query: filter });
  const { hairline } = useColors();
  const sideBySide = !useLargeText();
  return (
    <Card style={sideBySide && styles.sideBySide}>
      <Total label="Entrou" type="income" cents={totals?.incomeCents} grow={sideBySide} />
      {sideBySide && <View style={[styles.divider, { backgroundColor: hairline }]} />}
      <Total label="Saiu" type="expense" cents={totals?.expenseCents} grow={sideBySide} />
    </Card>
  );
}

interface TotalProps {
  label: string;
  type: 'income' | 'expense';
  cents: number | undefined;
  grow: boolean;
}

function Total({ label, type, cents, grow }: TotalProps): ReactNode {
  return (
    <Column grow={grow} accessible>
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
  sideBySide: { flexDirection: 'row', gap: space.m, paddingVertical: space.m },
  divider: { width: 1 },
});
