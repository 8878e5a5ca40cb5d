export const PLANS = ['free', 'trial', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export const TRIAL_DAYS = 30;

export interface Allowance {
  conversationsPerDay: number;
  accounts: number;
  cards: number;
  whatsAppNumbers: number;
  forecastMonths: number;
  openFinance: boolean;
  prioritySupport: boolean;
}

const FREE: Allowance = {
  conversationsPerDay: 5,
  accounts: 3,
  cards: 3,
  whatsAppNumbers: 1,
  forecastMonths: 1,
  openFinance: false,
  prioritySupport: false,
};

const PREMIUM: Allowance = {
  conversationsPerDay: Infinity,
  accounts: Infinity,
  cards: Infinity,
  whatsAppNumbers: 4,
  forecastMonths: 6,
  openFinance: true,
  prioritySupport: true,
};

export const ALLOWANCES: Record<Plan, Allowance> = { free: FREE, trial: PREMIUM, premium: PREMIUM };

export interface Entitlement {
  trialEndsAt: Date | null;
  premiumUntil: Date | null;
}

/** The plan is never stored, so it ends on time without any job running. */
export function planAt({ trialEndsAt, premiumUntil }: Entitlement, now: Date): Plan {
  if (premiumUntil && now < premiumUntil) return 'premium';
  if (trialEndsAt && now < trialEndsAt) return 'trial';
  return 'free';
}
