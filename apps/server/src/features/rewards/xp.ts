import { ACHIEVEMENTS, type AchievementCode } from '@foiquanto/domain/achievements';
import { levelFor, type XpReason } from '@foiquanto/domain/rewards';
import { eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { users, type UserRow } from '../users/tables.ts';
import { xpGains } from './tables.ts';

interface Gain {
  reason: XpReason;
  subject: string;
  xp: number;
  /** How many times this subject can earn it; once unless given. */
  times?: number;
}

const addToHistory = prepared((db) =>
  db
    .insert(xpGains)
    .values({
      userId: sql.placeholder('userId'),
      reason: sql.placeholder('reason'),
      subject: sql.placeholder('subject'),
      xp: sql.placeholder('xp'),
      earnedAt: sql.placeholder('earnedAt'),
    })
    .onConflictDoUpdate({
      target: [xpGains.userId, xpGains.reason, xpGains.subject],
      set: { xp: sql`${xpGains.xp} + excluded.xp` },
      setWhere: lt(xpGains.xp, sql.placeholder('cap')),
    }),
);

const addToTotal = prepared((db) =>
  db
    .update(users)
    .set({ xp: sql`${users.xp} + ${sql.placeholder('xp')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ xp: users.xp }),
);

export function gainXp(ctx: Context, user: UserRow, { times = 1, ...gain }: Gain): void {
  const values = { ...gain, userId: user.id, earnedAt: ctx.clock.now(), cap: gain.xp * times };
  if (addToHistory(ctx.db).run(values).changes === 0) return;
  const total = addToTotal(ctx.db).get(values);
  if (levelFor(total.xp) >= 5) unlock(ctx, user, 'level5');
}

/** Does nothing for an achievement that is already unlocked. */
export function unlock(ctx: Context, user: UserRow, code: AchievementCode): void {
  gainXp(ctx, user, { reason: 'achievement', subject: code, xp: ACHIEVEMENTS[code].xp });
}
