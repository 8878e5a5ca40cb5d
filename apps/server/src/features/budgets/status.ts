import type { Budget, BudgetOverview } from '@foiquanto/contracts/budgets';
import { combinedUsage, percentUsed } from '@foiquanto/domain/budgets';
import { monthOf, monthPeriod } from '@foiquanto/domain/calendar';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { personalSpend } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { budgets, type BudgetRow } from './tables.ts';

const rowOfCategory = prepared((db) =>
  db
    .select()
    .from(budgets)
    .where(
      and(
        eq(budgets.userId, sql.placeholder('userId')),
        eq(budgets.categoryId, sql.placeholder('categoryId')),
      ),
    ),
);

export function findBudgetRow(
  ctx: Context,
  user: UserRow,
  categoryId: string,
): BudgetRow | undefined {
  return rowOfCategory(ctx.db).get({ userId: user.id, categoryId });
}

export function listBudgetRows(ctx: Context, user: UserRow): BudgetRow[] {
  return ctx.db.select().from(budgets).where(eq(budgets.userId, user.id)).all();
}

export function updateBudgetRow(ctx: Context, id: string, changes: Partial<BudgetRow>): void {
  ctx.db.update(budgets).set(changes).where(eq(budgets.id, id)).run();
}

export function withSpend(ctx: Context, user: UserRow, row: BudgetRow): Budget {
  const { id, categoryId, limitCents, alertPct } = row;
  const month = monthOf(todayOf(ctx, user));
  const spentCents = personalSpend(ctx, user, categoryId, monthPeriod(month));
  return { id, categoryId, month, limitCents, alertPct, spentCents };
}

export function findBudget(ctx: Context, user: UserRow, categoryId: string): Budget | undefined {
  const row = findBudgetRow(ctx, user, categoryId);
  return row && withSpend(ctx, user, row);
}

/** Most used first. */
export function listBudgets(ctx: Context, user: UserRow): Budget[] {
  return listBudgetRows(ctx, user)
    .map((row) => withSpend(ctx, user, row))
    .sort((a, b) => percentUsed(b) - percentUsed(a));
}

export function budgetOverview(ctx: Context, user: UserRow): BudgetOverview | null {
  const all = listBudgets(ctx, user);
  return all.length === 0 ? null : combinedUsage(all);
}
