import type { Dashboard } from '@foiquanto/contracts/dashboard';
import { isOnSide, type Side } from '@foiquanto/domain/accounts';
import { monthOf, monthPeriod } from '@foiquanto/domain/calendar';
import { sumCents } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import { listBalances } from '../accounts/balances.ts';
import { unreadAlerts } from '../alerts/alerts.ts';
import { budgetOverview } from '../budgets/status.ts';
import { getCategory } from '../categories/categories.ts';
import { forecastOf } from '../forecast/forecast.ts';
import { healthOf } from '../health/health.ts';
import { progressOf } from '../rewards/rewards.ts';
import { firstDay } from '../transactions/days.ts';
import { spendByCategory } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';

const TOP_CATEGORIES = 5;

export function dashboardOf(ctx: Context, user: UserRow, side: Side): Dashboard {
  const month = monthOf(todayOf(ctx, user));
  const spend = spendByCategory(ctx, user, { ...monthPeriod(month), side });
  const allAccounts = listBalances(ctx, user);
  const accounts = allAccounts.filter((account) => isOnSide(account, side));
  const balanceCents = sumCents(accounts.map((account) => account.balanceCents));

  return {
    month,
    hasTransactions: firstDay(ctx, user, { side }) !== null,
    accountCount: accounts.length,
    balanceCents,
    spentCents: sumCents(spend.map((total) => total.amountCents)),
    topCategories: spend.slice(0, TOP_CATEGORIES).map(({ categoryId, amountCents }) => ({
      category: getCategory(ctx, user, categoryId),
      amountCents,
    })),
    budget: budgetOverview(ctx, user),
    alerts: unreadAlerts(ctx, user),
    forecast: forecastOf(ctx, user, { balanceCents, side }),
    health: healthOf(ctx, user, allAccounts),
    progress: progressOf(ctx, user),
  };
}
