import { ALLOWANCES } from '@foiquanto/domain/plans';
import { z } from 'zod';
import { daySchema, idSchema, monthSchema, nameSchema, signedCentsSchema } from './common.ts';

const BAD_DURATION = 'Informe de 1 a 120 meses.';
const BAD_HORIZON = 'A previsão vai de 1 a 6 meses.';

export const newScenarioSchema = z.object({
  name: nameSchema,
  /** Negative for money that goes out. */
  monthlyDeltaCents: signedCentsSchema.refine((cents) => cents !== 0, 'Informe um valor.'),
  startMonth: monthSchema,
  months: z.int(BAD_DURATION).min(1, BAD_DURATION).max(120, BAD_DURATION),
});
export type NewScenario = z.infer<typeof newScenarioSchema>;

export const scenarioChangesSchema = newScenarioSchema.partial();
export type ScenarioChanges = z.infer<typeof scenarioChangesSchema>;

export const scenarioSchema = newScenarioSchema.extend({ id: idSchema });
export type Scenario = z.infer<typeof scenarioSchema>;

export const forecastQuerySchema = z.object({
  /** 1 is the 30-day horizon. Left out, it is the longest that the plan allows. */
  months: z.coerce
    .number(BAD_HORIZON)
    .int(BAD_HORIZON)
    .min(1, BAD_HORIZON)
    .max(ALLOWANCES.premium.forecastMonths, BAD_HORIZON)
    .optional(),
});

const projectionSchema = z.object({
  status: z.literal('ready'),
  months: z.int(),
  monthlyFlowCents: z.int(),
  /** How many full months were averaged; 0 where the last 30 days stood in. */
  fullMonths: z.int(),
  points: z.array(z.object({ day: daySchema, baselineCents: z.int(), scenarioCents: z.int() })),
});
export type Projection = z.infer<typeof projectionSchema>;

export const forecastSchema = z.discriminatedUnion('status', [
  projectionSchema,
  z.object({ status: z.literal('notEnoughHistory'), daysToGo: z.int() }),
]);
export type Forecast = z.infer<typeof forecastSchema>;
