import { isPhoneNumber } from '@foiquanto/domain/phone';
import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const INVALID_NUMBER = 'Informe o número com país e DDD, como +55 11 91234-5678.';
const INVALID_CODE = `Digite os ${CODE_DIGITS} números do código.`;

/** A secret of the phone that asks for a code. The code then works only together with it. */
const nonceSchema = z.string().min(1).max(128).optional();

export const newWhatsAppNumberSchema = z.object({
  e164: z
    .string(INVALID_NUMBER)
    .overwrite((typed) => typed.replace(/[\s()-]/g, ''))
    .refine(isPhoneNumber, INVALID_NUMBER),
  acceptsNotices: z.boolean().optional(),
  nonce: nonceSchema,
});
export type NewWhatsAppNumber = z.infer<typeof newWhatsAppNumberSchema>;

export const verificationSchema = z.object({
  code: z.string(INVALID_CODE).length(CODE_DIGITS, INVALID_CODE).regex(/^\d+$/, INVALID_CODE),
  nonce: nonceSchema,
});
export type Verification = z.infer<typeof verificationSchema>;

export const whatsAppNumberSchema = z.object({
  id: idSchema,
  e164: z.string(),
  verified: z.boolean(),
  codeExpiresAt: instantSchema.nullable(),
  /** The user agreed to get the daily summary and alerts on this number. */
  acceptsNotices: z.boolean(),
  /** Beyond what the plan allows, so its messages record nothing. */
  locked: z.boolean(),
  /** WhatsApp could not deliver our last message to it. */
  unreachable: z.boolean(),
});
export type WhatsAppNumber = z.infer<typeof whatsAppNumberSchema>;

export const whatsAppNumberChangesSchema = whatsAppNumberSchema.pick({ acceptsNotices: true });
