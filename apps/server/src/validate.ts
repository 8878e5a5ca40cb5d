import { z } from 'zod';
import { Refusal } from './refusal.ts';

z.config(z.locales.ptBR());

export function validate<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(
    'invalid',
    issue?.message ?? 'Dados inválidos.',
    issue?.path.join('.') || undefined,
  );
}
