import type { Transaction } from '@foiquanto/contracts/transactions';
import { describeRemainder } from '@foiquanto/domain/budgets';
import { monthOf, monthPeriod, shiftMonth } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { describeInstallments } from '@foiquanto/domain/installments';
import { formatMoney } from '@foiquanto/domain/money';
import { MINUTE_MS } from '@foiquanto/domain/time';
import type { Context } from '../../../context.ts';
import { findBudget } from '../../budgets/status.ts';
import { getCategory } from '../../categories/categories.ts';
import type { Recorded } from '../../transactions/record.ts';
import { totalsOf } from '../../transactions/totals.ts';
import { savedBy } from '../amending/saved.ts';
import { ageOf, recentRepeats } from '../exchanges.ts';
import { accountOf, showsCards, type Turn } from '../turn.ts';
import { sentences } from '../wording.ts';

const REPEAT_WINDOW_MS = 2 * MINUTE_MS;

export function noteInstallments(turn: Turn, { installment }: Transaction): string {
  if (!installment) return '';
  const { count, totalCents, purchaseDate } = installment;
  const lastMonth = monthLabel(shiftMonth(monthOf(purchaseDate), count - 1), turn.today);
  return showsCards(turn)
    ? `A última parcela fica para ${lastMonth}.`
    : `São ${describeInstallments(totalCents, count)}, até ${lastMonth}.`;
}

/** The accounts that handling this message had to create. */
export function noteNewAccounts(ctx: Context, turn: Turn, records: Transaction[]): string {
  const used = new Set(records.flatMap(({ accountId, toAccountId }) => [accountId, toAccountId]));
  const created = [...used]
    .flatMap((id) => (id === null ? [] : accountOf(ctx, turn, id)))
    .filter((account) => !turn.sender.accounts.includes(account));
  return sentences(...created.map(({ name }) => `Criei "${name}" em Contas e cartões.`));
}

/** The category whose figures for this month the record has moved, on the personal side. */
function movedCategory(ctx: Context, turn: Turn, record: Transaction): string | null {
  const { type, date, accountId, categoryId } = record;
  if (type !== 'expense' || accountId === null) return null;
  const counts = monthOf(date) === monthOf(turn.today) && date <= turn.today;
  return counts && accountOf(ctx, turn, accountId).kind !== 'business' ? categoryId : null;
}

function noteRemainder(ctx: Context, { user }: Turn, categoryId: string | null): string {
  const budget = categoryId && findBudget(ctx, user, categoryId);
  if (!budget) return '';
  const { name } = getCategory(ctx, user, categoryId);
  return `Orçamento de ${name}: ${describeRemainder(budget)}.`;
}

/** The alerts that the records set off, and what is left of the other budgets that they touch. */
export function noteBudgets(ctx: Context, turn: Turn, records: Recorded[]): string {
  const alerting = records.filter(({ alerts }) => alerts.length > 0);
  const quiet = new Set(records.map(({ transaction }) => movedCategory(ctx, turn, transaction)));
  for (const { transaction } of alerting) quiet.delete(transaction.categoryId);

  return sentences(
    ...alerting.flatMap(({ alerts }) => alerts.map((alert) => alert.message)),
    ...[...quiet].map((categoryId) => noteRemainder(ctx, turn, categoryId)),
  );
}

export function noteMonthSoFar(ctx: Context, turn: Turn, record: Transaction): string {
  const categoryId = movedCategory(ctx, turn, record);
  if (categoryId === null) return '';
  const { user, today } = turn;
  const month = monthOf(today);
  const totals = totalsOf(ctx, user, { ...monthPeriod(month), categoryId, side: 'personal' });
  const spent = formatMoney(totals.expenseCents);
  const { name } = getCategory(ctx, user, categoryId);
  return `Em ${monthLabel(month, today)} já foram ${spent} em ${name}.`;
}

/** The same words twice are two purchases, but so soon they may be a slip. */
export function noteRepeat(ctx: Context, turn: Turn): string {
  if (turn.text === '') return '';
  const isRepeat = recentRepeats(ctx, turn).some(
    (exchange) =>
      Math.abs(ageOf(exchange, turn)) <= REPEAT_WINDOW_MS &&
      savedBy(ctx, turn.user, exchange.reply).length > 0,
  );
  return isRepeat ? 'Você mandou a mesma mensagem agora há pouco, e anotei as duas.' : '';
}
