import { randomUUID } from 'node:crypto';
import {
  goalChangesSchema,
  type Goal,
  type GoalChanges,
  type NewGoal,
} from '@foiquanto/contracts/goals';
import type { Day } from '@foiquanto/domain/calendar';
import { missingCents } from '@foiquanto/domain/goals';
import { formatMoney } from '@foiquanto/domain/money';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { validate } from '../../validate.ts';
import { raiseAlert } from '../alerts/alerts.ts';
import { noteAction, rewardGoal } from '../rewards/earn.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { getGoal } from './advice.ts';
import { goals, type GoalRow } from './tables.ts';

export function updateGoalRow(ctx: Context, changes: Partial<GoalRow> & { id: string }): GoalRow {
  return ctx.db.update(goals).set(changes).where(eq(goals.id, changes.id)).returning().get();
}

function requireOpenDeadline(ctx: Context, user: UserRow, deadline: Day): void {
  if (deadline < todayOf(ctx, user)) {
    throw new Refusal('invalid', 'Escolha um prazo de hoje em diante.', 'deadline');
  }
}

function celebrateIfReached(ctx: Context, user: UserRow, goal: GoalRow): void {
  if (goal.reachedOn !== null || missingCents(goal) > 0) return;
  updateGoalRow(ctx, { id: goal.id, reachedOn: todayOf(ctx, user) });
  rewardGoal(ctx, user, goal.id);
  raiseAlert(ctx, user, {
    kind: 'goal',
    title: `Meta alcançada: ${goal.name}`,
    detail: `Você juntou ${formatMoney(goal.savedCents)}.`,
  });
}

export function createGoal(ctx: Context, user: UserRow, input: NewGoal): Goal {
  requireOpenDeadline(ctx, user, input.deadline);
  const row = { ...input, id: randomUUID(), userId: user.id };
  ctx.commit(() => {
    celebrateIfReached(ctx, user, ctx.db.insert(goals).values(row).returning().get());
    noteAction(ctx, user);
  });
  return getGoal(ctx, user, row.id);
}

export function changeGoal(ctx: Context, user: UserRow, id: string, changes: GoalChanges): Goal {
  const before = getGoal(ctx, user, id);
  if (changes.deadline && changes.deadline !== before.deadline) {
    requireOpenDeadline(ctx, user, changes.deadline);
  }
  ctx.commit(() => celebrateIfReached(ctx, user, updateGoalRow(ctx, { ...changes, id })));
  return getGoal(ctx, user, id);
}

export function addToGoal(ctx: Context, user: UserRow, id: string, amountCents: number): Goal {
  const savedCents = getGoal(ctx, user, id).savedCents + amountCents;
  return ctx.commit(() => {
    noteAction(ctx, user);
    return changeGoal(ctx, user, id, validate(goalChangesSchema, { savedCents }));
  });
}

export function removeGoal(ctx: Context, user: UserRow, id: string): void {
  const goal = getGoal(ctx, user, id);
  ctx.db.delete(goals).where(eq(goals.id, goal.id)).run();
}
