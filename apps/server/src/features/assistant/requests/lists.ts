import type { Transaction } from '@foiquanto/contracts/transactions';
import { isCard } from '@foiquanto/domain/accounts';
import { upToToday, type Day } from '@foiquanto/domain/calendar';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { rowTitle } from '@foiquanto/domain/installments';
import { formatMoney, sumCents } from '@foiquanto/domain/money';
import type { Request, Scope } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { withBalance } from '../../accounts/balances.ts';
import { getCategory } from '../../categories/categories.ts';
import { listTransactions } from '../../transactions/list.ts';
import type { Reply } from '../message.ts';
import type { Turn } from '../turn.ts';
import { bullets, inPeriod, sentences } from '../wording.ts';
import { coverageOf } from './coverage.ts';

const USUAL_COUNT = 5;
const MAX_COUNT = 15;

const HEADINGS = {
  expense: 'Seus últimos gastos',
  income: 'Suas últimas receitas',
  any: 'Seus últimos registros',
} as const;

export function answerBalance(ctx: Context, { user }: Turn, scope: Scope): Reply {
  const { accounts, label } = coverageOf(ctx, user, scope);
  const balances = accounts.map((account) => withBalance(ctx, user, account));
  const totalCents = sumCents(balances.map(({ balanceCents }) => balanceCents));
  const lines = balances.map(({ name, type, balanceCents }) =>
    sentences(`${name}:`, formatMoney(balanceCents), type === 'card' ? '(cartão)' : ''),
  );
  const isDebt = totalCents < 0 && accounts.every(isCard);
  const heading = isDebt
    ? sentences(`Você deve ${formatMoney(-totalCents)}`, label)
    : sentences('Seu saldo', label, `é ${formatMoney(totalCents)}`);
  return { text: bullets(`${heading}.`, lines.length > 1 ? lines : []) };
}

function describe(transaction: Transaction, today: Day): string {
  const sign = transaction.type === 'income' ? '+' : '';
  const amount = sign + formatMoney(transaction.amountCents);
  return `${rowTitle(transaction)}, ${amount}, ${dayLabel(transaction.date, today)}`;
}

export function answerLatest(
  ctx: Context,
  { user, today }: Turn,
  { type, count, scope }: Extract<Request, { kind: 'latest' }>,
): Reply {
  const { period, categoryId } = scope;
  const limit = Math.min(count ?? USUAL_COUNT, MAX_COUNT);
  const days = period ? upToToday(period, today) : { to: today };
  const query = { ...days, type: type ?? undefined, categoryId: categoryId ?? undefined, limit };
  const { filters, label } = coverageOf(ctx, user, scope);
  const lines = filters
    .flatMap((filter) => listTransactions(ctx, user, { ...filter, ...query }).items)
    .sort((one, other) => other.date.localeCompare(one.date))
    .slice(0, limit)
    .map((transaction) => describe(transaction, today));

  const covered = sentences(
    categoryId ? `em ${getCategory(ctx, user, categoryId).name}` : '',
    period ? inPeriod(period, today) : '',
    label,
  );
  if (lines.length === 0) return { text: `${sentences('Ainda não há nada anotado', covered)}.` };
  return { text: bullets(`${sentences(HEADINGS[type ?? 'any'], covered)}:`, lines) };
}
