import type { HonoRequest } from 'hono';
import type { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { validate } from '../validate.ts';

export async function readBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  const body = await request.json<unknown>().catch(() => {
    throw new Refusal('invalid', 'O corpo do pedido não é um JSON válido.');
  });
  return validate(schema, body);
}

export function readQuery<Query>(request: HonoRequest, schema: z.ZodType<Query>): Query {
  const given = Object.entries(request.query()).filter(([, value]) => value !== '');
  return validate(schema, Object.fromEntries(given));
}
