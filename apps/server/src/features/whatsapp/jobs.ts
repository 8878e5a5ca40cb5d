import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR_MS } from '@foiquanto/domain/time';
import { subDays } from 'date-fns';
import { inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { whatsAppOutbox, whatsAppTallies } from './tables.ts';

/** A message expires at most a day after it is written, and chat text is kept for 90. */
const DAYS_KEPT_AFTER_EXPIRY = 89;
const SLICE_ROWS = 200;

type ExpiringTable = typeof whatsAppOutbox | typeof whatsAppTallies;

async function purge(
  ctx: Context,
  table: ExpiringTable,
  expiredBefore: Date,
  signal: AbortSignal,
): Promise<void> {
  const slice = ctx.db
    .select({ rowid: sql`rowid` })
    .from(table)
    .where(lt(table.expiresAt, expiredBefore))
    .limit(SLICE_ROWS);
  const deleteSlice = ctx.db.delete(table).where(inArray(sql`rowid`, slice));
  while (!signal.aborted && deleteSlice.run().changes === SLICE_ROWS) await yieldToRequests();
}

async function purgeExpired(ctx: Context, signal: AbortSignal): Promise<void> {
  const now = ctx.clock.now();
  await purge(ctx, whatsAppTallies, now, signal);
  await purge(ctx, whatsAppOutbox, subDays(now, DAYS_KEPT_AFTER_EXPIRY), signal);
}

export const whatsAppJobs: Job[] = [
  { name: 'whatsapp-purge', everyMs: HOUR_MS, run: purgeExpired },
];
