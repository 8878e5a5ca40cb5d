import { randomUUID } from 'node:crypto';
import {
  newBudgetSchema,
  type Budget,
  type BudgetChanges,
  type NewBudget,
} from '@foiquanto/contracts/budgets';
import { monthOf } from '@foiquanto/domain/calendar';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { found, Refusal } from '../../refusal.ts';
import { validate } from '../../validate.ts';
import { getCategory } from '../categories/categories.ts';
import { rewardBudget } from '../rewards/earn.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { listBudgets, withSpend } from './status.ts';
import { budgets } from './tables.ts';
import { checkThresholds } from './thresholds.ts';

export function getBudget(ctx: Context, user: UserRow, id: string): Budget {
  const budget = listBudgets(ctx, user).find((each) => each.id === id);
  return found(budget, 'Orçamento não encontrado.');
}

/** Creates the category's budget, or changes the one that it has. */
export function setBudget(ctx: Context, user: UserRow, input: NewBudget): Budget {
  const { month, ...fields } = validate(newBudgetSchema, input);
  if (month !== undefined && month !== monthOf(todayOf(ctx, user))) {
    throw new Refusal('invalid', 'Um orçamento começa sempre no mês atual.', 'month');
  }
  if (getCategory(ctx, user, fields.categoryId).type !== 'expense') {
    throw new Refusal('invalid', 'Só categorias de despesa têm orçamento.', 'categoryId');
  }

  return ctx.commit(() => {
    const newId = randomUUID();
    const row = ctx.db
      .insert(budgets)
      .values({ ...fields, id: newId, userId: user.id })
      .onConflictDoUpdate({ target: [budgets.userId, budgets.categoryId], set: fields })
      .returning()
      .get();
    if (row.id === newId) rewardBudget(ctx, user, row.categoryId);
    checkThresholds(ctx, user, row);
    return withSpend(ctx, user, row);
  });
}

export function changeBudget(
  ctx: Context,
  user: UserRow,
  id: string,
  changes: BudgetChanges,
): Budget {
  const { categoryId, limitCents } = getBudget(ctx, user, id);
  if (changes.categoryId && changes.categoryId !== categoryId) {
    throw new Refusal('invalid', 'Para outra categoria, crie outro orçamento.', 'categoryId');
  }
  return setBudget(ctx, user, { categoryId, limitCents, ...changes });
}

export function removeBudget(ctx: Context, user: UserRow, id: string): void {
  const budget = getBudget(ctx, user, id);
  ctx.db.delete(budgets).where(eq(budgets.id, budget.id)).run();
}
