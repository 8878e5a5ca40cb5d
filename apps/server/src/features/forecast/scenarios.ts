import { randomUUID } from 'node:crypto';
import type { NewScenario, Scenario, ScenarioChanges } from '@foiquanto/contracts/forecast';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { found } from '../../refusal.ts';
import { noteAction } from '../rewards/earn.ts';
import type { UserRow } from '../users/tables.ts';
import { scenarios } from './tables.ts';

export function listScenarios(ctx: Context, user: UserRow): Scenario[] {
  return ctx.db
    .select()
    .from(scenarios)
    .where(eq(scenarios.userId, user.id))
    .orderBy(scenarios.startMonth, scenarios.name)
    .all()
    .map(({ userId, ...scenario }) => scenario);
}

export function getScenario(ctx: Context, user: UserRow, id: string): Scenario {
  const scenario = listScenarios(ctx, user).find((each) => each.id === id);
  return found(scenario, 'Cenário não encontrado.');
}

export function createScenario(ctx: Context, user: UserRow, input: NewScenario): Scenario {
  const scenario = { ...input, id: randomUUID() };
  ctx.commit(() => {
    ctx.db
      .insert(scenarios)
      .values({ ...scenario, userId: user.id })
      .run();
    noteAction(ctx, user);
  });
  return scenario;
}

export function changeScenario(
  ctx: Context,
  user: UserRow,
  id: string,
  changes: ScenarioChanges,
): Scenario {
  const scenario = { ...getScenario(ctx, user, id), ...changes };
  ctx.db.update(scenarios).set(scenario).where(eq(scenarios.id, id)).run();
  return scenario;
}

export function removeScenario(ctx: Context, user: UserRow, id: string): void {
  const scenario = getScenario(ctx, user, id);
  ctx.db.delete(scenarios).where(eq(scenarios.id, scenario.id)).run();
}
