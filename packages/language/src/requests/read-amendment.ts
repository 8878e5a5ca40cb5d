import type { Sender } from '../reading.ts';
import { readSubject } from './details.ts';
import { readAfterthought, readFragment } from './fragments.ts';
import { readAdjustment, readOrder } from './orders.ts';
import { LINKING, NOT, ONE_MORE, REGRETS, UNDO } from './phrases/amendments.ts';
import { REMIND } from './phrases/appointments.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import type { Amendment } from './request.ts';
import { readStatement } from './statements.ts';
import {
  after,
  has,
  MAX_REPLY_WORDS,
  opensWith,
  splitWords,
  trim,
  without,
  type Word,
} from './words.ts';

/** How people fix a typo in a chat: "*45", "45*", "não, 45". */
const RETYPED = [
  /^\*[^*\s]+$/,
  /^[^*\s]+\*$/,
  /^(?:n[aã]o|op[sa]|desculpa),? (?:r\$ ?)?\d[\d.,]*$/i,
];

/** In the middle, a regret mends the message itself: "gastei 210, ou melhor, 220". */
function ownsUp(words: Word[]): boolean {
  const said = trim(words, NOT);
  return trim(said, REGRETS).length < said.length;
}

/** Reads a message as undoing or correcting an earlier one. Quoting one makes that far likelier. */
export function readAmendment(text: string, sender: Sender, isQuoting: boolean): Amendment | null {
  const words = trim(splitWords(text), COURTESIES);
  if (words.length === 0 || words.length > MAX_REPLY_WORDS || opensWith(words, ASKING)) return null;

  const said = trim(without(words, REGRETS), COURTESIES);
  const order = trim(said, NOT);
  // Only the comma tells "não, apaga" from "não apaga".
  const undone = after(said, UNDO) ?? (text.includes(',') ? after(order, UNDO) : null);
  if (undone) return { kind: 'undo', subject: readSubject(undone, sender), canStandAlone: false };
  if ([BUDGET, REMIND, ONE_MORE].some((other) => has(words, other))) return null;

  const ordered = readAdjustment(said, sender) ?? readOrder(order, sender);
  if (ordered || text.includes('?')) return ordered;

  const isDeclared = isQuoting || ownsUp(words) || RETYPED.some((shape) => shape.test(text.trim()));
  if (has(said, LINKING)) return readStatement(said, sender, isDeclared);
  return isDeclared ? readFragment(said, sender) : readAfterthought(said, sender);
}
