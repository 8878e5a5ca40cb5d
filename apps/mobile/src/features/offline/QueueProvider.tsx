import { createContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useProvided } from '../../services/provided.ts';
import { useServices } from '../../services/services.ts';
import { useUser } from '../../services/signed-in.ts';
import { useAccounts } from '../accounts/queries.ts';
import { useCategories } from '../categories/queries.ts';
import { createQueue, type Queue, type QueuedEntry } from './queue.ts';

const QueueContext = createContext<Queue | null>(null);

export function QueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const { id } = useUser();
  const [queue] = useState(() => createQueue(storage, id));

  // The form needs these offline, whichever screens the user opened before.
  useAccounts();
  useCategories();

  return <QueueContext value={queue}>{children}</QueueContext>;
}

export function useQueue(): Queue {
  return useProvided(QueueContext, 'QueueContext');
}

export function useQueuedEntries(): QueuedEntry[] {
  return useStore(useQueue().store).entries;
}
