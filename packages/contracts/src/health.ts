import { HEALTH_PARTS } from '@foiquanto/domain/health';
import { z } from 'zod';

export const healthSchema = z.object({
  score: z.int().nullable(),
  points: z.record(z.enum(HEALTH_PARTS), z.int().nullable()),
});
