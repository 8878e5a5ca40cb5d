import { budgetSchema, type Budget } from '@foiquanto/contracts/budgets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

export function useBudgets(): UseQueryResult<Budget[]> {
  return useApiList('/budgets', budgetSchema);
}
