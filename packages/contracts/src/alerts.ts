import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

export const ALERT_KINDS = ['budget', 'predictive', 'goal', 'sync'] as const;

/** Null marks it as unread. Left out, it is read now. */
export const alertChangesSchema = z.object({ readAt: instantSchema.nullish() });

export const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  detail: z.string(),
  /** The title and the detail as running text. */
  message: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;
