import type { Goal } from '@foiquanto/contracts/goals';
import { monthlyAverage, sampleOf } from '@foiquanto/domain/forecast';
import { fittingDeadline, suggestedMonthly } from '@foiquanto/domain/goals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { found } from '../../refusal.ts';
import { historyStart } from '../forecast/history.ts';
import { cashFlowOver } from '../health/cash-flow.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { goals, type GoalRow } from './tables.ts';

/** What is left over in an average month; null while no income is known. */
export function monthlySurplus(ctx: Context, user: UserRow): number | null {
  const sample = sampleOf(historyStart(ctx, user), todayOf(ctx, user));
  const { incomeCents, refundCents, expenseCents } = cashFlowOver(ctx, user, sample);
  if (incomeCents === 0) return null;
  return monthlyAverage(incomeCents + refundCents - expenseCents, sample);
}

/** Nearest deadline first. */
export function listGoalRows(ctx: Context, user: UserRow): GoalRow[] {
  return ctx.db.select().from(goals).where(eq(goals.userId, user.id)).orderBy(goals.deadline).all();
}

export function listGoals(ctx: Context, user: UserRow): Goal[] {
  const today = todayOf(ctx, user);
  const surplusCents = monthlySurplus(ctx, user);
  return listGoalRows(ctx, user).map(({ userId, reachedOn, warnedDeadline, ...goal }) => ({
    ...goal,
    surplusCents,
    suggestedMonthlyCents: suggestedMonthly(goal, today),
    fittingDeadline: fittingDeadline(goal, surplusCents ?? 0, today),
  }));
}

export function getGoal(ctx: Context, user: UserRow, id: string): Goal {
  const goal = listGoals(ctx, user).find((each) => each.id === id);
  return found(goal, 'Meta não encontrada.');
}
