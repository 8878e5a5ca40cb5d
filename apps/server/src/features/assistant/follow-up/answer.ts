import { sharesWord, type Answer } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { correctTransactions } from '../amending/correct.ts';
import { savedBy, select } from '../amending/saved.ts';
import { findExchange } from '../exchanges.ts';
import type { Reply } from '../message.ts';
import { confirmSaved } from '../recording/confirmation.ts';
import { saveEntry } from '../recording/save.ts';
import { scheduleAppointment } from '../requests/appointments.ts';
import type { Outcome, Turn } from '../turn.ts';
import { nameEntry } from '../wording.ts';
import { completeEntry } from './complete.ts';
import type { OpenQuestion, Question } from './question.ts';

/** The reply to an answer that does not help. There is never a second question. */
export function giveUp({ about }: Question): Reply {
  if (about === 'record') {
    return { text: 'Tudo bem, não mudei nada. Para corrigir, mande algo como "o uber foi 32".' };
  }
  if (about === 'appointment') {
    return { text: 'Tudo bem, não marquei nada. Mande algo como "dentista sexta às 15h".' };
  }
  return { text: 'Tudo bem, não anotei nada. Quando souber, mande algo como "mercado 85".' };
}

/** Says what a new message left behind. */
export function noteAbandoned(question: Question): string {
  if (question.about === 'record') return 'Não fiz a correção de antes.';
  if (question.about === 'appointment') return `Não marquei ${question.title}.`;
  const { entry } = question.reported;
  const saidNothing = entry.description === '' && entry.amountCents === null;
  return saidNothing ? '' : `Ficou sem anotar: ${nameEntry(entry)}.`;
}

/** Whether asking the next question would be asking about the same entry again. */
export function wouldLoop(open: Question, next: Question): boolean {
  if (!('reported' in open && 'reported' in next)) return false;
  const { description, amountCents } = next.reported.entry;
  if (description === '') return true;
  return amountCents === null && sharesWord(description, open.reported.entry.description);
}

/** "Desfazer" right after a question drops the question, not a record from before it. */
function takesItBack(ctx: Context, turn: Turn, question: OpenQuestion): boolean {
  const amendment = ctx.reader.readAmendment(turn.text, turn.sender, false);
  if (amendment?.kind !== 'undo' || amendment.subject.words.length > 0) return false;
  return !findExchange(ctx, turn.user, question.messageId)?.reply.transactionIds;
}

function applyAnswer(ctx: Context, turn: Turn, question: Question, answer: Answer): Outcome | null {
  if (question.about === 'appointment') {
    const { comingDate: date, time, topic, amountCents } = answer.details;
    if ((date === null && time === null) || topic !== null || amountCents !== null) return null;
    return scheduleAppointment(ctx, turn, {
      kind: 'appointment',
      title: question.title,
      date,
      time,
    });
  }

  if (question.about === 'record') {
    const [chosen, ...others] = select(savedBy(ctx, turn.user, question), answer.subject);
    if (chosen?.kind !== 'transaction' || others.length > 0) return null;
    return correctTransactions(ctx, turn, [chosen.transaction], question.correction);
  }

  const entry = completeEntry(ctx, turn, question, answer);
  if (!entry) return null;
  return confirmSaved(ctx, turn, [saveEntry(ctx, turn.user, { ...question.reported, entry })]);
}

/** Null when the message is no answer to the question. */
export function takeAnswer(ctx: Context, turn: Turn, question: OpenQuestion): Outcome | null {
  const { quotedId = question.messageId } = turn.message;
  if (quotedId !== question.messageId) return null;

  if (takesItBack(ctx, turn, question)) return giveUp(question);
  const answer = ctx.reader.readAnswer(turn.text, turn.sender);
  return answer && applyAnswer(ctx, turn, question, answer);
}
