import type { CategoryType } from '@foiquanto/domain/categories';
import { readEntries } from '../entries/read-entries.ts';
import { findMentions } from '../mentions.ts';
import { readPieces } from '../pieces/read-pieces.ts';
import type { Sender } from '../reading.ts';
import { looseWords, readDetails, readSubject } from './details.ts';
import { withoutManner } from './manner.ts';
import { NOT, ORDINALS } from './phrases/amendments.ts';
import { CAME_IN, NOT_YET, PADDING, WENT_OUT, YES } from './phrases/answers.ts';
import { REMIND } from './phrases/appointments.ts';
import { BUDGET } from './phrases/budgets.ts';
import { ASKING, GLUE, MOVING_VERBS } from './phrases/common.ts';
import { BALANCE } from './phrases/questions.ts';
import type { Answer } from './request.ts';
import {
  has,
  MAX_REPLY_WORDS,
  opensWith,
  splitWords,
  textOf,
  trim,
  without,
  type Word,
} from './words.ts';

function hintedDirection(words: Word[]): CategoryType | null {
  if (has(words, WENT_OUT)) return 'expense';
  return has(words, CAME_IN) ? 'income' : null;
}

function preambleOf(words: Word[], sender: Sender): string[] {
  const pieces = readPieces(textOf(words), { ...sender, tense: 'past' });
  const amountAt = pieces.findIndex(({ amount, key }) => amount ?? /^\d+$/.test(key));
  const telling = pieces
    .slice(0, Math.max(0, amountAt))
    .filter(({ kind, cue }) => kind === 'word' && cue !== 'plain')
    .flatMap(({ text }) => splitWords(text));
  return without(telling, GLUE, MOVING_VERBS).map(({ key }) => key);
}

/** Null for a message that can answer nothing, such as a question of its own. */
export function readAnswer(text: string, sender: Sender): Answer | null {
  const words = splitWords(text);
  if (words.length > MAX_REPLY_WORDS) return null;
  const said = withoutManner(words);
  if (opensWith(said, ASKING) || [BALANCE, BUDGET, REMIND].some((book) => has(words, book))) {
    return null;
  }

  const gist = without(trim(said, YES), PADDING);
  // "Uns 380?" is a guess, and "380 é muito?" a question.
  if (text.includes('?') && looseWords(gist, sender).length > 0) return null;

  const details = readDetails(without(gist, ...ORDINALS.map(({ names }) => names)), sender);
  const entries = readEntries(text, sender);
  const isKnownThing = findMentions(details.topic ?? '', sender, 'past').categoryKey !== null;
  return {
    agrees: !opensWith(said, NOT) && (has(words, YES) || details.type !== null),
    direction: details.type ?? hintedDirection(words),
    isUnpaid: has(words, NOT_YET),
    mayBeTwoAmounts: /\d e \d/i.test(text),
    preamble: preambleOf(gist, sender),
    purpose: isKnownThing || entries.some(({ description }) => description) ? details.topic : null,
    entries,
    details,
    subject: readSubject(gist, sender),
  };
}
