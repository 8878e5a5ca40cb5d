import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { BUDGET, BUDGET_LEFT, BUDGET_PADDING, NOT_A_BUDGET } from './phrases/budgets.ts';
import { ASKING } from './phrases/common.ts';
import type { Request } from './request.ts';
import { has, opensWith, textOf, without, type Word } from './words.ts';

/** "Limite de 500 pra mercado", "quanto ainda posso gastar com delivery?". */
export function readBudgetRequest(words: Word[], sender: Sender, isAsked: boolean): Request | null {
  const asksWhatIsLeft = has(words, BUDGET_LEFT);
  if (!asksWhatIsLeft && (!has(words, BUDGET) || has(words, NOT_A_BUDGET))) return null;

  const about = without(words, ASKING, BUDGET, BUDGET_LEFT, BUDGET_PADDING);
  const { amountsCents, ownCategoryId, categoryKey } = findMentions(textOf(about), sender, 'past');
  const categoryId = ownCategoryId ?? categoryKey;
  // The last amount is the new one in "muda o limite de 500 pra 600".
  const limitCents = amountsCents.at(-1);

  if (asksWhatIsLeft || isAsked) return { kind: 'budgetLeft', categoryId };
  if (limitCents !== undefined) return { kind: 'setBudget', categoryId, limitCents };
  const isHeading = opensWith(without(words, BUDGET_PADDING), BUDGET);
  return isHeading ? { kind: 'budgetLeft', categoryId } : null;
}
