import type { Alert } from '@foiquanto/contracts/alerts';
import type { Budget } from '@foiquanto/contracts/budgets';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { budgetLevel, isOverLimit, percentUsed } from '@foiquanto/domain/budgets';
import { monthPeriod } from '@foiquanto/domain/calendar';
import { dateLabel } from '@foiquanto/domain/day-labels';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import { raiseAlert } from '../alerts/alerts.ts';
import { getCategory } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import { findBudgetRow, updateBudgetRow, withSpend } from './status.ts';
import type { BudgetRow } from './tables.ts';

function describeThreshold(category: string, budget: Budget): Pick<Alert, 'title' | 'detail'> {
  const { spentCents, limitCents } = budget;
  if (budgetLevel(budget) === 'full') {
    return {
      title: `${category} ${isOverLimit(budget) ? 'acima do limite' : 'no limite'}`,
      detail: `Já foram ${formatMoney(spentCents)} de ${formatMoney(limitCents)}.`,
    };
  }
  const { from, to } = monthPeriod(budget.month);
  return {
    title: `${category} em ${percentUsed(budget)}% do limite`,
    detail: `Restam ${formatMoney(limitCents - spentCents)} até ${dateLabel(to, from)}.`,
  };
}

/** Each level alerts once a month, and after the higher one the lower has nothing to add. */
export function checkThresholds(ctx: Context, user: UserRow, row: BudgetRow): Alert[] {
  const budget = withSpend(ctx, user, row);
  const level = budgetLevel(budget);
  const alerted = row.alertedMonth === budget.month ? row.alertedLevel : null;
  if (level === 'calm' || level === alerted || alerted === 'full') return [];

  updateBudgetRow(ctx, row.id, { alertedMonth: budget.month, alertedLevel: level });
  const { name } = getCategory(ctx, user, row.categoryId);
  return [raiseAlert(ctx, user, { kind: 'budget', ...describeThreshold(name, budget) })];
}

export function raiseBudgetAlerts(
  ctx: Context,
  user: UserRow,
  { categoryId }: Pick<Transaction, 'categoryId'>,
): Alert[] {
  if (categoryId === null) return [];
  const row = findBudgetRow(ctx, user, categoryId);
  return row ? checkThresholds(ctx, user, row) : [];
}
