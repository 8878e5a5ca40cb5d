import { categorySchema, type Category } from '@foiquanto/contracts/categories';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

export function useCategories(): UseQueryResult<Category[]> {
  return useApiList('/categories', categorySchema);
}
