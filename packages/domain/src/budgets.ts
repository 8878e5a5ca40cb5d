import { daysInMonth, monthOf, partsOf, type Day } from './calendar.ts';
import { formatMoney, sumCents } from './money.ts';

export const DEFAULT_ALERT_PCT = 80;

export interface Usage {
  spentCents: number;
  limitCents: number;
}

/** `near` starts at the alert threshold, `full` at the limit. */
export type BudgetLevel = 'calm' | 'near' | 'full';

export function budgetLevel(budget: Usage & { alertPct: number }): BudgetLevel {
  if (budget.spentCents >= budget.limitCents) return 'full';
  return percentUsed(budget) >= budget.alertPct ? 'near' : 'calm';
}

/** Rounded down, so that 100% always means that nothing is left. */
export function percentUsed({ spentCents, limitCents }: Usage): number {
  return Math.floor((spentCents * 100) / limitCents);
}

export function isOverLimit({ spentCents, limitCents }: Usage): boolean {
  return spentCents > limitCents;
}

/** "restam R$ 48,00", or "passou R$ 5,00". */
export function describeRemainder(usage: Usage): string {
  const gap = formatMoney(Math.abs(usage.limitCents - usage.spentCents));
  return isOverLimit(usage) ? `passou ${gap}` : `restam ${gap}`;
}

/** "84% usado, restam R$ 48,00". */
export function describeUsage(usage: Usage): string {
  return `${percentUsed(usage)}% usado, ${describeRemainder(usage)}`;
}

export function combinedUsage(budgets: readonly Usage[]): Usage {
  return {
    spentCents: sumCents(budgets.map((budget) => budget.spentCents)),
    limitCents: sumCents(budgets.map((budget) => budget.limitCents)),
  };
}

/** How far past its limit the month ends at the pace so far; 0 if it stays within. */
export function projectedOverage({ spentCents, limitCents }: Usage, today: Day): number {
  const projected = (spentCents * daysInMonth(monthOf(today))) / partsOf(today).dayOfMonth;
  return Math.max(0, Math.round(projected) - limitCents);
}
