import { connectionSchema, type Connection } from '@foiquanto/contracts/bank';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

export function useConnections(): UseQueryResult<Connection[]> {
  return useApiList('/connections', connectionSchema);
}
