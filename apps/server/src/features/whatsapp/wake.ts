import type { Context } from '../../context.ts';
import type { Database } from '../../database/open.ts';
import type { Lanes } from './lanes.ts';

/** The first two have a lane for each linked number, the others for each address. */
export type Workers = Record<'inbox' | 'media' | 'replies' | 'notices', Lanes>;

export const runningWorkers = new WeakMap<Database, Workers>();

/** Announces stored work, so that nothing has to poll. Workers that start later find it themselves. */
export function wake(ctx: Context, worker: keyof Workers, key: string): void {
  ctx.afterCommit(() => runningWorkers.get(ctx.db)?.[worker].wake(key));
}
