import { pageSchema } from '@foiquanto/contracts/common';
import { transactionSchema } from '@foiquanto/contracts/transactions';
import type { Side } from '@foiquanto/domain/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { EmptyState } from '../../ui/States.tsx';
import { ALL_TIME, NO_FILTER } from './list-filter.ts';

export function NoTransactionsYet(): ReactNode {
  return (
    <EmptyState
      icon="receipt"
      title="Nada anotado ainda"
      message="Seus gastos e receitas aparecem aqui assim que você anotar."
      action={{
        label: 'Adicione sua primeira transação',
        onPress: () => router.navigate('/transaction/new'),
      }}
    />
  );
}

/** The list always has a period, so only the server knows whether there is anything outside it. */
export function EmptyList({ side }: { side?: Side }): ReactNode {
  const unfiltered = useApiQuery('/transactions', pageSchema(transactionSchema), {
    query: { side, limit: 1 },
  });
  if (unfiltered.isPending) return null;
  if (unfiltered.data?.items.length === 0) return <NoTransactionsYet />;
  return (
    <EmptyState
      icon="funnel"
      look="neutral"
      title="Nada com esses filtros"
      message="Tente outro período ou veja tudo o que já anotou."
      action={{
        label: 'Limpar filtros',
        kind: 'secondary',
        onPress: () => router.setParams({ ...NO_FILTER, ...ALL_TIME }),
      }}
    />
  );
}
