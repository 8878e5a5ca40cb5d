import type { Context } from '../context.ts';

/** Work that comes round by the clock. A run that throws is tried again a minute later. */
export interface Job {
  /** Its last run is stored under this name, so that a restart does not repeat it. */
  name: string;
  /** The least time between two runs; 0 for every round. Missed runs are not made up for. */
  everyMs: number;
  /** Long work yields between slices, and returns early once the signal says to stop. */
  run: (ctx: Context, signal: AbortSignal) => void | Promise<void>;
}
