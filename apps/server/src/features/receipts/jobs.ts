import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@foiquanto/domain/time';
import { and, eq, isNull, lt, notExists, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { transactions } from '../transactions/tables.ts';
import { eraseReceiptFile } from './files.ts';
import { receipts } from './tables.ts';

/** Long enough for an entry that was confirmed offline to arrive. */
const UNUSED_LIFETIME_MS = 7 * DAY_MS;

/** Never confirmed, taken off its transaction, or left by one that was deleted. */
function isUnused(ctx: Context): SQL | undefined {
  const cutOff = new Date(ctx.clock.now().getTime() - UNUSED_LIFETIME_MS);
  const holders = ctx.db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(eq(transactions.receiptKey, receipts.key), isNull(transactions.deletedAt)));
  return and(lt(receipts.createdAt, cutOff), notExists(holders));
}

async function purgeUnusedReceipts(ctx: Context, signal: AbortSignal): Promise<void> {
  const unused = ctx.db
    .select({ key: receipts.key, userId: receipts.userId })
    .from(receipts)
    .where(isUnused(ctx))
    .all();

  for (const { key, userId } of unused) {
    if (signal.aborted) return;
    ctx.commit(() => {
      // Asked again, since a transaction may have taken the receipt while this job yielded.
      const stillUnused = and(eq(receipts.key, key), isUnused(ctx));
      const { changes } = ctx.db.delete(receipts).where(stillUnused).run();
      if (changes > 0) eraseReceiptFile(ctx, userId, key);
    });
    await setImmediate();
  }
}

export const receiptJobs: Job[] = [
  { name: 'purge-receipts', everyMs: DAY_MS, run: purgeUnusedReceipts },
];
