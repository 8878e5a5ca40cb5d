import { z } from 'zod';
import { idSchema } from './common.ts';
import { transactionChangesSchema } from './transactions.ts';

/** The multipart field that carries a photo or a recording. */
export const UPLOAD_FIELD = 'file';

/** What a photo or a recording offers the form. Nothing is saved until the user confirms it. */
export const captureSchema = z.object({
  fields: transactionChangesSchema,
  transcript: z.string().nullable(),
  /** What the user should check, when the reading is unsure. */
  warning: z.string().nullable(),
});
export type Capture = z.infer<typeof captureSchema>;

export const scanSchema = captureSchema.extend({ receiptKey: idSchema });
export type Scan = z.infer<typeof scanSchema>;

export const dictationSchema = captureSchema.extend({ transcript: z.string() });
export type Dictation = z.infer<typeof dictationSchema>;

export const receiptSchema = z.object({
  receiptKey: idSchema,
  items: z.array(z.object({ description: z.string(), amountCents: z.int() })),
});
export type Receipt = z.infer<typeof receiptSchema>;
