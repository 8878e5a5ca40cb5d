import type { Period } from '@foiquanto/domain/calendar';
import { monthsIn, type Sample } from '@foiquanto/domain/forecast';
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
function statedIncome(ctx: Context, user: UserRow, sample: Sample): number {
  if (user.monthlyIncomeCents === null) return 0;
  const everRecorded = recordedFlow(ctx, user, { to: sample.to }).incomeCents > 0;
  return everRecorded ? 0 : user.monthlyIncomeCents * monthsIn(sample);
}

/** Business accounts are left out. */
export function cashFlowOver(ctx: Context, user: UserRow, sample: Sample): CashFlow {
  const flow = recordedFlow(ctx, user, sample);
  return flow.incomeCents > 0 ? flow : { ...flow, incomeCents: statedIncome(ctx, user, sample) };
}
