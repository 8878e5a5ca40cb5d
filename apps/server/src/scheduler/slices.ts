import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { isStorageFault } from '../database/storage-fault.ts';

export const ROWS_PER_SLICE = 500;

/** One commit an item, with requests served in between. An item that fails stops no other. */
export async function inSlices<Item>(
  ctx: Context,
  signal: AbortSignal,
  items: Item[],
  work: (item: Item) => void,
): Promise<void> {
  for (const item of items) {
    await letOthersRun();
    if (signal.aborted) return;
    try {
      ctx.commit(() => work(item));
    } catch (error) {
      // Every other item would fail too, each after its own wait for the lock.
      if (isStorageFault(error)) throw error;
      ctx.log.error({ err: error }, 'scheduled item failed');
    }
  }
}

/** Repeats an update or delete of `ROWS_PER_SLICE` rows, with requests served in between. */
export async function repeatUntilDone(
  slice: { run(): { changes: number } },
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted && slice.run().changes > 0) await letOthersRun();
}
