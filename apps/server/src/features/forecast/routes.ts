import {
  forecastQuerySchema,
  newScenarioSchema,
  scenarioChangesSchema,
} from '@foiquanto/contracts/forecast';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { recordRoutes } from '../../http/record-routes.ts';
import { readQuery } from '../../http/request.ts';
import { totalBalance } from '../accounts/balances.ts';
import type { SignedIn } from '../auth/guard.ts';
import { forecastOf } from './forecast.ts';
import {
  changeScenario,
  createScenario,
  getScenario,
  listScenarios,
  removeScenario,
} from './scenarios.ts';

export function forecastRoutes(ctx: Context): Hono<SignedIn> {
  const scenario = recordRoutes(ctx, {
    newSchema: newScenarioSchema,
    changesSchema: scenarioChangesSchema,
    create: createScenario,
    get: getScenario,
    change: changeScenario,
    remove: removeScenario,
  });
  return new Hono<SignedIn>()
    .get('/forecast', (c) => {
      const { months } = readQuery(c.req, forecastQuerySchema);
      const balanceCents = totalBalance(ctx, c.var.user, 'all');
      return c.json(forecastOf(ctx, c.var.user, { side: 'all', balanceCents, months }));
    })
    .get('/scenarios', (c) => c.json(pageOf(c.req, listScenarios(ctx, c.var.user))))
    .route('/scenarios', scenario);
}
