import { addMonths, monthOf, monthPeriod, partsOf } from '@foiquanto/domain/calendar';
import { SYSTEM_CATEGORIES } from '@foiquanto/domain/categories';
import type { Context } from '@foiquanto/server/context';
import { recordTransaction } from '@foiquanto/server/features/transactions/record';
import { totalsOf } from '@foiquanto/server/features/transactions/totals';
import type { UserRow } from '@foiquanto/server/features/users/tables';
import { todayOf } from '@foiquanto/server/features/users/users';
import { MONTHLY, RECURRING, type Habit } from './sample-habits.ts';

export interface Household {
  user: UserRow;
  accountIds: Record<Habit['account'] | 'savings', string>;
}

function recordHabit(
  ctx: Context,
  { user, accountIds }: Household,
  habit: Habit,
  turn: number,
): void {
  const { description, categoryId, account, amountsCents } = habit;
  const entry = {
    type: SYSTEM_CATEGORIES[categoryId].type,
    amountCents: amountsCents[turn % amountsCents.length] ?? 0,
    date: todayOf(ctx, user),
    accountId: accountIds[account],
    description,
    categoryId,
  };
  recordTransaction(ctx, user, entry, { source: account === 'checking' ? 'app' : 'whatsappText' });
}

function recordMonthlyTransfers(ctx: Context, { user, accountIds }: Household): void {
  const date = todayOf(ctx, user);
  const lastMonth = monthPeriod(monthOf(addMonths(date, -1)));
  const bill = totalsOf(ctx, user, { ...lastMonth, accountId: accountIds.card }).expenseCents;
  const transfers = [
    { description: 'Fatura do cartão', toAccountId: accountIds.card, amountCents: bill },
    { description: 'Reserva do mês', toAccountId: accountIds.savings, amountCents: 50000 },
    { description: 'Saque', toAccountId: accountIds.cash, amountCents: 37000 },
  ];
  for (const transfer of transfers.filter(({ amountCents }) => amountCents > 0)) {
    const entry = { ...transfer, type: 'transfer', date, accountId: accountIds.checking } as const;
    recordTransaction(ctx, user, entry, { source: 'app' });
  }
}

/** Records what the household does on the clock's day, which is its `dayNumber`th with the app. */
export function liveOneDay(ctx: Context, household: Household, dayNumber: number): void {
  const { month, dayOfMonth } = partsOf(todayOf(ctx, household.user));
  for (const [dueDay, habit] of MONTHLY) {
    if (dayOfMonth === dueDay) recordHabit(ctx, household, habit, month);
  }
  if (dayOfMonth === 1) recordMonthlyTransfers(ctx, household);
  for (const [gap, habit] of RECURRING) {
    if (dayNumber % gap === 0) recordHabit(ctx, household, habit, dayNumber / gap);
  }
}
