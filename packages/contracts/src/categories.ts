import { CATEGORY_KEYS, CATEGORY_TYPES } from '@foiquanto/domain/categories';
import { z } from 'zod';
import { nameSchema } from './common.ts';

/** A system category's id is its key; a user's own has a UUID. */
export const categoryIdSchema = z
  .string('Escolha uma categoria.')
  .min(1, 'Escolha uma categoria.')
  .max(36);

const fieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(CATEGORY_TYPES, 'Escolha entre despesa e receita.'),
  /** The system category whose icon and colours it borrows. */
  look: z.enum(CATEGORY_KEYS, 'Escolha um ícone.'),
});

export const newCategorySchema = fieldsSchema.extend({
  type: fieldsSchema.shape.type.default('expense'),
  look: fieldsSchema.shape.look.default('other'),
});
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryChangesSchema = fieldsSchema.partial();
export type CategoryChanges = z.infer<typeof categoryChangesSchema>;

export const categorySchema = fieldsSchema.extend({
  id: categoryIdSchema,
  key: z.enum(CATEGORY_KEYS).nullable(),
  icon: z.string(),
  isSystem: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;
