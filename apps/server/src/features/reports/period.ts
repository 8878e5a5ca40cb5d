import type { ReportFilter, ReportQuery } from '@foiquanto/contracts/reports';
import { monthOf, monthPeriod } from '@foiquanto/domain/calendar';
import type { Context } from '../../context.ts';
import { firstDay } from '../transactions/days.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';

/** An open period runs from the first transaction to the end of this month, or of a later start's. */
export function withPeriod(ctx: Context, user: UserRow, query: ReportQuery): ReportFilter {
  const today = todayOf(ctx, user);
  const from = query.from ?? firstDay(ctx, user, query) ?? query.to ?? today;
  const to = query.to ?? monthPeriod(monthOf(from > today ? from : today)).to;
  return { ...query, from, to };
}
