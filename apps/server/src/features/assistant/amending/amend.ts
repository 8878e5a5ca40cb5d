import { MINUTE_MS } from '@foiquanto/domain/time';
import { namesRecord, type Amendment } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { CONVERSATION_GAP_MS } from '../conversations.ts';
import { ageOf, earlierExchanges, findExchange } from '../exchanges.ts';
import { ask } from '../follow-up/question.ts';
import type { Reply } from '../message.ts';
import type { ExchangeRow } from '../tables.ts';
import { showsCards, type Outcome, type Turn } from '../turn.ts';
import { correct } from './correct.ts';
import { savedBy, select, type Saved } from './saved.ts';
import { undo } from './undo.ts';

const AMEND_WINDOW_MS = 10 * MINUTE_MS;
const LOOKBACK = 50;

const NOTHING_TO_CHANGE: Reply = { text: 'Isso não muda o que anotei, então ficou como estava.' };

const WHAT_IS_RIGHT =
  'Como deve ficar? Diga um registro por vez: "era 45", "foi ontem" ou "muda pra lazer".';

interface Target {
  saved: Saved[];
  /** A quoted confirmation never grows old. */
  ageMs: number;
}

/** A bare "ontem" speaks of a record only straight after it, not after a question about totals. */
function lookbackFor({ subject, canStandAlone }: Amendment): number {
  return canStandAlone && !namesRecord(subject) ? 1 : LOOKBACK;
}

function exchangesInReach(ctx: Context, turn: Turn, amendment: Amendment): ExchangeRow[] {
  const { quotedId } = turn.message;
  if (quotedId === undefined) return earlierExchanges(ctx, turn, lookbackFor(amendment));
  const quoted = findExchange(ctx, turn.user, quotedId);
  return quoted ? [quoted] : [];
}

function isAboutRecord({ transactionIds, appointmentId, budget, awaitsDetail }: Reply): boolean {
  return Boolean(transactionIds ?? appointmentId ?? budget ?? awaitsDetail);
}

function findTarget(ctx: Context, turn: Turn, amendment: Amendment): Target | null {
  const correctsLatest = amendment.kind !== 'undo' && !namesRecord(amendment.subject);
  for (const exchange of exchangesInReach(ctx, turn, amendment)) {
    const saved = select(savedBy(ctx, turn.user, exchange.reply), amendment.subject);
    const ageMs = turn.message.quotedId === undefined ? ageOf(exchange, turn) : 0;
    if (saved.length > 0) return { saved, ageMs };
    // "Era 45" of what was undone, or never saved, must not fall on the record before it.
    if (correctsLatest && isAboutRecord(exchange.reply)) return null;
  }
  return null;
}

function explainMiss(turn: Turn, { kind }: Amendment, target: Target | null): Reply {
  const verb = kind === 'undo' ? 'desfazer' : 'corrigir';
  const reason = target
    ? 'Já passaram 10 minutos, então não mudei nada.'
    : `Não achei o que ${verb}, então não mudei nada.`;
  const way = showsCards(turn) ? 'use o cartão dele ou o Extrato' : 'responda à confirmação dele';
  return { text: `${reason} Para ${verb} um registro mais antigo, ${way}.` };
}

function apply(ctx: Context, turn: Turn, saved: Saved[], amendment: Amendment): Outcome | null {
  switch (amendment.kind) {
    case 'undo':
      return undo(ctx, turn, saved);
    case 'unclear':
      return ask(turn, { about: 'change', complaint: amendment }, WHAT_IS_RIGHT);
    case 'correction': {
      // Words that change nothing may be a purchase of their own: a second "o café foi 5".
      const mayBeAnother = amendment.canStandAlone && amendment.details.amountCents !== null;
      return correct(ctx, turn, saved, amendment) ?? (mayBeAnother ? null : NOTHING_TO_CHANGE);
    }
  }
}

/** Undoes or corrects. Null when the words turn out to be a message of their own. */
export function amend(ctx: Context, turn: Turn, amendment: Amendment): Outcome | null {
  const target = findTarget(ctx, turn, amendment);
  if (target && target.ageMs <= AMEND_WINDOW_MS) return apply(ctx, turn, target.saved, amendment);

  const isFreshInMind = target !== null && target.ageMs < CONVERSATION_GAP_MS;
  return amendment.canStandAlone && !isFreshInMind ? null : explainMiss(turn, amendment, target);
}
