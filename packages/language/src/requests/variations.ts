import type { Sender } from '../reading.ts';
import { looseWords } from './details.ts';
import { MOVING_VERBS } from './phrases/common.ts';
import { WHAT_ABOUT } from './phrases/questions.ts';
import { periodIn, readScope } from './questions.ts';
import type { Request, Scope } from './request.ts';
import { after, has, type Word } from './words.ts';

/** Only the parts of a scope that the words give. */
function changesTo(scope: Scope): Partial<Scope> {
  const { period, categoryId, topic, accountIds, onCards, side } = scope;
  return {
    ...(period !== null && { period }),
    ...((categoryId !== null || topic !== null) && { categoryId, topic }),
    ...((accountIds.length > 0 || onCards || side !== 'all') && { accountIds, onCards, side }),
  };
}

function vary(previous: Request, words: Word[], sender: Sender): Request | null {
  if (previous.kind === 'agenda') {
    const period = periodIn(words, sender, 'future');
    return period && { ...previous, period };
  }
  const changes = changesTo(readScope(words, sender));
  if (previous.kind === 'budgetLeft') {
    return changes.categoryId ? { ...previous, categoryId: changes.categoryId } : null;
  }
  if (!('scope' in previous) || Object.keys(changes).length === 0) return null;

  const scope = { ...previous.scope, ...changes };
  // A balance is of accounts alone, and an overview is of every category.
  if (previous.kind === 'balance' && !changes.accountIds) return null;
  if (previous.kind === 'overview' && 'topic' in changes) {
    return { kind: 'total', type: 'expense', scope };
  }
  return { ...previous, scope };
}

/** "E ontem?" and "e com uber?" ask the previous question again, with one part changed. */
export function readVariation(
  words: Word[],
  sender: Sender,
  isAsked: boolean,
  previous: Request,
): Request | null {
  const rest = after(words, WHAT_ABOUT);
  const loose = looseWords(rest ?? words, sender);
  // "E paguei a luz" tells of a payment.
  const isBrief = isAsked || (loose.length <= 1 && !has(words, MOVING_VERBS));
  const continues = rest ? isBrief : loose.length === 0;
  return continues ? vary(previous, rest ?? words, sender) : null;
}
