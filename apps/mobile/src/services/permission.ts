import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './services.ts';

interface PermissionStatus {
  granted: boolean;
  /** False once only the system's settings can grant it. */
  canAskAgain: boolean;
}

export interface NeedsPermission {
  getPermission: () => Promise<PermissionStatus>;
  /** Asks the user, unless they have already answered for good. */
  requestPermission: () => Promise<PermissionStatus>;
}

export type PermissionName = 'notifications' | 'calendar';

/** A query, so that it is read again when the user comes back from the system's settings. */
export function usePermission(name: PermissionName): UseQueryResult<PermissionStatus> {
  const service = useServices()[name];
  return useQuery({ queryKey: ['permission', name], queryFn: () => service.getPermission() });
}
