import type { ReportFilter, ReportSummary } from '@foiquanto/contracts/reports';
import { count, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matching } from '../transactions/filter.ts';
import { transactions } from '../transactions/tables.ts';
import { counted, totalsOf } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';

function countWhere(ctx: Context, condition: SQL | undefined): number {
  return ctx.db.select({ rows: count() }).from(transactions).where(condition).get()?.rows ?? 0;
}

export function summarize(ctx: Context, user: UserRow, filter: ReportFilter): ReportSummary {
  const transactionCount = countWhere(ctx, matching(ctx, user, filter));
  const scheduledCount = transactionCount - countWhere(ctx, counted(ctx, user, filter));
  return { ...totalsOf(ctx, user, filter), transactionCount, scheduledCount };
}
