import type { Sender } from '../reading.ts';
import { readDetails, readSubject } from './details.ts';
import { NOT_YET, PADDING, YES } from './phrases/answers.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import type { Answer } from './request.ts';
import { has, opensWith, splitWords, trim, without } from './words.ts';

/** Null for a message that can answer nothing: a question of its own, or "ainda não paguei". */
export function readAnswer(text: string, sender: Sender): Answer | null {
  const words = splitWords(text);
  const said = trim(words, COURTESIES);
  if (opensWith(said, ASKING) || has(words, NOT_YET) || has(words, BUDGET)) return null;

  const gist = without(said, YES, PADDING);
  return {
    agrees: has(words, YES),
    details: readDetails(gist, sender),
    subject: readSubject(gist, sender),
  };
}
