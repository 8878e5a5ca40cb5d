import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { readSubject } from './details.ts';
import { readAfterthought, readFragment } from './fragments.ts';
import { isFlatNo, withoutManner } from './manner.ts';
import { readAdjustment, readInstallmentPrice, readReplacement } from './new-amounts.ts';
import { readOrder } from './orders.ts';
import {
  CORRECTING,
  IS_WRONG,
  LINKING,
  NOT,
  ONE_MORE,
  REGRETS,
  SECOND_THOUGHTS,
} from './phrases/amendments.ts';
import { REMIND } from './phrases/appointments.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import { readWholeRemark } from './remarks.ts';
import type { Amendment } from './request.ts';
import { readStatement } from './statements.ts';
import { readUndo } from './undo.ts';
import { numberedFieldIn, withUnit } from './units.ts';
import {
  around,
  has,
  MAX_REPLY_WORDS,
  opensWith,
  splitWords,
  textOf,
  trim,
  without,
  type Word,
} from './words.ts';

/** How people fix a typo in a chat: "*45", "uber 45*", "ops, 45", "40 não, 45". */
const RETYPED = [
  /^\*[^*\s][^*]*$/,
  /^[^*]*[^*\s]\*$/,
  /^(?:(?:n[aã]o|op[sa]|eita|desculp[ae]|foi mal|ali[aá]s),? )+(?:r\$ ?)?\d[\d.,]*(?: reais)?$/i,
  /^\d[\d.,]* (?:n[aã]o,|e n[aã]o) \d[\d.,]*$/i,
];

function ownsUp(words: Word[]): boolean {
  const said = trim(words, NOT);
  return (isFlatNo(words[0]) && said.length > 0) || trim(said, REGRETS).length < said.length;
}

/** "Também foi 20" is more to record, where "esse também foi no inter" is not. */
function tellsOfAnother(words: Word[], sender: Sender): boolean {
  if (!has(words, ONE_MORE)) return false;
  const { amountsCents, categoryKey } = findMentions(textOf(words), sender, 'past');
  return !has(words, LINKING) || amountsCents.length > 0 || categoryKey !== null;
}

/** "O uber tá errado", with no word on what would be right. */
function readComplaint(words: Word[], sender: Sender): Amendment | null {
  if (around(words, IS_WRONG)?.after.length !== 0) return null;
  const said = without(words, REGRETS, NOT);
  if (has(said, LINKING)) return null;
  const subject = readSubject(said, sender);
  return { kind: 'unclear', subject, canStandAlone: subject.words.length > 0 };
}

function gistOf(words: Word[]): Word[] {
  return withUnit(trim(without(words, REGRETS), COURTESIES));
}

function readCorrection(
  text: string,
  words: Word[],
  sender: Sender,
  isQuoting: boolean,
): Amendment | null {
  const said = gistOf(words);
  if (has(said, BUDGET) || has(said, REMIND) || tellsOfAnother(said, sender)) return null;

  const order = isFlatNo(said[0]) ? said.slice(1) : said;
  const ordered =
    readAdjustment(order, sender) ??
    readReplacement(order, sender) ??
    readOrder(trim(order, NOT), sender);
  if (ordered || text.includes('?')) return ordered;

  const told = readComplaint(words, sender) ?? readInstallmentPrice(said, sender);
  if (told) return told;

  const isDeclared = isQuoting || ownsUp(words) || RETYPED.some((shape) => shape.test(text.trim()));
  if (!isDeclared && has(words, SECOND_THOUGHTS) && !has(words, CORRECTING)) return null;
  if (has(said, LINKING)) return readStatement(said, sender, isDeclared);
  return isDeclared ? readFragment(said, sender) : readAfterthought(said, sender);
}

/** Reads a message as undoing or correcting an earlier one. Quoting one makes that far likelier. */
export function readAmendment(text: string, sender: Sender, isQuoting: boolean): Amendment | null {
  const all = splitWords(text);
  if (all.length > MAX_REPLY_WORDS || readWholeRemark(all)) return null;
  const words = withoutManner(all);
  if (words.length === 0 || opensWith(words, ASKING)) return null;

  const amendment =
    readUndo(gistOf(words), sender) ?? readCorrection(text, words, sender, isQuoting);
  if (amendment?.kind !== 'unclear') return amendment;
  return { ...amendment, field: numberedFieldIn(words)?.name };
}
