import type { z } from 'zod';
import { Refusal } from './refusal.ts';

/** For a field with no message of its own, since Zod's wording is not fit to show. */
const CHECK_THE_DATA = 'Confira os dados e tente de novo.';

export function validate<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, { error: () => CHECK_THE_DATA });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(
    'invalid',
    issue?.message ?? CHECK_THE_DATA,
    issue?.path.join('.') || undefined,
  );
}
