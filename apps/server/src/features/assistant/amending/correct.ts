import type { Transaction, TransactionChanges } from '@foiquanto/contracts/transactions';
import { purchaseOf } from '@foiquanto/domain/installments';
import { formatMoney } from '@foiquanto/domain/money';
import { sharesWord, type Correction } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { emit } from '../../../realtime.ts';
import { changeTransaction } from '../../transactions/change.ts';
import { ask } from '../follow-up/question.ts';
import type { Reply } from '../message.ts';
import { confirmCorrected } from '../recording/confirmation.ts';
import { moveAppointment } from '../requests/appointments.ts';
import { applyLimit } from '../requests/budgets.ts';
import type { Outcome, Turn } from '../turn.ts';
import { choiceOf } from '../wording.ts';
import { changesFor, correctedAmount } from './changes.ts';
import type { Saved } from './saved.ts';

interface Edit {
  id: string;
  changes: TransactionChanges;
}

export function applyEdits(ctx: Context, turn: Turn, edits: Edit[]): Reply {
  const records = edits.map(({ id, changes }) => changeTransaction(ctx, turn.user, id, changes));
  emit(ctx, turn.user.id, 'data:changed');
  return confirmCorrected(ctx, turn, records);
}

/** Null when the records already are as the correction says. */
export function correctTransactions(
  ctx: Context,
  turn: Turn,
  transactions: Transaction[],
  correction: Correction,
): Reply | null {
  const edits = transactions
    .map((before) => ({ id: before.id, changes: changesFor(ctx, turn.user, before, correction) }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  return edits.length > 0 ? applyEdits(ctx, turn, edits) : null;
}

/** A day or an account can be true of a whole message; anything else is about one record. */
function fitsSeveral({ details, description }: Correction): boolean {
  const { amountCents, categoryId, installments } = details;
  return [amountCents, categoryId, installments, description].every((value) => value === null);
}

function askWhich(turn: Turn, transactions: Transaction[], correction: Correction): Outcome {
  const names = transactions.map(({ description }) => description);
  const withAmounts = transactions.map(
    (one) => `${one.description} de ${formatMoney(purchaseOf(one).amountCents)}`,
  );
  const choices = new Set(names).size === names.length ? names : withAmounts;
  const transactionIds = transactions.map(({ id }) => id);
  const text = `Qual deles eu corrijo: ${choiceOf(choices)}?`;
  return ask(turn, { about: 'record', correction, transactionIds }, text, choices);
}

/** Null when it changes nothing. */
export function correct(
  ctx: Context,
  turn: Turn,
  saved: Saved[],
  correction: Correction,
): Outcome | null {
  const [first] = saved;
  if (first?.kind === 'appointment') {
    return moveAppointment(ctx, turn, first.appointment, correction);
  }
  if (first?.kind === 'budget') {
    const { budget, limitBeforeCents } = first;
    const limitCents = correctedAmount(budget.limitCents, correction);
    if (limitCents === budget.limitCents) return null;
    return applyLimit(ctx, turn, { categoryId: budget.categoryId, limitCents }, limitBeforeCents);
  }

  const all = saved.flatMap((one) => (one.kind === 'transaction' ? [one.transaction] : []));
  const spokenOf = all.filter((one) => sharesWord(correction.description ?? '', one.description));
  const meant = spokenOf.length > 0 ? spokenOf : all;
  if (meant.length > 1 && !fitsSeveral(correction)) return askWhich(turn, meant, correction);
  return correctTransactions(ctx, turn, meant, correction);
}
