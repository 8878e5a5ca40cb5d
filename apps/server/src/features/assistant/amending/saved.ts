import type { Budget } from '@foiquanto/contracts/budgets';
import type { Appointment } from '@foiquanto/contracts/calendar';
import type { Transaction } from '@foiquanto/contracts/transactions';
import type { Day } from '@foiquanto/domain/calendar';
import { purchaseOf } from '@foiquanto/domain/installments';
import { sharesWord, type RecordTrait, type Subject } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { findBudget } from '../../budgets/status.ts';
import { findAppointment } from '../../calendar/appointments.ts';
import { getCategory } from '../../categories/categories.ts';
import { findTransaction } from '../../transactions/rows.ts';
import type { UserRow } from '../../users/tables.ts';
import { isUnnamed, isUnsorted } from '../learning.ts';
import type { Reply } from '../message.ts';

/** What a user may call it by. */
interface Marks {
  label: string;
  amountCents?: number;
  date?: Day;
  traits?: Record<RecordTrait, boolean>;
}

/** Something that was saved by chat and still exists. */
export type Saved = Marks &
  (
    | { kind: 'transaction'; transaction: Transaction }
    | { kind: 'appointment'; appointment: Appointment }
    | { kind: 'budget'; budget: Budget; limitBeforeCents: number | null }
  );

type Confirmed = Pick<Reply, 'transactionIds' | 'appointmentId' | 'budget'>;

function savedTransaction(ctx: Context, user: UserRow, id: string): Saved[] {
  const transaction = findTransaction(ctx, user, id);
  if (!transaction || transaction.deletedAt !== null) return [];
  const { amountCents, date } = purchaseOf(transaction);
  const traits = {
    income: transaction.type === 'income',
    inInstallments: transaction.installment !== null,
    unsorted: isUnsorted(transaction),
    unnamed: isUnnamed(transaction),
  };
  const label = transaction.description;
  return [{ kind: 'transaction', transaction, label, amountCents, date, traits }];
}

export function savedBy(ctx: Context, user: UserRow, confirmed: Confirmed): Saved[] {
  if (confirmed.appointmentId) {
    const appointment = findAppointment(ctx, user, confirmed.appointmentId);
    if (!appointment) return [];
    return [
      { kind: 'appointment', appointment, label: `compromisso lembrete ${appointment.title}` },
    ];
  }
  if (confirmed.budget) {
    const { categoryId, limitBeforeCents } = confirmed.budget;
    const budget = findBudget(ctx, user, categoryId);
    if (!budget || budget.limitCents === limitBeforeCents) return [];
    const label = `orçamento limite ${getCategory(ctx, user, categoryId).name}`;
    return [{ kind: 'budget', budget, limitBeforeCents, label, amountCents: budget.limitCents }];
  }
  return (confirmed.transactionIds ?? []).flatMap((id) => savedTransaction(ctx, user, id));
}

function fits({ label, amountCents, date, traits }: Marks, subject: Subject): boolean {
  return (
    subject.words.every((word) => sharesWord(word, label)) &&
    (subject.amountCents === null || subject.amountCents === amountCents) &&
    (subject.trait === undefined || traits?.[subject.trait] === true) &&
    (subject.date === null || date === undefined || subject.date === date)
  );
}

/** Those of one message's records that the subject names. */
export function select(saved: Saved[], subject: Subject): Saved[] {
  const fitting = saved.filter((one) => fits(one, subject));
  if (subject.position === null) return fitting;
  // "O primeiro" is said of a message with several, while "o último" may be of any.
  if (subject.position >= 0 && fitting.length < 2) return [];
  const chosen = fitting.at(subject.position);
  return chosen ? [chosen] : [];
}
