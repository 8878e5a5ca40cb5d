import { goalSchema, type Goal } from '@foiquanto/contracts/goals';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

export function useGoals(): UseQueryResult<Goal[]> {
  return useApiList('/goals', goalSchema);
}
