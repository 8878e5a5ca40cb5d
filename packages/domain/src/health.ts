import { isOverLimit, type Usage } from './budgets.ts';

export const HEALTH_PARTS = ['saving', 'budgets', 'reserve'] as const;
export type HealthPart = (typeof HEALTH_PARTS)[number];

export const HEALTH_WEIGHTS: Record<HealthPart, number> = { saving: 40, budgets: 30, reserve: 30 };

const FULL_SAVING_SHARE = 0.2;
const FULL_RESERVE_MONTHS = 3;

/** Income and spend are those of the last 30 days. */
export interface Finances {
  incomeCents: number;
  expenseCents: number;
  balanceCents: number;
  budgets: readonly Usage[];
}

/** Null stands for no data. */
export interface Health {
  score: number | null;
  points: Record<HealthPart, number | null>;
}

function pointsFor(part: HealthPart, achieved: number, needed: number): number | null {
  if (needed === 0) return null;
  const share = Math.min(1, Math.max(0, achieved / needed));
  return Math.round(HEALTH_WEIGHTS[part] * share);
}

/** Parts with no data are left out, and the rest scaled to 100. */
function scaledScore(points: Health['points']): number | null {
  let earned = 0;
  let possible = 0;
  for (const part of HEALTH_PARTS) {
    if (points[part] === null) continue;
    earned += points[part];
    possible += HEALTH_WEIGHTS[part];
  }
  return possible === 0 ? null : Math.round((100 * earned) / possible);
}

export function rateHealth({ incomeCents, expenseCents, balanceCents, budgets }: Finances): Health {
  const withinLimit = budgets.filter((budget) => !isOverLimit(budget));
  const points = {
    saving: pointsFor('saving', incomeCents - expenseCents, incomeCents * FULL_SAVING_SHARE),
    budgets: pointsFor('budgets', withinLimit.length, budgets.length),
    reserve: pointsFor('reserve', balanceCents, expenseCents * FULL_RESERVE_MONTHS),
  };
  return { score: scaledScore(points), points };
}
