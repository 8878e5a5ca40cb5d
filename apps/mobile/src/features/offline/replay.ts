import type { Api } from '../../services/api.ts';
import type { Queue, QueuedEntry } from './queue.ts';
import { sendEntry } from './send.ts';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

interface ReplayOptions {
  queue: Queue;
  api: Api;
  refresh: () => Promise<void>;
  tell: (message: string) => void;
}

export interface Replay {
  /** Tries now, without waiting out the backoff. */
  wake: () => void;
  stop: () => void;
}

async function settle(
  { queue, api, refresh, tell }: ReplayOptions,
  entry: QueuedEntry,
): Promise<void> {
  const refusal = await sendEntry(api, entry);
  if (refusal === null) {
    // The saved row comes into the lists first, so that the entry never blinks out of them.
    await refresh();
    await queue.drop(entry);
  } else if (entry.intent === 'withdraw') {
    await queue.drop(entry);
    tell(`Transação não excluída. ${refusal}`);
  } else {
    await queue.refuse(entry, refusal);
    tell(`Transação não salva. ${refusal}`);
  }
}

/** Sends the queue's entries one at a time and in order, now and as more arrive. */
export function startReplay(options: ReplayOptions): Replay {
  const { queue } = options;
  let stopped = false;
  let sending = false;
  let waitMs = FIRST_WAIT_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function next(): QueuedEntry | undefined {
    return queue.store.getState().entries.find((entry) => entry.refusal === undefined);
  }

  async function sendAll(): Promise<void> {
    sending = true;
    try {
      await queue.load();
      for (let entry = next(); entry && !stopped; entry = next()) {
        await settle(options, entry);
        waitMs = FIRST_WAIT_MS;
      }
    } catch {
      if (!stopped) retry = setTimeout(wake, waitMs);
      waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    }
    sending = false;
  }

  function wake(): void {
    clearTimeout(retry);
    if (!sending) void sendAll();
  }

  const unsubscribe = queue.store.subscribe(wake);

  function stop(): void {
    stopped = true;
    clearTimeout(retry);
    unsubscribe();
  }

  wake();
  return { wake, stop };
}
