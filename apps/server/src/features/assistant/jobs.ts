import { DAY_MS, HOUR_MS } from '@foiquanto/domain/time';
import { and, inArray, lt } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { repeatUntilDone, ROWS_PER_SLICE } from '../../scheduler/slices.ts';
import { conversations, exchanges } from './tables.ts';

const KEPT_MS = 90 * DAY_MS;

interface Expiring {
  table: SQLiteTable;
  key: SQLiteColumn;
  time: SQLiteColumn;
}

// A conversation's open question holds the user's words too.
const EXPIRING: Expiring[] = [
  { table: exchanges, key: exchanges.seq, time: exchanges.sentAt },
  { table: conversations, key: conversations.id, time: conversations.lastMessageAt },
];

/** Rows are in order of arrival, so it works from the oldest until a slice has none to remove. */
async function purge(
  ctx: Context,
  { table, key, time }: Expiring,
  signal: AbortSignal,
): Promise<void> {
  const cutoff = new Date(ctx.clock.now().getTime() - KEPT_MS);
  const oldest = ctx.db.select({ key }).from(table).orderBy(key).limit(ROWS_PER_SLICE);
  const removal = ctx.db.delete(table).where(and(inArray(key, oldest), lt(time, cutoff)));
  await repeatUntilDone(removal, signal);
}

async function purgeChat(ctx: Context, signal: AbortSignal): Promise<void> {
  for (const expiring of EXPIRING) await purge(ctx, expiring, signal);
}

export const assistantJobs: Job[] = [{ name: 'purge-chat', everyMs: HOUR_MS, run: purgeChat }];
