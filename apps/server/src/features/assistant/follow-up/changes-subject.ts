import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import { sharesWord, type Answer, type Entry } from '@foiquanto/language';
import type { Gap } from './question.ts';

function isSorted({ categoryKey }: Entry): boolean {
  return categoryKey !== FALLBACK_CATEGORY.expense && categoryKey !== FALLBACK_CATEGORY.income;
}

function hasOtherPurpose(open: Entry, { purpose, entries }: Answer): boolean {
  if (purpose !== null && !sharesWord(purpose, open.description)) return true;
  return entries.some((own) => {
    if (own.transfer) return own.transfer.kind !== open.transfer?.kind;
    const isPriced = own.amountCents !== null && own.doubt === null;
    return isPriced && isSorted(own) && isSorted(open) && own.categoryKey !== open.categoryKey;
  });
}

function hasOtherDirection({ type, doubt }: Entry, { details, entries }: Answer): boolean {
  if (doubt?.about === 'direction' || type === 'transfer') return false;
  // An expense is what the reader assumes, so only its reading of income tells anything.
  const isIncome = entries.some((own) => own.type === 'income' && own.doubt === null);
  return (isIncome ? 'income' : (details.type ?? type)) !== type;
}

/**
 * A number that follows other words counts only where the whole sentence reads the same way.
 * "Quero juntar 3000" does not, nor does "venceu ontem mas só paguei hoje, 188".
 */
function readsOtherwise(open: Entry, { details, preamble, entries }: Answer): boolean {
  const isBare = preamble.every((word) => sharesWord(word, open.description));
  if (isBare || details.amountCents === null) return false;
  const [own, ...others] = entries;
  if (!own || others.length > 0) return true;
  return own.amountCents !== details.amountCents || own.date !== (details.date ?? own.date);
}

/** "Uber 20" or "recebi 200" is no answer about the electricity bill. */
export function changesSubject({ about, reported: { entry } }: Gap, answer: Answer): boolean {
  const amountCents = answer.details.amountCents ?? entry.amountCents;
  return (
    (about !== 'amount' && amountCents !== entry.amountCents) ||
    hasOtherPurpose(entry, answer) ||
    hasOtherDirection(entry, answer) ||
    readsOtherwise(entry, answer)
  );
}
