import type { Summary } from '@foiquanto/contracts/summary';
import { describeUsage } from '@foiquanto/domain/budgets';
import { addDays } from '@foiquanto/domain/calendar';
import { formatMoney } from '@foiquanto/domain/money';
import { streakOn } from '@foiquanto/domain/rewards';
import { countOf } from '@foiquanto/domain/text';
import type { Context } from '../../context.ts';
import { budgetOverview } from '../budgets/status.ts';
import { totalsOf } from '../transactions/totals.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';

/** Worked out when asked for, so that an entry added late still shows in it. */
export function summaryOf(ctx: Context, user: UserRow): Summary {
  const today = todayOf(ctx, user);
  const yesterday = addDays(today, -1);
  return {
    spentYesterdayCents: totalsOf(ctx, user, { from: yesterday, to: yesterday }).expenseCents,
    budget: budgetOverview(ctx, user),
    streakDays: streakOn(user, today),
  };
}

export function describeSummary({ spentYesterdayCents, budget, streakDays }: Summary): string {
  const sentences = [
    spentYesterdayCents > 0
      ? `Ontem você gastou ${formatMoney(spentYesterdayCents)}.`
      : 'Ontem você não anotou gastos.',
  ];
  if (budget) sentences.push(`Orçamento do mês: ${describeUsage(budget)}.`);
  sentences.push(`Sequência: ${countOf(streakDays, 'dia', 'dias')}.`);
  return sentences.join(' ');
}
