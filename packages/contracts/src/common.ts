import { formatMoney, MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import { z } from 'zod';

const TOO_LARGE = `O valor máximo é ${formatMoney(MAX_AMOUNT_CENTS)}.`;

export const idSchema = z.uuid('Identificador inválido.');
export const instantSchema = z.iso.datetime({ offset: true, error: 'Data e hora inválidas.' });
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Mês inválido.');

export const daySchema = z.iso
  .date('Data inválida.')
  .refine((day) => day >= '1900-01-01', 'Data inválida.');

export const amountCentsSchema = z
  .int('Informe o valor em centavos inteiros.')
  .positive('Informe um valor maior que zero.')
  .max(MAX_AMOUNT_CENTS, TOO_LARGE);

export const signedCentsSchema = z
  .int('Informe o valor em centavos inteiros.')
  .min(-MAX_AMOUNT_CENTS, TOO_LARGE)
  .max(MAX_AMOUNT_CENTS, TOO_LARGE);

export const nameSchema = z
  .string('Informe um nome.')
  .trim()
  .min(1, 'Informe um nome.')
  .max(60, 'Use no máximo 60 caracteres.');

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200, 'Uma página tem no máximo 200 itens.').default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
