import { SIDES } from '@foiquanto/domain/accounts';
import { z } from 'zod';
import { alertSchema } from './alerts.ts';
import { budgetOverviewSchema } from './budgets.ts';
import { categorySchema } from './categories.ts';
import { monthSchema } from './common.ts';
import { forecastSchema } from './forecast.ts';
import { healthSchema } from './health.ts';
import { progressSchema } from './rewards.ts';

export const dashboardQuerySchema = z.object({ side: z.enum(SIDES).default('all') });

export const dashboardSchema = z.object({
  month: monthSchema,
  hasTransactions: z.boolean(),
  accountCount: z.int(),
  balanceCents: z.int(),
  spentCents: z.int(),
  topCategories: z.array(z.object({ category: categorySchema, amountCents: z.int() })),
  budget: budgetOverviewSchema.nullable(),
  alerts: z.array(alertSchema),
  forecast: forecastSchema,
  health: healthSchema,
  progress: progressSchema,
});
export type Dashboard = z.infer<typeof dashboardSchema>;
