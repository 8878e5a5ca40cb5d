import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { OF_WORDS } from '../vocabulary/grammar.ts';
import { correctionOf } from './correction.ts';
import { labelOf, readSubject } from './details.ts';
import { CHANGE, EDIT, INTO, LINKING, NAME_FIELD, RESIZE } from './phrases/amendments.ts';
import type { Amendment } from './request.ts';
import { newPrice, newPurpose, readValue } from './value.ts';
import { after, around, has, opensWith, type Word } from './words.ts';

/** "Troca de óleo" and "muda de roseira por 15" open with nouns; "muda de uber pra táxi" does not. */
function followsNoun(rest: Word[], sender: Sender): boolean {
  if (!OF_WORDS.has(rest[0]?.key ?? '')) return false;
  const { words, amountCents } = readSubject(rest, sender);
  return words.length > 0 && (amountCents !== null || !has(rest, INTO));
}

/** "Muda pra lazer", "troca a data do uber pra ontem", "corrige: era 45". */
export function readOrder(words: Word[], sender: Sender): Amendment | null {
  const rest = after(words, CHANGE) ?? (has(words, INTO) ? after(words, RESIZE) : null);
  if (!rest || followsNoun(rest, sender)) return null;

  const sides = around(rest, INTO) ?? around(rest, LINKING) ?? { before: [], after: rest };
  const subject = readSubject(sides.before, sender);
  if (has(words, NAME_FIELD) && sides.after !== rest) {
    return correctionOf({ subject, description: labelOf(sides.after) || null });
  }

  const value = readValue(sides.after, sender);
  const { details } = value;
  const pricesThing =
    details.amountCents !== null && details.topic !== null && details.categoryId === null;
  if (pricesThing && opensWith(rest, INTO)) return newPurpose(subject, value, sender);
  if (pricesThing) return opensWith(words, EDIT) ? newPrice(subject, value) : null;

  // "Muda pra farmácia" means the category that a pharmacy is in.
  const categoryId =
    details.categoryId ?? findMentions(details.topic ?? '', sender, 'past').categoryKey;
  return correctionOf({ subject, details: { ...details, categoryId } });
}
