import { newCategorySchema } from '@foiquanto/contracts/categories';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { createCategory, getCategory, listCategories } from './categories.ts';

export function categoryRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/categories', (c) => c.json(pageOf(c.req, listCategories(ctx, c.var.user))))
    .post('/categories', async (c) => {
      const input = await readBody(c.req, newCategorySchema);
      return c.json(createCategory(ctx, c.var.user, input), 201);
    })
    .get('/categories/:id', (c) => c.json(getCategory(ctx, c.var.user, c.req.param('id'))));
}
