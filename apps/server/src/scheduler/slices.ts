import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../context.ts';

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
      ctx.log.error({ err: error }, 'scheduled item failed');
    }
  }
}
