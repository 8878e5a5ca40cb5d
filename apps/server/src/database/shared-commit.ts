import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Context } from '../context.ts';
import type { Database } from './open.ts';
import { isStorageFault } from './storage-fault.ts';

interface Batch {
  works: (() => void)[];
  committed: Promise<void>;
}

const openBatches = new WeakMap<Database, Batch>();

function openBatch(ctx: Context): Batch {
  const works: Batch['works'] = [];
  const committed = endOfTurn().then(() => {
    openBatches.delete(ctx.db);
    ctx.commit(() => works.forEach((work) => work()));
  });
  const batch = { works, committed };
  openBatches.set(ctx.db, batch);
  return batch;
}

/**
 * Commits work together with whatever else comes in the same turn of the event loop, since
 * encrypting and syncing a commit's pages costs as much as the work in it.
 */
export function shareCommit(ctx: Context, work: () => void): Promise<void> {
  const batch = openBatches.get(ctx.db) ?? openBatch(ctx);
  batch.works.push(work);
  return batch.committed.catch((error: unknown) => {
    if (isStorageFault(error)) throw error;
    // One failure rolls back the whole batch, so each then runs alone and fails only for itself.
    ctx.commit(work);
  });
}
