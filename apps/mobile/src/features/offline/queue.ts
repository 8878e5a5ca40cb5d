import { idSchema } from '@foiquanto/contracts/common';
import { draftSchema } from '@foiquanto/contracts/transactions';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../services/services.ts';
import { createTurns } from '../../services/turns.ts';

const entrySchema = z.object({
  /** The transaction's id on the server too, so that sending it twice saves it once. */
  id: idSchema,
  draft: draftSchema,
  /**
   * A reply can be lost after the server has saved. So an entry that the user changes or removes
   * while it waits is amended or withdrawn on the server as well.
   */
  intent: z.enum(['create', 'amend', 'withdraw']),
  /** Why the server would not take it. It is not sent again until the user has changed it. */
  refusal: z.string().optional(),
});
export type QueuedEntry = z.infer<typeof entrySchema>;

export interface Queue {
  /** Oldest first. */
  store: StoreApi<{ entries: QueuedEntry[] }>;
  load: () => Promise<void>;
  /** Adds an entry at the end, or replaces the one with its id where it stands. */
  put: (entry: QueuedEntry) => Promise<void>;
  /** These two leave alone an entry that the user has replaced since it was sent. */
  drop: (sent: QueuedEntry) => Promise<void>;
  refuse: (sent: QueuedEntry, refusal: string) => Promise<void>;
  clear: () => Promise<void>;
}

function withEntry(entries: QueuedEntry[], entry: QueuedEntry): QueuedEntry[] {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry];
  return entries.map((held) => (held.id === entry.id ? entry : held));
}

/** One user's entries that the server has yet to confirm. A change shows only once it is stored. */
export function createQueue(storage: KeyValueStore, userId: string): Queue {
  const key = `queue:${userId}`;
  const store = createStore<{ entries: QueuedEntry[] }>(() => ({ entries: [] }));
  const inTurn = createTurns();
  let loaded = false;

  async function readOnce(): Promise<void> {
    if (loaded) return;
    const text = (await storage.getItem(key)) ?? '[]';
    store.setState({ entries: entrySchema.array().parse(JSON.parse(text)) });
    loaded = true;
  }

  function update(change: (entries: QueuedEntry[]) => QueuedEntry[]): Promise<void> {
    return inTurn(async () => {
      await readOnce();
      const entries = change(store.getState().entries);
      if (entries.length > 0) await storage.setItem(key, JSON.stringify(entries));
      else await storage.removeItem(key);
      store.setState({ entries });
    });
  }

  return {
    store,
    load: () => inTurn(readOnce),
    put: (entry) => update((entries) => withEntry(entries, entry)),
    drop: (sent) => update((entries) => entries.filter((held) => held !== sent)),
    refuse: (sent, refusal) =>
      update((entries) => entries.map((held) => (held === sent ? { ...held, refusal } : held))),
    clear: () => update(() => []),
  };
}
