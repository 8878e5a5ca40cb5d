import { contributionSchema, goalChangesSchema, newGoalSchema } from '@foiquanto/contracts/goals';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { recordRoutes } from '../../http/record-routes.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { getGoal, listGoals } from './advice.ts';
import { addToGoal, changeGoal, createGoal, removeGoal } from './goals.ts';

export function goalRoutes(ctx: Context): Hono<SignedIn> {
  const goal = recordRoutes(ctx, {
    newSchema: newGoalSchema,
    changesSchema: goalChangesSchema,
    create: createGoal,
    get: getGoal,
    change: changeGoal,
    remove: removeGoal,
  });
  return new Hono<SignedIn>()
    .get('/goals', (c) => c.json(pageOf(c.req, listGoals(ctx, c.var.user))))
    .route('/goals', goal)
    .post('/goals/:id/contributions', async (c) => {
      const { amountCents } = await readBody(c.req, contributionSchema);
      return c.json(addToGoal(ctx, c.var.user, c.req.param('id'), amountCents));
    });
}
