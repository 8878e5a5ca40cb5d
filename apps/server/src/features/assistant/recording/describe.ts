import type { Transaction } from '@foiquanto/contracts/transactions';
import { DELETED_ACCOUNT_NAME } from '@foiquanto/domain/accounts';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { purchaseOf } from '@foiquanto/domain/installments';
import { formatMoney } from '@foiquanto/domain/money';
import type { Context } from '../../../context.ts';
import { getCategory } from '../../categories/categories.ts';
import { accountOf, type Turn } from '../turn.ts';
import { inAccount } from '../wording.ts';

/** "Luz, R$ 150,00 em Contas da casa, hoje, na conta Corrente". */
export function describeRecord(ctx: Context, turn: Turn, transaction: Transaction): string {
  const { description, categoryId, accountId, toAccountId } = transaction;
  const purchase = purchaseOf(transaction);
  const amount = formatMoney(purchase.amountCents);
  const day = dayLabel(purchase.date, turn.today);

  if (categoryId === null || accountId === null) {
    const [from, to] = [accountId, toAccountId].map((id) =>
      id === null ? DELETED_ACCOUNT_NAME : accountOf(ctx, turn, id).name,
    );
    return `transferência de ${amount}, ${day}, de ${from} para ${to}`;
  }

  const category = getCategory(ctx, turn.user, categoryId).name;
  const money = transaction.type === 'income' ? `receita de ${amount}` : amount;
  const what = description === category ? money : `${description}, ${money}`;
  return `${what} em ${category}, ${day}, ${inAccount(accountOf(ctx, turn, accountId))}`;
}
