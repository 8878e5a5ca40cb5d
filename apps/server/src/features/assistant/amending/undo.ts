import { purchaseOf } from '@foiquanto/domain/installments';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../../context.ts';
import { emit } from '../../../realtime.ts';
import { removeBudget, setBudget } from '../../budgets/budgets.ts';
import { removeAppointment } from '../../calendar/appointments.ts';
import { getCategory } from '../../categories/categories.ts';
import { removeTransaction } from '../../transactions/remove.ts';
import type { UserRow } from '../../users/tables.ts';
import type { Reply } from '../message.ts';
import type { Turn } from '../turn.ts';
import { bullets, sentences } from '../wording.ts';
import type { Saved } from './saved.ts';

/** Takes one thing back, and says so. */
function takeBack(ctx: Context, user: UserRow, saved: Saved): string {
  switch (saved.kind) {
    case 'transaction': {
      const { transaction } = saved;
      removeTransaction(ctx, user, transaction.id, 'all');
      const amount = formatMoney(purchaseOf(transaction).amountCents);
      return `Tirei ${transaction.description}, ${amount}, do seu extrato.`;
    }
    case 'appointment':
      removeAppointment(ctx, user, saved.appointment.id);
      return `Tirei ${saved.appointment.title} da sua agenda.`;
    case 'budget': {
      const { id, categoryId } = saved.budget;
      const { name } = getCategory(ctx, user, categoryId);
      if (saved.limitBeforeCents === null) {
        removeBudget(ctx, user, id);
        return `${name} ficou sem orçamento.`;
      }
      setBudget(ctx, user, { categoryId, limitCents: saved.limitBeforeCents });
      return `O limite de ${name} voltou a ${formatMoney(saved.limitBeforeCents)}.`;
    }
  }
}

export function undo(ctx: Context, { user }: Turn, saved: Saved[]): Reply {
  if (saved.length === 0) return { text: 'Não há mais nada para desfazer nessa mensagem.' };
  const lines = saved.map((one) => takeBack(ctx, user, one));
  emit(ctx, user.id, 'data:changed');
  return {
    text: lines.length > 1 ? bullets('Desfeito.', lines) : sentences('Desfeito.', ...lines),
  };
}
