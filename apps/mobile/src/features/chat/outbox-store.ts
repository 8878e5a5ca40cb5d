import type { ChatAnswer } from '@foiquanto/contracts/chat';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StateCreator, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../services/services.ts';
import type { Unanswered } from './thread.ts';

export interface OutboxState {
  /** Newest first. */
  unanswered: Unanswered[];
  sendingIds: string[];
  send: (message: Unanswered) => Promise<ChatAnswer>;
  discard: (id: string) => void;
  erase: () => Promise<void>;
}

/** One user's messages that have had no reply. They stay on the phone until sent or discarded. */
export function createOutboxStore(
  storage: KeyValueStore,
  userId: string,
  deliver: OutboxState['send'],
): StoreApi<OutboxState> {
  const name = `outbox:${userId}`;

  const createState: StateCreator<OutboxState> = (set, get) => ({
    unanswered: [],
    sendingIds: [],
    async send(message) {
      const { id } = message;
      const others = get().unanswered.filter((other) => other.id !== id);
      set({ unanswered: [message, ...others], sendingIds: [...get().sendingIds, id] });
      try {
        const answer = await deliver(message);
        get().discard(id);
        return answer;
      } finally {
        set({ sendingIds: get().sendingIds.filter((other) => other !== id) });
      }
    },
    discard: (id) => set({ unanswered: get().unanswered.filter((other) => other.id !== id) }),
    erase: () => storage.removeItem(name),
  });

  return createStore(
    persist(createState, {
      name,
      storage: createJSONStorage(() => storage),
      partialize: ({ unanswered }) => ({ unanswered }),
    }),
  );
}
