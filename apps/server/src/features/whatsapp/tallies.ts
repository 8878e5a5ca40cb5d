import { createHmac } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { whatsAppTallies as tallies } from './tables.ts';

export interface Quota {
  name: string;
  times: number;
  /** Counted from the first use. */
  perMs: number;
}

const runningTally = prepared((db) =>
  db
    .select()
    .from(tallies)
    .where(
      and(eq(tallies.key, sql.placeholder('key')), gt(tallies.expiresAt, sql.placeholder('now'))),
    ),
);

const saveTally = prepared((db) =>
  db
    .insert(tallies)
    .values({
      key: sql.placeholder('key'),
      count: sql.placeholder('count'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: tallies.key,
      set: { count: sql`excluded.count`, expiresAt: sql`excluded.expires_at` },
    }),
);

/** Counts one use by the subject, or gives false when its quota is used up. */
export function takeFromQuota(ctx: Context, quota: Quota, subject: string): boolean {
  const now = ctx.clock.now().getTime();
  const key = createHmac('sha256', quota.name).update(subject).digest('base64url');
  const fresh = { key, count: 0, expiresAt: new Date(now + quota.perMs) };
  const tally = runningTally(ctx.db).get({ key, now }) ?? fresh;
  if (tally.count >= quota.times) return false;

  saveTally(ctx.db).run({ ...tally, count: tally.count + 1 });
  return true;
}
