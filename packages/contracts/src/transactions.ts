import { SIDES } from '@foiquanto/domain/accounts';
import { MAX_INSTALLMENTS } from '@foiquanto/domain/installments';
import { LIMITS } from '@foiquanto/domain/limits';
import { TRANSACTION_SOURCES, TRANSACTION_TYPES } from '@foiquanto/domain/transactions';
import { z } from 'zod';
import { categoryIdSchema } from './categories.ts';
import {
  amountCentsSchema,
  daySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common.ts';

const accountIdSchema = z.uuid('Escolha uma conta.');

const fieldsSchema = z.object({
  type: z.enum(TRANSACTION_TYPES, 'Escolha entre despesa, receita e transferência.'),
  /** For an instalment purchase, its total. */
  amountCents: amountCentsSchema,
  date: daySchema,
  /** Left empty, it becomes the category's name. */
  description: z
    .string()
    .trim()
    .max(LIMITS.descriptionCharacters, `Use no máximo ${LIMITS.descriptionCharacters} caracteres.`)
    .optional(),
  accountId: accountIdSchema,
  /** Where a transfer goes. */
  toAccountId: accountIdSchema.nullish(),
  categoryId: categoryIdSchema.nullish(),
  installments: z
    .int()
    .min(1)
    .max(MAX_INSTALLMENTS, `O máximo é de ${MAX_INSTALLMENTS} parcelas.`)
    .optional(),
  receiptKey: idSchema.nullish(),
});

/** The client chooses the id, so that sending it again never saves it twice. */
export const newTransactionSchema = fieldsSchema.extend({ id: idSchema.optional() });
export type NewTransaction = z.infer<typeof newTransactionSchema>;

/** Changes to an instalment apply to its whole purchase. */
export const transactionChangesSchema = fieldsSchema.partial();
export type TransactionChanges = z.infer<typeof transactionChangesSchema>;

/** Every field at once, as the form and the offline queue hold them. */
export const draftSchema = fieldsSchema
  .required()
  .extend({ accountId: accountIdSchema.nullable() });

export const deletionQuerySchema = z.object({ scope: z.enum(['all', 'following']).default('all') });
export type DeletionScope = z.infer<typeof deletionQuerySchema>['scope'];

export const transactionFilterSchema = z.object({
  accountId: idSchema.optional(),
  categoryId: categoryIdSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
  source: z.enum(TRANSACTION_SOURCES).optional(),
  type: z.enum(TRANSACTION_TYPES).optional(),
  side: z.enum(SIDES).optional(),
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

export const transactionQuerySchema = transactionFilterSchema.extend(pageQuerySchema.shape);
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

export const transactionSchema = z.object({
  id: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  amountCents: amountCentsSchema,
  date: daySchema,
  description: z.string(),
  /** Either end of a transfer is null once that account has been deleted. */
  accountId: idSchema.nullable(),
  toAccountId: idSchema.nullable(),
  /** Null for a transfer. */
  categoryId: categoryIdSchema.nullable(),
  /** Shared by the instalments of one purchase; otherwise the row's own id. */
  purchaseId: idSchema,
  installment: z
    .object({ number: z.int(), count: z.int(), totalCents: z.int(), purchaseDate: daySchema })
    .nullable(),
  source: z.enum(TRANSACTION_SOURCES),
  externalId: z.string().nullable(),
  receiptKey: idSchema.nullable(),
  aiConfidence: z.number().nullable(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** `installment` marks a row that a client read and is sending back whole. */
export const transactionPatchSchema = transactionChangesSchema.extend({
  installment: transactionSchema.shape.installment.optional(),
});
export type TransactionPatch = z.infer<typeof transactionPatchSchema>;

export const totalsSchema = z.object({ incomeCents: z.int(), expenseCents: z.int() });
export type Totals = z.infer<typeof totalsSchema>;
