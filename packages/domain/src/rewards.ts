import { daysBetween, type Day } from './calendar.ts';
import type { CategoryKey } from './categories.ts';

export const XP_REASONS = ['transactions', 'budget', 'goal', 'achievement'] as const;
export type XpReason = (typeof XP_REASONS)[number];

export const XP = { transaction: 10, budget: 25, goal: 50 } as const;
export const REWARDED_TRANSACTIONS_PER_DAY = 20;

export function levelFor(xp: number): number {
  return Math.floor(Math.sqrt(xp / 100)) + 1;
}

export function xpForLevel(level: number): number {
  return 100 * (level - 1) ** 2;
}

/** How much of the way to the next level is done, from 0 to 1. */
export function levelShare(xp: number): number {
  const level = levelFor(xp);
  return (xp - xpForLevel(level)) / (xpForLevel(level + 1) - xpForLevel(level));
}

export interface Streak {
  streakDays: number;
  lastActiveDate: Day | null;
}

/** A streak shows 0 as soon as a day has been missed. */
export function streakOn({ streakDays, lastActiveDate }: Streak, today: Day): number {
  return lastActiveDate !== null && daysBetween(lastActiveDate, today) <= 1 ? streakDays : 0;
}

/** After a move to a time zone further west, the last active day can lie ahead of today. */
export function isDayCounted({ lastActiveDate }: Streak, today: Day): boolean {
  return lastActiveDate !== null && lastActiveDate >= today;
}

export const CHALLENGE_STATUSES = ['active', 'done', 'failed'] as const;
export const CHALLENGE_CUT_PCT = 10;

/** Bills and needs, which a week's effort cannot or should not cut. */
const FIXED_COSTS: readonly string[] = [
  'housing',
  'utilities',
  'health',
  'education',
  'subscriptions',
  'taxesFees',
  'debts',
] satisfies CategoryKey[];

export function suitsChallenge({ categoryId }: { categoryId: string }): boolean {
  return !FIXED_COSTS.includes(categoryId);
}

export function challengeTarget(lastWeekCents: number): number {
  return Math.round((lastWeekCents * (100 - CHALLENGE_CUT_PCT)) / 100);
}
