import { accountSchema, type Account } from '@foiquanto/contracts/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

/** Oldest first. */
export function useAccounts(): UseQueryResult<Account[]> {
  return useApiList('/accounts', accountSchema);
}
