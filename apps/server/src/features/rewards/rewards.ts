import {
  achievementCodeSchema,
  type Progress,
  type Rewards,
  type XpGain,
} from '@foiquanto/contracts/rewards';
import { ACHIEVEMENTS } from '@foiquanto/domain/achievements';
import { levelFor, streakOn, XP } from '@foiquanto/domain/rewards';
import { countOf } from '@foiquanto/domain/text';
import { dayAt } from '@foiquanto/domain/time';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { listChallenges } from './challenges.ts';
import { xpGains, type XpGainRow } from './tables.ts';

const GAINS_SHOWN = 20;

export function progressOf(ctx: Context, user: UserRow): Progress {
  return { xp: user.xp, level: levelFor(user.xp), streakDays: streakOn(user, todayOf(ctx, user)) };
}

function describeGain({ reason, subject, xp }: XpGainRow): string {
  switch (reason) {
    case 'transactions':
      return countOf(xp / XP.transaction, 'transação anotada', 'transações anotadas');
    case 'budget':
      return 'Orçamento criado';
    case 'goal':
      return 'Meta alcançada';
    case 'achievement':
      return ACHIEVEMENTS[achievementCodeSchema.parse(subject)].title;
  }
}

function historyOf(ctx: Context, user: UserRow): XpGain[] {
  return ctx.db
    .select()
    .from(xpGains)
    .where(and(eq(xpGains.userId, user.id), gt(xpGains.xp, 0)))
    .orderBy(desc(xpGains.seq))
    .limit(GAINS_SHOWN)
    .all()
    .map((row) => ({
      reason: row.reason,
      description: describeGain(row),
      xp: row.xp,
      day: dayAt(row.earnedAt, user.timezone),
    }));
}

function achievementsOf(ctx: Context, user: UserRow): Rewards['achievements'] {
  return ctx.db
    .select()
    .from(xpGains)
    .where(and(eq(xpGains.userId, user.id), eq(xpGains.reason, 'achievement')))
    .all()
    .map((row) => ({
      code: achievementCodeSchema.parse(row.subject),
      unlockedAt: row.earnedAt.toISOString(),
    }));
}

export function rewardsOf(ctx: Context, user: UserRow): Rewards {
  return {
    ...progressOf(ctx, user),
    achievements: achievementsOf(ctx, user),
    challenges: listChallenges(ctx, user),
    history: historyOf(ctx, user),
  };
}
