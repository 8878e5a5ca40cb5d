import type { Transaction } from '@foiquanto/contracts/transactions';
import { capitalize } from '@foiquanto/domain/text';
import type { Context } from '../../../context.ts';
import type { Recorded } from '../../transactions/record.ts';
import { categoryButton, undoButton } from '../buttons.ts';
import { isUnsorted } from '../learning.ts';
import type { Button, Reply } from '../message.ts';
import { showsCards, type Turn } from '../turn.ts';
import { bullets, paragraphs, sentences } from '../wording.ts';
import { describeRecord } from './describe.ts';
import {
  noteBudgets,
  noteInstallments,
  noteMonthSoFar,
  noteNewAccounts,
  noteRepeat,
} from './notes.ts';

const LIKELY_CATEGORIES = {
  expense: ['food', 'shopping'],
  income: ['business', 'salary'],
} as const;

const HOW_TO_UNDO = 'Se errei, responda "desfazer".';
const HOW_TO_SORT = 'Toque em uma categoria ou responda com o nome de outra.';

function categoryButtons(transaction: Transaction): Button[] {
  const { id, type } = transaction;
  if (type === 'transfer' || !isUnsorted(transaction)) return [];
  return LIKELY_CATEGORIES[type].map((key) => categoryButton(id, key));
}

function inFull(ctx: Context, turn: Turn, transaction: Transaction): string {
  const described = describeRecord(ctx, turn, transaction);
  return sentences(`${described}.`, noteInstallments(turn, transaction));
}

function confirmOnCard(ctx: Context, turn: Turn, transaction: Transaction, notes: string): Reply {
  const opening = transaction.type === 'income' ? 'Boa! Anotado.' : 'Anotado!';
  const news = sentences(noteInstallments(turn, transaction), notes);
  return { text: sentences(opening, news || noteMonthSoFar(ctx, turn, transaction)) };
}

function confirmInWords(ctx: Context, turn: Turn, transaction: Transaction, notes: string): Reply {
  const opening = transaction.type === 'income' ? 'Boa! Anotei' : 'Anotado:';
  const categories = categoryButtons(transaction);
  const hint = categories.length > 0 ? HOW_TO_SORT : HOW_TO_UNDO;
  return {
    text: sentences(opening, inFull(ctx, turn, transaction), notes, hint),
    buttons: [undoButton(turn.message, 'Desfazer'), ...categories],
  };
}

function confirmSeveral(ctx: Context, turn: Turn, saved: Transaction[], notes: string): Reply {
  if (showsCards(turn)) return { text: sentences('Anotado!', notes) };
  const lines = saved.map((transaction) => capitalize(inFull(ctx, turn, transaction)));
  return {
    text: paragraphs(
      bullets(`Anotei ${saved.length} registros:`, lines),
      sentences(notes, HOW_TO_UNDO),
    ),
    buttons: [undoButton(turn.message, 'Desfazer tudo')],
  };
}

export function confirmSaved(ctx: Context, turn: Turn, records: Recorded[]): Reply {
  const saved = records.map(({ transaction }) => transaction);
  const notes = sentences(
    noteNewAccounts(ctx, turn, saved),
    noteBudgets(ctx, turn, records),
    noteRepeat(ctx, turn),
  );
  const confirmOne = showsCards(turn) ? confirmOnCard : confirmInWords;
  const [only] = saved;
  const reply =
    only && saved.length === 1
      ? confirmOne(ctx, turn, only, notes)
      : confirmSeveral(ctx, turn, saved, notes);
  return { ...reply, transactionIds: saved.map(({ id }) => id) };
}

export function confirmCorrected(ctx: Context, turn: Turn, records: Recorded[]): Reply {
  const corrected = records.map(({ transaction }) => transaction);
  const notes = sentences(noteNewAccounts(ctx, turn, corrected), noteBudgets(ctx, turn, records));
  const lines = corrected.map((transaction) => `Corrigido: ${inFull(ctx, turn, transaction)}`);
  return {
    text: sentences(showsCards(turn) ? 'Corrigido!' : lines.join('\n'), notes),
    transactionIds: corrected.map(({ id }) => id),
  };
}
