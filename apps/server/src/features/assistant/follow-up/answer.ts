import { namesRecord, type Amendment, type Complaint } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { amend } from '../amending/amend.ts';
import { correctTransactions } from '../amending/correct.ts';
import { savedBy, select } from '../amending/saved.ts';
import { findExchange } from '../exchanges.ts';
import { confirmSaved } from '../recording/confirmation.ts';
import { saveEntry } from '../recording/save.ts';
import { scheduleAppointment } from '../requests/appointments.ts';
import type { Outcome, Turn } from '../turn.ts';
import { giveUp } from './abandon.ts';
import { completeEntry } from './complete.ts';
import type { OpenQuestion, Question } from './question.ts';

/** "Desfazer" or "foi ontem" right after a question is about it, not about a record from before. */
function amendsQuestion(ctx: Context, turn: Turn, question: OpenQuestion): Amendment | null {
  const asking = findExchange(ctx, turn.user, question.messageId)?.reply;
  if (question.about === 'change' || asking?.transactionIds) return null;
  const amendment = ctx.reader.readAmendment(turn.text, turn.sender, false);
  return amendment?.subject.words.length === 0 && !amendment.subject.trait ? amendment : null;
}

/** After "o uber tá errado" a bare "32" is a correction, as it would be in a quote. */
function takeChange(ctx: Context, turn: Turn, { subject, field = '' }: Complaint): Outcome | null {
  const amendment = ctx.reader.readAmendment(`${field} ${turn.text}`, turn.sender, true);
  if (!amendment || amendment.kind === 'unclear' || namesRecord(amendment.subject)) return null;
  // "Paguei a luz" moves on to another entry, where "era luz" would rename this one.
  const hasTopic = amendment.kind === 'correction' && amendment.details.topic !== null;
  if (hasTopic && !ctx.reader.readAmendment(turn.text, turn.sender, false)) return null;
  return amend(ctx, turn, { ...amendment, subject, canStandAlone: false });
}

/** Title and answer are read as the one request that they would have made. */
function takeWhen(ctx: Context, turn: Turn, title: string): Outcome | null {
  const request = ctx.reader.readRequest(`lembrete ${title} ${turn.text}`, turn.sender);
  if (request?.kind !== 'appointment' || request.title !== title) return null;
  const outcome = scheduleAppointment(ctx, turn, request);
  return outcome.question ? null : outcome;
}

function applyAnswer(ctx: Context, turn: Turn, question: Question): Outcome | null {
  if (question.about === 'change') return takeChange(ctx, turn, question.complaint);
  if (question.about === 'appointment') return takeWhen(ctx, turn, question.title);

  const answer = ctx.reader.readAnswer(turn.text, turn.sender);
  if (!answer) return null;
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

  const amendment = amendsQuestion(ctx, turn, question);
  if (amendment?.kind === 'undo') return giveUp(question);
  return applyAnswer(ctx, turn, question) ?? (amendment && giveUp(question));
}
