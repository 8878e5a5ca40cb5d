import { useSyncExternalStore } from 'react';
import { useServices } from './services.ts';

export function useOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
