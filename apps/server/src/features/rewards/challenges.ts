import { randomUUID } from 'node:crypto';
import type { Challenge } from '@foiquanto/contracts/rewards';
import { addDays, weekOf, type Day } from '@foiquanto/domain/calendar';
import { CHALLENGE_CUT_PCT, challengeTarget, suitsChallenge } from '@foiquanto/domain/rewards';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getCategory } from '../categories/categories.ts';
import { personalSpend, spendByCategory } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { challenges, type ChallengeRow } from './tables.ts';
import { unlock } from './xp.ts';

const WEEKS_SHOWN = 4;

function latestRows(ctx: Context, user: UserRow, count: number): ChallengeRow[] {
  return ctx.db
    .select()
    .from(challenges)
    .where(eq(challenges.userId, user.id))
    .orderBy(desc(challenges.weekStart))
    .limit(count)
    .all();
}

function spentIn(ctx: Context, user: UserRow, row: ChallengeRow): number {
  return row.finalProgress ?? personalSpend(ctx, user, row.categoryId, weekOf(row.weekStart));
}

export function listChallenges(ctx: Context, user: UserRow): Challenge[] {
  return latestRows(ctx, user, WEEKS_SHOWN).map((row) => {
    const { userId, categoryId, finalProgress, ...shown } = row;
    return { ...shown, progress: spentIn(ctx, user, row) };
  });
}

function closeChallenge(ctx: Context, user: UserRow, row: ChallengeRow): void {
  const finalProgress = spentIn(ctx, user, row);
  const status = finalProgress <= row.targetValue ? 'done' : 'failed';
  ctx.db.update(challenges).set({ finalProgress, status }).where(eq(challenges.id, row.id)).run();
  if (status === 'done') unlock(ctx, user, 'firstChallenge');
}

function openChallenge(ctx: Context, user: UserRow, weekStart: Day): void {
  const lastWeek = weekOf(addDays(weekStart, -1));
  const top = spendByCategory(ctx, user, { ...lastWeek, side: 'personal' }).find(suitsChallenge);
  if (!top) return;
  const { name } = getCategory(ctx, user, top.categoryId);
  ctx.db
    .insert(challenges)
    .values({
      id: randomUUID(),
      userId: user.id,
      weekStart,
      categoryId: top.categoryId,
      description: `Gaste ${CHALLENGE_CUT_PCT}% menos com ${name}`,
      targetValue: challengeTarget(top.amountCents),
    })
    .run();
}

/** Ends the challenge of an earlier week, and sets this week's. */
export function renewChallenge(ctx: Context, user: UserRow): void {
  const weekStart = weekOf(todayOf(ctx, user)).from;
  const [latest] = latestRows(ctx, user, 1);
  if (latest && latest.weekStart >= weekStart) return;
  if (latest?.status === 'active') closeChallenge(ctx, user, latest);
  openChallenge(ctx, user, weekStart);
}

export function cancelChallengeOn(ctx: Context, user: UserRow, categoryId: string): void {
  const isOpenOnIt = and(eq(challenges.status, 'active'), eq(challenges.categoryId, categoryId));
  ctx.db
    .delete(challenges)
    .where(and(eq(challenges.userId, user.id), isOpenOnIt))
    .run();
}
