import type { ReactNode } from 'react';
import { useOnline } from '../services/online.ts';
import { Notice } from './Notice.tsx';
import { FailureState, LoadingState } from './States.tsx';

export interface ViewedQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: ViewedQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, the last known if need be, or else why there is none yet. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  const online = useOnline();

  if (data === undefined) {
    return error ? <FailureState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      {error && online && (
        <Notice
          tone="caution"
          icon="cloud-offline"
          message="Não deu para atualizar."
          link={{ label: 'Tentar de novo', onPress: refetch }}
        />
      )}
      {children(data)}
    </>
  );
}
