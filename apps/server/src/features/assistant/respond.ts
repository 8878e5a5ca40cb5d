import type { Amendment, Entry, Request } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import { amend } from './amending/amend.ts';
import { applyEdits } from './amending/correct.ts';
import { savedBy } from './amending/saved.ts';
import { undo } from './amending/undo.ts';
import { readTap } from './buttons.ts';
import { CONVERSATION_GAP_MS } from './conversations.ts';
import { ageOf, findExchange, previousExchange } from './exchanges.ts';
import { giveUp, noteAbandoned, wouldLoop } from './follow-up/abandon.ts';
import { takeAnswer } from './follow-up/answer.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import type { Reply } from './message.ts';
import { recordEntries, recordReceipt } from './recording/record.ts';
import { serveRequest } from './requests/serve.ts';
import type { Outcome, Turn } from './turn.ts';
import { paragraphs } from './wording.ts';

const NOT_UNDERSTOOD: Reply = {
  text: 'Não entendi, então não anotei nada. Mande algo como "paguei 150 de luz", ou "ajuda".',
};

const STALE_BUTTON: Reply = {
  text: 'Esse botão não vale mais, então não anotei nada. Mande de novo, como "mercado 85".',
};

function isSure({ amountCents, doubt }: Entry): boolean {
  return amountCents !== null && doubt === null;
}

function amendmentIn(ctx: Context, turn: Turn, entries: Entry[]): Amendment | null {
  const { quotedId } = turn.message;
  const quoted = quotedId === undefined ? undefined : findExchange(ctx, turn.user, quotedId);
  const isQuoting = savedBy(ctx, turn.user, quoted?.reply ?? {}).length > 0;
  const amendment = ctx.reader.readAmendment(turn.text, turn.sender, isQuoting);
  if (!amendment || !entries.some(isSure)) return amendment;
  // The first message of a thread has nothing to amend.
  return previousExchange(ctx, turn) ? amendment : null;
}

function previousRequest(ctx: Context, turn: Turn): Request | undefined {
  const last = previousExchange(ctx, turn);
  return last && ageOf(last, turn) < CONVERSATION_GAP_MS ? last.reply.request : undefined;
}

/** Null when the words mean nothing to the assistant. */
function respondToWords(ctx: Context, turn: Turn): Outcome | null {
  const entries = ctx.reader.readEntries(turn.text, turn.sender);
  const amendment = amendmentIn(ctx, turn, entries);
  const amended = amendment && amend(ctx, turn, amendment);
  if (amended) return amended;
  if (entries.some(isSure)) return recordEntries(ctx, turn, entries);

  const request = ctx.reader.readRequest(turn.text, turn.sender, previousRequest(ctx, turn));
  if (request) return { ...serveRequest(ctx, turn, request), request };
  return entries.length > 0 ? recordEntries(ctx, turn, entries) : null;
}

function abandoning(
  ctx: Context,
  turn: Turn,
  question: OpenQuestion | null,
  outcome: Outcome,
): Outcome {
  if (!question) return outcome;
  const note = noteAbandoned(question, savedBy(ctx, turn.user, outcome));
  return { ...outcome, text: paragraphs(note, outcome.text) };
}

function respondToText(ctx: Context, turn: Turn, question: OpenQuestion | null): Outcome {
  if (!question) return respondToWords(ctx, turn) ?? NOT_UNDERSTOOD;

  const answered = takeAnswer(ctx, turn, question);
  if (answered) return answered;
  const outcome = respondToWords(ctx, turn);
  if (!outcome) return giveUp(question);
  const asksAgain = outcome.question && wouldLoop(question, outcome.question);
  return asksAgain && !outcome.transactionIds
    ? giveUp(question)
    : abandoning(ctx, turn, question, outcome);
}

/** A confirmation's buttons act like the app's card: at any time, and leaving a question open. */
function respondToTap(
  ctx: Context,
  turn: Turn,
  buttonId: string,
  question: OpenQuestion | null,
): Outcome {
  const tap = readTap(buttonId);
  if (tap?.action === 'undo') {
    const confirmed = findExchange(ctx, turn.user, tap.messageId)?.reply ?? {};
    return { ...undo(ctx, turn, savedBy(ctx, turn.user, confirmed)), question };
  }
  if (tap?.action === 'category') {
    const edit = { id: tap.transactionId, changes: { categoryId: tap.categoryId } };
    return { ...applyEdits(ctx, turn, [edit]), question };
  }
  const text = tap && tap.questionId === question?.id && question.quickReplies[tap.choice];
  if (!text) return { ...STALE_BUTTON, question };
  const message = { ...turn.message, quotedId: undefined };
  return respondToText(ctx, { ...turn, message, text }, question);
}

export function respond(ctx: Context, turn: Turn, question: OpenQuestion | null): Outcome {
  const { content } = turn.message;
  if (content.kind === 'button') return respondToTap(ctx, turn, content.buttonId, question);
  if (content.kind === 'receipt') {
    return abandoning(ctx, turn, question, recordReceipt(ctx, turn, content));
  }
  return respondToText(ctx, turn, question);
}
