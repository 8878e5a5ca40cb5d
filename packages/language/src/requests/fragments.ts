import { readPieces } from '../pieces/read-pieces.ts';
import type { Sender } from '../reading.ts';
import { correctionOf, LATEST, saysSomething } from './correction.ts';
import { NOT } from './phrases/amendments.ts';
import { readRequest } from './read-request.ts';
import type { Amendment } from './request.ts';
import { newPrice, newPurpose, readValue, type Value } from './value.ts';
import { has, textOf, type Word } from './words.ts';

/** Words with no verb that are known to be a correction: "na verdade 45", "errei, farmácia". */
export function readFragment(words: Word[], sender: Sender): Amendment | null {
  const value = readValue(words, sender);
  const { details, loose } = value;
  if (loose.length === 0) return correctionOf({ subject: LATEST, details });
  return details.amountCents === null ? newPurpose(LATEST, value, sender) : newPrice(LATEST, value);
}

/** "Com gasolina" after "gastei 50", or "saúde" after a record that went to Outros. */
function readMissingPurpose(value: Value, sender: Sender): Amendment | null {
  const trait = value.details.categoryId === null ? 'unnamed' : 'unsorted';
  const purpose = newPurpose({ ...LATEST, trait }, value, sender);
  return purpose && value.details.date === null ? { ...purpose, canStandAlone: true } : null;
}

/** Nothing but what the last message left out: "ontem", "no crédito", "em 3x", "com gasolina". */
export function readAfterthought(words: Word[], sender: Sender): Amendment | null {
  // Nearly every entry passes through here, so one quick look turns those away.
  const pieces = readPieces(textOf(words), { ...sender, tense: 'past' });
  if (has(words, NOT) || pieces.some(({ amount }) => amount)) return null;

  // "Gastos de ontem" asks for a total.
  if (readRequest(textOf(words), sender)) return null;

  const value = readValue(words, sender);
  const { details, loose } = value;
  if (details.amountCents !== null) return null;
  if (loose.length > 0) {
    return pieces.some(({ cue }) => cue) ? null : readMissingPurpose(value, sender);
  }

  const added = { ...details, type: null };
  if (!saysSomething(added)) return null;
  const trait = details.type === 'income' ? 'income' : undefined;
  return correctionOf({ subject: { ...LATEST, trait }, details: added, canStandAlone: true });
}
