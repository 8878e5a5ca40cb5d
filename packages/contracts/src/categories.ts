import { CATEGORY_KEYS, CATEGORY_TYPES } from '@foiquanto/domain/categories';
import { z } from 'zod';
import { nameSchema } from './common.ts';

/** A system category's id is its key; a user's own has a UUID. */
export const categoryIdSchema = z
  .string('Escolha uma categoria.')
  .min(1, 'Escolha uma categoria.')
  .max(36);

export const newCategorySchema = z.object({
  name: nameSchema,
  type: z.enum(CATEGORY_TYPES).default('expense'),
  /** The system category whose icon and colours it borrows. */
  look: z.enum(CATEGORY_KEYS).default('other'),
});
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categorySchema = z.object({
  id: categoryIdSchema,
  key: z.enum(CATEGORY_KEYS).nullable(),
  name: z.string(),
  icon: z.string(),
  type: z.enum(CATEGORY_TYPES),
  look: z.enum(CATEGORY_KEYS),
  isSystem: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;
