import { createContext, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import { useProvided } from '../../services/provided.ts';
import { useServices } from '../../services/services.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { deliver } from './deliver.ts';
import { createOutboxStore, type OutboxState } from './outbox-store.ts';

const OutboxContext = createContext<StoreApi<OutboxState> | null>(null);

export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage, network } = useServices();
  const { user, socket } = useSignedIn();
  const [store] = useState(() =>
    createOutboxStore(storage, user.id, (message) =>
      network.isOnline() ? deliver(socket, message) : Promise.reject(new Error('Offline.')),
    ),
  );
  return <OutboxContext value={store}>{children}</OutboxContext>;
}

export function useOutboxStore(): StoreApi<OutboxState> {
  return useProvided(OutboxContext, 'OutboxContext');
}
