import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { namedCategory } from './details.ts';
import {
  BUDGET,
  BUDGET_LEFT,
  BUDGET_PADDING,
  MAYBE_A_QUOTE,
  NOT_A_BUDGET,
} from './phrases/budgets.ts';
import { ASKING } from './phrases/common.ts';
import type { Request } from './request.ts';
import { has, opensWith, textOf, without, type Word } from './words.ts';

/** "Limite de 500 pra mercado", "quanto ainda posso gastar com delivery?". */
export function readBudgetRequest(words: Word[], sender: Sender, isAsked: boolean): Request | null {
  const asksWhatIsLeft = has(words, BUDGET_LEFT);
  if (!asksWhatIsLeft && (!has(words, BUDGET) || has(words, NOT_A_BUDGET))) return null;

  const about = without(words, ASKING, BUDGET, BUDGET_LEFT, BUDGET_PADDING);
  const mentions = findMentions(textOf(about), sender, 'past');
  const categoryId = mentions.ownCategoryId ?? mentions.categoryKey;
  // The last amount is the new one in "muda o limite de 500 pra 600".
  const limitCents = mentions.amountsCents.at(-1);

  if (asksWhatIsLeft || isAsked) return { kind: 'budgetLeft', categoryId };
  if (has(words, MAYBE_A_QUOTE) && namedCategory(mentions) === null) return null;
  if (limitCents !== undefined) return { kind: 'setBudget', categoryId, limitCents };
  const isHeading = opensWith(without(words, BUDGET_PADDING), BUDGET);
  return isHeading ? { kind: 'budgetLeft', categoryId } : null;
}
