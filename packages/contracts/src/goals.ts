import { z } from 'zod';
import { amountCentsSchema, daySchema, idSchema, nameSchema, signedCentsSchema } from './common.ts';

export const goalFieldsSchema = z.object({
  name: nameSchema,
  targetCents: amountCentsSchema,
  savedCents: signedCentsSchema.min(0, 'O valor guardado não pode ser negativo.'),
  deadline: daySchema,
});

export const newGoalSchema = goalFieldsSchema.partial({ savedCents: true });
export type NewGoal = z.infer<typeof newGoalSchema>;

export const goalChangesSchema = goalFieldsSchema.partial();
export type GoalChanges = z.infer<typeof goalChangesSchema>;

export const contributionSchema = z.object({ amountCents: amountCentsSchema });

export const goalSchema = goalFieldsSchema.extend({
  id: idSchema,
  suggestedMonthlyCents: z.int(),
  /** The user's average net flow a month; null while no income is known. */
  surplusCents: z.int().nullable(),
  /** Set where the suggestion exceeds a surplus that would still get there in the end. */
  fittingDeadline: daySchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;
