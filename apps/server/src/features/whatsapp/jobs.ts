import { HOUR_MS } from '@foiquanto/domain/time';
import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { repeatUntilDone, ROWS_PER_SLICE } from '../../scheduler/slices.ts';
import { whatsAppOutbox as outbox, whatsAppTallies as tallies } from './tables.ts';

/** A message expires at most a day after it is written, and chat text is kept for 90. */
const DAYS_KEPT_AFTER_EXPIRY = 89;

async function purgeExpired(ctx: Context, signal: AbortSignal): Promise<void> {
  const now = ctx.clock.now();
  const deletions = [
    ctx.db.delete(tallies).where(lt(tallies.expiresAt, now)),
    ctx.db.delete(outbox).where(lt(outbox.expiresAt, subDays(now, DAYS_KEPT_AFTER_EXPIRY))),
  ];
  for (const deletion of deletions) await repeatUntilDone(deletion.limit(ROWS_PER_SLICE), signal);
}

export const whatsAppJobs: Job[] = [
  { name: 'whatsapp-purge', everyMs: HOUR_MS, run: purgeExpired },
];
