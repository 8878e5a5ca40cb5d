import { budgetLevel, projectedOverage } from '@foiquanto/domain/budgets';
import { daysBetween } from '@foiquanto/domain/calendar';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { forEachUser, NIGHTLY_HOUR } from '../../scheduler/user-job.ts';
import { raiseAlert } from '../alerts/alerts.ts';
import { getCategory } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { listBudgetRows, updateBudgetRow, withSpend } from './status.ts';
import type { BudgetRow } from './tables.ts';
import { checkThresholds } from './thresholds.ts';

const DAYS_BETWEEN_PREDICTIONS = 7;

function checkPace(ctx: Context, user: UserRow, row: BudgetRow): void {
  const today = todayOf(ctx, user);
  if (row.predictedOn && daysBetween(row.predictedOn, today) < DAYS_BETWEEN_PREDICTIONS) return;
  const budget = withSpend(ctx, user, row);
  const overageCents = projectedOverage(budget, today);
  if (overageCents === 0 || budgetLevel(budget) === 'full') return;

  updateBudgetRow(ctx, row.id, { predictedOn: today });
  raiseAlert(ctx, user, {
    kind: 'predictive',
    title: `${getCategory(ctx, user, row.categoryId).name} pode estourar`,
    detail: `Nesse ritmo, o mês fecha ${formatMoney(overageCents)} acima do limite.`,
  });
}

function reviewBudgets(ctx: Context, user: UserRow): void {
  for (const row of listBudgetRows(ctx, user)) {
    // An instalment crosses a threshold by its day coming, with nothing being recorded.
    checkThresholds(ctx, user, row);
    checkPace(ctx, user, row);
  }
}

export const budgetJobs: Job[] = [
  forEachUser({ name: 'review-budgets', every: 'day', hour: NIGHTLY_HOUR, run: reviewBudgets }),
];
