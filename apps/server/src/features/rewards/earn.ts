import type { Transaction } from '@foiquanto/contracts/transactions';
import type { AchievementCode } from '@foiquanto/domain/achievements';
import {
  isDayCounted,
  REWARDED_TRANSACTIONS_PER_DAY,
  streakOn,
  XP,
} from '@foiquanto/domain/rewards';
import type { TransactionSource } from '@foiquanto/domain/transactions';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { getUser, todayOf, updateUser } from '../users/users.ts';
import { gainXp, unlock } from './xp.ts';

const ACHIEVEMENT_BY_STREAK: Record<number, AchievementCode> = {
  3: 'streak3',
  7: 'streak7',
  30: 'streak30',
};

const ACHIEVEMENT_BY_SOURCE: Partial<Record<TransactionSource, AchievementCode>> = {
  whatsappText: 'firstWhatsApp',
  whatsappAudio: 'firstWhatsApp',
  receipt: 'firstReceipt',
};

/** Any record that the user creates keeps the streak going. */
export function noteAction(ctx: Context, user: UserRow): void {
  const today = todayOf(ctx, user);
  // Read again, since an earlier record of the same message may have moved the streak on.
  const streak = getUser(ctx, user.id);
  if (isDayCounted(streak, today)) return;

  const streakDays = streakOn(streak, today) + 1;
  updateUser(ctx, user.id, { streakDays, lastActiveDate: today });
  const achievement = ACHIEVEMENT_BY_STREAK[streakDays];
  if (achievement) unlock(ctx, user, achievement);
}

export function rewardTransaction(ctx: Context, user: UserRow, { source }: Transaction): void {
  if (source === 'openFinance') return;
  noteAction(ctx, user);
  gainXp(ctx, user, {
    reason: 'transactions',
    subject: todayOf(ctx, user),
    xp: XP.transaction,
    times: REWARDED_TRANSACTIONS_PER_DAY,
  });
  unlock(ctx, user, 'firstTransaction');
  const achievement = ACHIEVEMENT_BY_SOURCE[source];
  if (achievement) unlock(ctx, user, achievement);
}

export function rewardBudget(ctx: Context, user: UserRow, categoryId: string): void {
  noteAction(ctx, user);
  gainXp(ctx, user, { reason: 'budget', subject: categoryId, xp: XP.budget });
  unlock(ctx, user, 'firstBudget');
}

export function rewardGoal(ctx: Context, user: UserRow, goalId: string): void {
  gainXp(ctx, user, { reason: 'goal', subject: goalId, xp: XP.goal });
  unlock(ctx, user, 'firstGoal');
}
