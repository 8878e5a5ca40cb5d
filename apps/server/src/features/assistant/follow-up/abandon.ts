import { sharesWord } from '@foiquanto/language';
import type { Saved } from '../amending/saved.ts';
import type { Reply } from '../message.ts';
import { nameEntry } from '../wording.ts';
import { isAboutCorrection, type Question } from './question.ts';

/** The reply to an answer that does not help. There is never a second question. */
export function giveUp(question: Question): Reply {
  if (isAboutCorrection(question)) {
    return { text: 'Tudo bem, não mudei nada. Para corrigir, mande algo como "o uber foi 32".' };
  }
  if (question.about === 'appointment') {
    return { text: 'Tudo bem, não marquei nada. Mande algo como "dentista sexta às 15h".' };
  }
  return { text: 'Tudo bem, não anotei nada. Quando souber, mande algo como "mercado 85".' };
}

/** Says what a new message left behind, given what it saved. */
export function noteAbandoned(question: Question, saved: Saved[]): string {
  if (question.about === 'change') return '';
  if (question.about === 'record') return 'Não fiz a correção de antes.';

  const wasSaved = (name: string): boolean => saved.some(({ label }) => label.endsWith(name));
  if (question.about === 'appointment') {
    return wasSaved(question.title) ? '' : `Não marquei ${question.title}.`;
  }
  const { entry } = question.reported;
  const isLost = entry.description ? !wasSaved(entry.description) : entry.amountCents !== null;
  return isLost ? `Ficou sem anotar: ${nameEntry(entry)}.` : '';
}

/** Whether asking the next question would be asking about the same entry again. */
export function wouldLoop(open: Question, next: Question): boolean {
  if (!('reported' in open && 'reported' in next)) return false;
  const { description, amountCents } = next.reported.entry;
  if (description === '') return true;
  return amountCents === null && sharesWord(description, open.reported.entry.description);
}
