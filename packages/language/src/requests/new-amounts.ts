import type { Sender } from '../reading.ts';
import { correctionOf, LATEST, NO_DETAILS } from './correction.ts';
import { looseWords, readDetails, readSubject } from './details.ts';
import {
  ADD,
  ADD_IF_BARE,
  FIELDS,
  INSTEAD,
  INTO,
  LESS,
  LINKING,
  MORE,
  NOT,
  ON_IT,
  PER_INSTALLMENT,
  PUT,
  SUBTRACT,
} from './phrases/amendments.ts';
import { POINTERS } from './phrases/common.ts';
import type { Amendment, Details } from './request.ts';
import { after, around, has, without, type Phrases, type Word } from './words.ts';

/** The "10" of "foi 10 a mais". */
function difference(words: Word[], direction: Phrases): Word[] | null {
  const sides = around(after(words, LINKING) ?? [], direction);
  return sides?.after.length === 0 ? sides.before : null;
}

/** "Soma mais 6 nesse", "tira 5 do táxi". */
export function readAdjustment(words: Word[], sender: Sender): Amendment | null {
  const taken = after(words, SUBTRACT) ?? difference(words, LESS);
  const addedIfBare = after(words, ADD_IF_BARE) ?? difference(words, MORE);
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
