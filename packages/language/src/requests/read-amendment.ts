import type { Sender } from '../reading.ts';
import { readAdjustment, readOrder } from './orders.ts';
import { readSubject } from './details.ts';
import { NOT, ONE_MORE, REGRETS, UNDO } from './phrases/amendments.ts';
import { REMIND } from './phrases/appointments.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import type { Amendment } from './request.ts';
import { readStatement } from './statements.ts';
import { after, has, MAX_REPLY_WORDS, opensWith, splitWords, trim, without } from './words.ts';

/** How people fix a typo in a chat: "*45". */
const STARRED = /^(?:\*[^*\s]+|[^*\s]+\*)$/;

/** Reads a message as undoing or correcting an earlier one. Quoting one makes that far likelier. */
export function readAmendment(text: string, sender: Sender, isQuoting: boolean): Amendment | null {
  const words = trim(splitWords(text), COURTESIES);
  if (words.length === 0 || words.length > MAX_REPLY_WORDS || opensWith(words, ASKING)) return null;

  const said = trim(without(words, REGRETS), COURTESIES);
  const order = trim(said, NOT);
  const undone = after(said, UNDO) ?? (text.includes(',') ? after(order, UNDO) : null);
  if (undone) return { kind: 'undo', subject: readSubject(undone, sender), canStandAlone: false };
  if ([BUDGET, REMIND, ONE_MORE].some((other) => has(words, other))) return null;

  const ordered = readAdjustment(said, sender) ?? readOrder(order, sender);
  if (ordered || text.includes('?')) return ordered;
  const admitsSlip = has(words, REGRETS) || STARRED.test(text.trim());
  return readStatement(said, sender, admitsSlip || isQuoting);
}
