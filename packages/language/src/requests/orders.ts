import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { OF_WORDS } from '../vocabulary/grammar.ts';
import { correctionOf, LATEST, NO_DETAILS } from './correction.ts';
import { labelOf, looseWords, readDetails, readSubject } from './details.ts';
import {
  ADD,
  ADD_IF_BARE,
  CHANGE,
  INTO,
  LINKING,
  NAME_FIELD,
  SUBTRACT,
} from './phrases/amendments.ts';
import { POINTERS } from './phrases/common.ts';
import type { Amendment } from './request.ts';
import { after, around, has, without, type Word } from './words.ts';

/** "Soma mais 6 nesse", "tira 5 do táxi". */
export function readAdjustment(words: Word[], sender: Sender): Amendment | null {
  const taken = after(words, SUBTRACT);
  const addedIfBare = after(words, ADD_IF_BARE);
  const rest = after(words, ADD) ?? addedIfBare ?? taken;
  if (!rest) return null;

  const value = without(rest, POINTERS);
  const { amountCents, accountIds, method, date } = readDetails(value, sender);
  const named = has(rest, POINTERS) ? [] : looseWords(value, sender);
  const isOtherMoney = accountIds.length > 0 || method !== null || date !== null;
  if (amountCents === null || isOtherMoney || (addedIfBare && named.length > 0)) return null;

  return correctionOf({
    subject: { ...LATEST, words: named },
    details: { ...NO_DETAILS, amountCents },
    sign: taken ? -1 : 1,
    canStandAlone: named.length > 0,
  });
}

/** "Muda pra lazer", "troca a data do uber pra ontem", "corrige: era 45". */
export function readOrder(words: Word[], sender: Sender): Amendment | null {
  const rest = after(words, CHANGE);
  if (!rest) return null;

  const sides = around(rest, INTO) ?? around(rest, LINKING) ?? { before: [], after: rest };
  const subject = readSubject(sides.before, sender);
  if (has(words, NAME_FIELD) && sides.after !== rest) {
    return correctionOf({ subject, description: labelOf(sides.after) || null });
  }

  const details = readDetails(sides.after, sender);
  // "Troca de óleo 200" and "muda de roseira por 15" open with nouns.
  const opensWithNoun = OF_WORDS.has(rest[0]?.key ?? '') && subject.words.length > 0;
  const namesThing = opensWithNoun || (details.topic !== null && details.categoryId === null);
  const hasPrice = details.amountCents !== null || (opensWithNoun && subject.amountCents !== null);
  if (namesThing && hasPrice) return null;

  // "Muda pra farmácia" means the category that a pharmacy is in.
  const categoryId =
    details.categoryId ?? findMentions(details.topic ?? '', sender, 'past').categoryKey;
  return correctionOf({
    subject,
    details: { ...details, categoryId },
    canStandAlone: opensWithNoun,
  });
}
