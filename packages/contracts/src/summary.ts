import { z } from 'zod';
import { budgetOverviewSchema } from './budgets.ts';

export const summarySchema = z.object({
  spentYesterdayCents: z.int(),
  budget: budgetOverviewSchema.nullable(),
  streakDays: z.int(),
});
export type Summary = z.infer<typeof summarySchema>;
