import { MINUTE_MS } from '@foiquanto/domain/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';
import { JOBS } from './jobs.ts';
import { jobRuns } from './tables.ts';

function isDue(ctx: Context, job: Job): boolean {
  const last = ctx.db.select().from(jobRuns).where(eq(jobRuns.job, job.name)).get();
  // The distance counts either way, so that a clock once set wrongly ahead holds nothing up.
  return !last || Math.abs(ctx.clock.now().getTime() - last.ranAt.getTime()) >= job.everyMs;
}

function noteRun(ctx: Context, job: Job, ranAt: Date): void {
  ctx.db
    .insert(jobRuns)
    .values({ job: job.name, ranAt })
    .onConflictDoUpdate({ target: jobRuns.job, set: { ranAt } })
    .run();
}

async function runIfDue(ctx: Context, job: Job, signal: AbortSignal): Promise<void> {
  try {
    if (job.everyMs === 0) return await job.run(ctx, signal);
    if (!isDue(ctx, job)) return;
    const startedAt = ctx.clock.now();
    await job.run(ctx, signal);
    if (!signal.aborted) noteRun(ctx, job, startedAt);
  } catch (error) {
    ctx.log.error({ err: error, job: job.name }, 'job failed');
  }
}

/** One round of every job that is due, without waiting for the next tick. */
export async function runDueJobs(ctx: Context, jobs: Job[] = JOBS): Promise<void> {
  const { signal } = new AbortController();
  for (const job of jobs) await runIfDue(ctx, job, signal);
}

/** Jobs run side by side, so that a slow one delays only its own next run. */
export function startScheduler(ctx: Context, jobs: Job[] = JOBS): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const running = new Map<Job, Promise<void>>();

  function tick(): void {
    for (const job of jobs.filter((each) => !running.has(each))) {
      const run = runIfDue(ctx, job, stopping.signal).finally(() => running.delete(job));
      running.set(job, run);
    }
  }

  const timer = setInterval(tick, MINUTE_MS);
  return {
    stop: async () => {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(running.values());
    },
  };
}
