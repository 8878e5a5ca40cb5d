import { categoryChangesSchema, newCategorySchema } from '@foiquanto/contracts/categories';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { recordRoutes } from '../../http/record-routes.ts';
import type { SignedIn } from '../auth/guard.ts';
import { changeCategory, createCategory, getCategory, listCategories } from './categories.ts';
import { removeCategory } from './remove.ts';

export function categoryRoutes(ctx: Context): Hono<SignedIn> {
  const category = recordRoutes(ctx, {
    newSchema: newCategorySchema,
    changesSchema: categoryChangesSchema,
    create: createCategory,
    get: getCategory,
    change: changeCategory,
    remove: removeCategory,
  });
  return new Hono<SignedIn>()
    .get('/categories', (c) => c.json(pageOf(c.req, listCategories(ctx, c.var.user))))
    .route('/categories', category);
}
