import { dateLabel } from '@foiquanto/domain/day-labels';
import { isAboutToMiss, missingCents } from '@foiquanto/domain/goals';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { forEachUser, NIGHTLY_HOUR } from '../../scheduler/user-job.ts';
import { raiseAlert } from '../alerts/alerts.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { listGoalRows, monthlySurplus } from './advice.ts';
import { updateGoalRow } from './goals.ts';

function reviewGoals(ctx: Context, user: UserRow): void {
  const unwarned = listGoalRows(ctx, user).filter((goal) => goal.warnedDeadline !== goal.deadline);
  if (unwarned.length === 0) return;

  const today = todayOf(ctx, user);
  const surplusCents = monthlySurplus(ctx, user) ?? 0;
  for (const goal of unwarned.filter((each) => isAboutToMiss(each, surplusCents, today))) {
    updateGoalRow(ctx, { id: goal.id, warnedDeadline: goal.deadline });
    raiseAlert(ctx, user, {
      kind: 'goal',
      title: `Meta em risco: ${goal.name}`,
      detail: `Faltam ${formatMoney(missingCents(goal))} até ${dateLabel(goal.deadline, today)}.`,
    });
  }
}

export const goalJobs: Job[] = [
  forEachUser({ name: 'review-goals', every: 'day', hour: NIGHTLY_HOUR, run: reviewGoals }),
];
