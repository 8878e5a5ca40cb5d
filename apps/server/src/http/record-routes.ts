import { Hono } from 'hono';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { SignedIn } from '../features/auth/guard.ts';
import type { UserRow } from '../features/users/tables.ts';
import { readBody } from './request.ts';

interface RecordOperations<Input, Changes> {
  newSchema: z.ZodType<Input>;
  changesSchema: z.ZodType<Changes>;
  create: (ctx: Context, user: UserRow, input: Input) => object;
  get: (ctx: Context, user: UserRow, id: string) => object;
  change: (ctx: Context, user: UserRow, id: string, changes: Changes) => object;
  remove: (ctx: Context, user: UserRow, id: string) => void;
}

/** POST to the collection, and GET, PATCH and DELETE of one record in it. */
export function recordRoutes<Input, Changes>(
  ctx: Context,
  operations: RecordOperations<Input, Changes>,
): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .post('/', async (c) => {
      const input = await readBody(c.req, operations.newSchema);
      return c.json(operations.create(ctx, c.var.user, input), 201);
    })
    .get('/:id', (c) => c.json(operations.get(ctx, c.var.user, c.req.param('id'))))
    .patch('/:id', async (c) => {
      const changes = await readBody(c.req, operations.changesSchema);
      return c.json(operations.change(ctx, c.var.user, c.req.param('id'), changes));
    })
    .delete('/:id', (c) => {
      operations.remove(ctx, c.var.user, c.req.param('id'));
      return c.body(null, 204);
    });
}
