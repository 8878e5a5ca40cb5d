import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { OF_WORDS } from '../vocabulary/grammar.ts';
import { correctionOf, LATEST, NO_DETAILS } from './correction.ts';
import { labelOf, looseWords, readDetails, readSubject } from './details.ts';
import {
  ADD,
  ADD_IF_BARE,
  CHANGE,
  EDIT,
  FIELDS,
  INSTEAD,
  INTO,
  LINKING,
  NAME_FIELD,
  NOT,
  ON_IT,
  PER_INSTALLMENT,
  PUT,
  RESIZE,
  SUBTRACT,
} from './phrases/amendments.ts';
import { POINTERS } from './phrases/common.ts';
import type { Amendment, Details } from './request.ts';
import { newPrice, newPurpose, readValue } from './value.ts';
import { after, around, has, opensWith, without, type Word } from './words.ts';

/** "Soma mais 6 nesse", "tira 5 do táxi". */
export function readAdjustment(words: Word[], sender: Sender): Amendment | null {
  const taken = after(words, SUBTRACT);
  const addedIfBare = after(words, ADD_IF_BARE);
  const rest = after(words, ADD) ?? addedIfBare ?? taken;
  if (!rest || has(rest, INTO)) return null;

  const value = without(rest, POINTERS);
  const { amountCents, accountIds, method, date } = readDetails(value, sender);
  const named = has(rest, ON_IT) ? [] : looseWords(value, sender);
  const isOtherMoney = accountIds.length > 0 || method !== null || date !== null;
  if (amountCents === null || isOtherMoney || (addedIfBare && named.length > 0)) return null;

  return correctionOf({
    subject: { ...LATEST, words: named },
    details: { ...NO_DETAILS, amountCents },
    amountIs: taken ? 'taken' : 'added',
    canStandAlone: named.length > 0,
  });
}

/** The amount, when the words say nothing else. */
function bareAmount(words: Word[], sender: Sender): Details | null {
  if (looseWords(words, sender).length > 0) return null;
  const details = readDetails(words, sender);
  return details.amountCents === null ? null : details;
}

/** "Coloca 25 em vez de 22", "bota 25 no lugar". */
export function readReplacement(words: Word[], sender: Sender): Amendment | null {
  const sides = around(after(words, PUT) ?? [], INSTEAD);
  const details = sides && bareAmount(sides.before, sender);
  return details && correctionOf({ subject: readSubject(sides.after, sender), details });
}

/** "Cada parcela é 150", "150 por mês". */
export function readInstallmentPrice(words: Word[], sender: Sender): Amendment | null {
  if (!has(words, PER_INSTALLMENT)) return null;
  const details = bareAmount(without(words, PER_INSTALLMENT, LINKING, NOT, FIELDS), sender);
  // "12x de 150 por mês" gives the total already.
  if (details?.installments !== null) return null;
  const subject = { ...LATEST, trait: 'inInstallments' } as const;
  return correctionOf({ subject, details, amountIs: 'perInstallment', canStandAlone: true });
}

/** "Muda pra lazer", "troca a data do uber pra ontem", "corrige: era 45". */
export function readOrder(words: Word[], sender: Sender): Amendment | null {
  const rest = after(words, CHANGE) ?? (has(words, INTO) ? after(words, RESIZE) : null);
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
  if (namesThing && hasPrice) {
    const value = readValue(sides.after, sender);
    if (opensWith(rest, INTO)) return newPurpose(subject, value, sender);
    return opensWith(words, EDIT) ? newPrice(subject, value) : null;
  }

  // "Muda pra farmácia" means the category that a pharmacy is in.
  const categoryId =
    details.categoryId ?? findMentions(details.topic ?? '', sender, 'past').categoryKey;
  return correctionOf({
    subject,
    details: { ...details, categoryId },
    canStandAlone: opensWithNoun,
  });
}
