import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { removeBudget } from '../budgets/budgets.ts';
import { findBudget } from '../budgets/status.ts';
import { raiseBudgetAlerts } from '../budgets/thresholds.ts';
import { cancelChallengeOn } from '../rewards/challenges.ts';
import { moveToCategory } from '../transactions/rows.ts';
import type { UserRow } from '../users/tables.ts';
import { getOwnCategory } from './categories.ts';
import { categories } from './tables.ts';

export function removeCategory(ctx: Context, user: UserRow, id: string): void {
  ctx.commit(() => {
    const fallbackId = FALLBACK_CATEGORY[getOwnCategory(ctx, user, id).type];
    const budget = findBudget(ctx, user, id);
    if (budget) removeBudget(ctx, user, budget.id);
    cancelChallengeOn(ctx, user, id);
    moveToCategory(ctx, user, id, fallbackId);
    ctx.db.delete(categories).where(eq(categories.id, id)).run();
    raiseBudgetAlerts(ctx, user, { categoryId: fallbackId });
  });
}
