import type { Budget } from '@foiquanto/contracts/budgets';
import { describeRemainder } from '@foiquanto/domain/budgets';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../../context.ts';
import { emit } from '../../../realtime.ts';
import { setBudget } from '../../budgets/budgets.ts';
import { findBudget, listBudgets } from '../../budgets/status.ts';
import { getCategory } from '../../categories/categories.ts';
import type { Reply } from '../message.ts';
import type { Turn } from '../turn.ts';
import { bullets } from '../wording.ts';

type Limit = Pick<Budget, 'categoryId' | 'limitCents'>;

const HOW_TO_SET = 'Para criar um, mande algo como "limite de 500 pra mercado".';

/** "Delivery: restam R$ 48,00 (R$ 252,00 de R$ 300,00)". */
function describe(ctx: Context, { user }: Turn, budget: Budget): string {
  const { name } = getCategory(ctx, user, budget.categoryId);
  const used = `${formatMoney(budget.spentCents)} de ${formatMoney(budget.limitCents)}`;
  return `${name}: ${describeRemainder(budget)} (${used})`;
}

export function applyLimit(
  ctx: Context,
  { user }: Turn,
  limit: Limit,
  limitBeforeCents: number | null,
): Reply {
  const budget = setBudget(ctx, user, limit);
  emit(ctx, user.id, 'data:changed');
  const { name } = getCategory(ctx, user, limit.categoryId);
  const agreed = `Combinado: até ${formatMoney(limit.limitCents)} por mês em ${name}.`;
  return {
    text: `${agreed} Neste mês, ${describeRemainder(budget)}.`,
    budget: { categoryId: limit.categoryId, limitBeforeCents },
  };
}

export function setLimit(
  ctx: Context,
  turn: Turn,
  categoryId: string | null,
  limitCents: number,
): Reply {
  if (categoryId === null) {
    return { text: `Não criei o orçamento, porque faltou a categoria. ${HOW_TO_SET}` };
  }
  const before = findBudget(ctx, turn.user, categoryId);
  return applyLimit(ctx, turn, { categoryId, limitCents }, before?.limitCents ?? null);
}

export function answerBudgetLeft(ctx: Context, turn: Turn, categoryId: string | null): Reply {
  if (categoryId !== null) {
    const budget = findBudget(ctx, turn.user, categoryId);
    if (budget) return { text: `Orçamento de ${describe(ctx, turn, budget)}.` };
    const { name } = getCategory(ctx, turn.user, categoryId);
    return { text: `${name} ainda não tem orçamento. ${HOW_TO_SET}` };
  }

  const lines = listBudgets(ctx, turn.user).map((budget) => describe(ctx, turn, budget));
  if (lines.length === 0) return { text: `Você ainda não tem orçamentos. ${HOW_TO_SET}` };
  return { text: bullets('Seus orçamentos neste mês:', lines) };
}
