import { ACCOUNT_KINDS, ACCOUNT_SOURCES, ACCOUNT_TYPES } from '@foiquanto/domain/accounts';
import { z } from 'zod';
import { daySchema, idSchema, nameSchema, signedCentsSchema } from './common.ts';

const fieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(ACCOUNT_KINDS, 'Escolha o uso da conta.'),
  type: z.enum(ACCOUNT_TYPES, 'Escolha o tipo da conta.'),
  /** What the account held on the day it was added. A card's debt is negative. */
  openingBalanceCents: signedCentsSchema,
});

export const newAccountSchema = fieldsSchema.partial({ kind: true, openingBalanceCents: true });
export type NewAccount = z.infer<typeof newAccountSchema>;

/** A default stops being one only when another is chosen, so `isDefault: false` changes nothing. */
export const accountChangesSchema = fieldsSchema.extend({ isDefault: z.boolean() }).partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const accountSchema = fieldsSchema.extend({
  id: idSchema,
  openedOn: daySchema,
  balanceCents: z.int(),
  source: z.enum(ACCOUNT_SOURCES),
  connectionId: idSchema.nullable(),
  /** One account and one card are the defaults. */
  isDefault: z.boolean(),
  /** Beyond what the plan allows, and so view-only. */
  locked: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountDetailSchema = accountSchema.extend({
  /** How many transactions would be deleted with the account. */
  transactionCount: z.int(),
});
export type AccountDetail = z.infer<typeof accountDetailSchema>;
