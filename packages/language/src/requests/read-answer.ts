import { readEntries } from '../entries/read-entries.ts';
import type { Sender } from '../reading.ts';
import { readDetails, readSubject } from './details.ts';
import { ORDINALS } from './phrases/amendments.ts';
import { NOT_YET, PADDING, YES } from './phrases/answers.ts';
import { REMIND } from './phrases/appointments.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import { BALANCE } from './phrases/questions.ts';
import type { Answer } from './request.ts';
import { has, MAX_REPLY_WORDS, opensWith, splitWords, trim, without } from './words.ts';

/** Null for a message that can answer nothing: a question of its own, or "ainda não paguei". */
export function readAnswer(text: string, sender: Sender): Answer | null {
  const words = splitWords(text);
  if (words.length > MAX_REPLY_WORDS) return null;
  const said = trim(words, COURTESIES);
  const isOtherRequest =
    opensWith(said, ASKING) || [BALANCE, BUDGET, REMIND].some((book) => has(words, book));
  if (isOtherRequest || has(words, NOT_YET)) return null;

  const gist = without(said, YES, PADDING);
  return {
    agrees: has(words, YES),
    transferKind: readEntries(text, sender)[0]?.transfer?.kind ?? null,
    details: readDetails(without(gist, ...ORDINALS.map(({ names }) => names)), sender),
    subject: readSubject(gist, sender),
  };
}
