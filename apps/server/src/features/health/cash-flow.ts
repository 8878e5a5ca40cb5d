import type { Period } from '@foiquanto/domain/calendar';
import { monthlyAverage, type Sample } from '@foiquanto/domain/forecast';
import type { Context } from '../../context.ts';
import { totalsOf } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';

export interface CashFlow {
  /** Income other than refunds. */
  incomeCents: number;
  refundCents: number;
  expenseCents: number;
}

function recordedFlow(ctx: Context, user: UserRow, period: Partial<Period>): CashFlow {
  const all = totalsOf(ctx, user, { ...period, side: 'personal' });
  const refunds = totalsOf(ctx, user, { ...period, side: 'personal', categoryId: 'refunds' });
  return {
    incomeCents: all.incomeCents - refunds.incomeCents,
    refundCents: refunds.incomeCents,
    expenseCents: all.expenseCents,
  };
}

/** The income that the user stated, which stands in only until some has been recorded. */
function statedIncome(ctx: Context, user: UserRow, { to }: Period): number {
  if (user.monthlyIncomeCents === null) return 0;
  return recordedFlow(ctx, user, { to }).incomeCents > 0 ? 0 : user.monthlyIncomeCents;
}

/** An average month of the sample, business accounts left out. */
export function monthlyCashFlow(ctx: Context, user: UserRow, sample: Sample): CashFlow {
  const { incomeCents, refundCents, expenseCents } = recordedFlow(ctx, user, sample);
  return {
    incomeCents:
      incomeCents > 0 ? monthlyAverage(incomeCents, sample) : statedIncome(ctx, user, sample),
    refundCents: monthlyAverage(refundCents, sample),
    expenseCents: monthlyAverage(expenseCents, sample),
  };
}
