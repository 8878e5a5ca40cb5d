import { readPieces } from '../pieces/read-pieces.ts';
import type { Sender } from '../reading.ts';
import { correctionOf, LATEST, saysSomething } from './correction.ts';
import { NOT } from './phrases/amendments.ts';
import { readMoneyQuestion } from './questions.ts';
import type { Amendment } from './request.ts';
import { newPrice, newPurpose, readValue } from './value.ts';
import { has, textOf, type Word } from './words.ts';

/** Words with no verb that are known to be a correction: "na verdade 45", "errei, farmácia". */
export function readFragment(words: Word[], sender: Sender): Amendment | null {
  const value = readValue(words, sender);
  const { details, loose } = value;
  if (loose.length === 0) return correctionOf({ subject: LATEST, details });
  return details.amountCents === null ? newPurpose(LATEST, value, sender) : newPrice(LATEST, value);
}

/** Nothing but when or how it was paid: "ontem", "no crédito", "em 3x". */
export function readAfterthought(words: Word[], sender: Sender): Amendment | null {
  // Nearly every entry passes through here, so one quick look turns those away.
  const pieces = readPieces(textOf(words), { ...sender, tense: 'past' });
  if (has(words, NOT) || pieces.some(({ amount }) => amount)) return null;

  // "Gastos de ontem" asks for a total.
  if (readMoneyQuestion(words, sender, false)) return null;

  const { details, loose } = readValue(words, sender);
  const added = { ...details, type: null };
  const isNews = loose.length > 0 || details.amountCents !== null || details.type === 'income';
  if (isNews || !saysSomething(added)) return null;
  return correctionOf({ subject: LATEST, details: added, canStandAlone: true });
}
