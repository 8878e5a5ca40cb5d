import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useColors } from './theme.ts';

/** Props for a RefreshControl that spins for a pull only, never for a quiet refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const { brandText, card } = useColors();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  return {
    refreshing,
    onRefresh,
    tintColor: brandText,
    colors: [brandText],
    progressBackgroundColor: card,
  };
}
