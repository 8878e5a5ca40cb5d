import type { Forecast } from '@foiquanto/contracts/forecast';
import type { Side } from '@foiquanto/domain/accounts';
import {
  historyDaysMissing,
  HORIZON_LIMIT,
  monthlyAverage,
  projectBalance,
  sampleOf,
} from '@foiquanto/domain/forecast';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { totalsOf } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf, todayOf } from '../users/users.ts';
import { historyStart } from './history.ts';
import { listScenarios } from './scenarios.ts';

interface ForecastRequest {
  side: Side;
  /** Today's total balance on that side. */
  balanceCents: number;
  /** Left out, the longest horizon that the plan allows. */
  months?: number;
}

export function forecastOf(ctx: Context, user: UserRow, request: ForecastRequest): Forecast {
  const { forecastMonths } = ALLOWANCES[planOf(ctx, user)];
  const { side, balanceCents, months = forecastMonths } = request;
  if (months > forecastMonths) throw new Refusal('planLimit', HORIZON_LIMIT);

  const today = todayOf(ctx, user);
  const start = historyStart(ctx, user);
  const daysToGo = historyDaysMissing(start, today);
  if (daysToGo > 0) return { status: 'notEnoughHistory', daysToGo };

  const sample = sampleOf(start, today);
  const { incomeCents, expenseCents } = totalsOf(ctx, user, { ...sample, side });
  const monthlyFlowCents = monthlyAverage(incomeCents - expenseCents, sample);
  const scenarios = listScenarios(ctx, user);
  const points = projectBalance({ today, months, balanceCents, monthlyFlowCents, scenarios });
  return { status: 'ready', months, monthlyFlowCents, fullMonths: sample.fullMonths, points };
}
