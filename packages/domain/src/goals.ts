import { addMonths, daysBetween, monthOf, monthsBetween, type Day } from './calendar.ts';

const WARNING_DAYS = 30;
/** A deadline further off than this is no help to anyone. */
const LONGEST_WAIT_MONTHS = 50 * 12;

interface Goal {
  targetCents: number;
  savedCents: number;
  deadline: Day;
}

export function missingCents({ targetCents, savedCents }: Goal): number {
  return Math.max(0, targetCents - savedCents);
}

export function suggestedMonthly(goal: Goal, today: Day): number {
  const monthsLeft = Math.max(1, monthsBetween(monthOf(today), monthOf(goal.deadline)));
  return Math.ceil(missingCents(goal) / monthsLeft);
}

/** When a goal that asks for more than the monthly surplus would be reached on that surplus. */
export function fittingDeadline(goal: Goal, surplusCents: number, today: Day): Day | null {
  if (surplusCents <= 0 || suggestedMonthly(goal, today) <= surplusCents) return null;
  const months = Math.ceil(missingCents(goal) / surplusCents);
  return months <= LONGEST_WAIT_MONTHS ? addMonths(today, months) : null;
}

/** The deadline is at most 30 days off, and one more month's surplus will not do. */
export function isAboutToMiss(goal: Goal, surplusCents: number, today: Day): boolean {
  const daysLeft = daysBetween(today, goal.deadline);
  const isClose = daysLeft >= 0 && daysLeft <= WARNING_DAYS;
  return isClose && missingCents(goal) > Math.max(0, surplusCents);
}
