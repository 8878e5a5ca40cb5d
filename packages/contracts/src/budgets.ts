import { z } from 'zod';
import { categoryIdSchema } from './categories.ts';
import { amountCentsSchema, idSchema, monthSchema } from './common.ts';

const BAD_THRESHOLD = 'O aviso deve ficar entre 1% e 100%.';

export const budgetFieldsSchema = z.object({
  categoryId: categoryIdSchema,
  limitCents: amountCentsSchema,
  alertPct: z.int(BAD_THRESHOLD).min(1, BAD_THRESHOLD).max(100, BAD_THRESHOLD),
});
export type BudgetFields = z.infer<typeof budgetFieldsSchema>;

export const newBudgetSchema = budgetFieldsSchema
  .extend({ month: monthSchema })
  .partial({ alertPct: true, month: true });
export type NewBudget = z.infer<typeof newBudgetSchema>;

export const budgetChangesSchema = newBudgetSchema.partial();
export type BudgetChanges = z.infer<typeof budgetChangesSchema>;

export const budgetSchema = budgetFieldsSchema.extend({
  id: idSchema,
  /** Always the current one, since a budget carries into each new month. */
  month: monthSchema,
  spentCents: z.int(),
});
export type Budget = z.infer<typeof budgetSchema>;

/** The budgeted categories taken together. */
export const budgetOverviewSchema = z.object({ limitCents: z.int(), spentCents: z.int() });
export type BudgetOverview = z.infer<typeof budgetOverviewSchema>;
