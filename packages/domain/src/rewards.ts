import { daysBetween, type Day } from './calendar.ts';

export function levelFor(xp: number): number {
  return Math.floor(Math.sqrt(xp / 100)) + 1;
}

export interface Streak {
  streakDays: number;
  lastActiveDate: Day | null;
}

/** A streak shows 0 as soon as a day has been missed. */
export function streakOn({ streakDays, lastActiveDate }: Streak, today: Day): number {
  return lastActiveDate !== null && daysBetween(lastActiveDate, today) <= 1 ? streakDays : 0;
}
