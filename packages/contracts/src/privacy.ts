import { z } from 'zod';
import { daySchema } from './common.ts';

export const privacyNoticeSchema = z.object({
  /** The day on which the text last changed. */
  version: daySchema,
  sections: z.array(z.object({ title: z.string(), text: z.string() })),
});
export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;
