import { budgetChangesSchema, newBudgetSchema } from '@foiquanto/contracts/budgets';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { recordRoutes } from '../../http/record-routes.ts';
import type { SignedIn } from '../auth/guard.ts';
import { changeBudget, getBudget, removeBudget, setBudget } from './budgets.ts';
import { listBudgets } from './status.ts';

export function budgetRoutes(ctx: Context): Hono<SignedIn> {
  const budget = recordRoutes(ctx, {
    newSchema: newBudgetSchema,
    changesSchema: budgetChangesSchema,
    create: setBudget,
    get: getBudget,
    change: changeBudget,
    remove: removeBudget,
  });
  return new Hono<SignedIn>()
    .get('/budgets', (c) => c.json(pageOf(c.req, listBudgets(ctx, c.var.user))))
    .route('/budgets', budget);
}
