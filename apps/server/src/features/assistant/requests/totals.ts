import type { TransactionFilter } from '@foiquanto/contracts/transactions';
import { monthOf, monthPeriod, type Period } from '@foiquanto/domain/calendar';
import { FALLBACK_CATEGORY, type CategoryType } from '@foiquanto/domain/categories';
import { formatMoney, sumCents } from '@foiquanto/domain/money';
import { fold } from '@foiquanto/domain/text';
import { sharesWord, type Scope } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { getCategory } from '../../categories/categories.ts';
import { spendByCategory, totalsByDescription, totalsOf } from '../../transactions/totals.ts';
import type { UserRow } from '../../users/tables.ts';
import { categoryFor } from '../learning.ts';
import type { Reply } from '../message.ts';
import type { Turn } from '../turn.ts';
import { bullets, inPeriod, sentences } from '../wording.ts';
import { coverageOf } from './coverage.ts';

const TOP_CATEGORIES = 5;

const WORDS = {
  expense: { verb: 'gastou', noun: 'gastos', preposition: 'com' },
  income: { verb: 'recebeu', noun: 'receitas', preposition: 'de' },
} as const;

function periodOf({ today }: Turn, { period }: Scope): Period {
  return period ?? monthPeriod(monthOf(today));
}

function total(
  ctx: Context,
  user: UserRow,
  filter: TransactionFilter,
  topic: string | null = null,
): number {
  if (topic === null) {
    const { incomeCents, expenseCents } = totalsOf(ctx, user, filter);
    return filter.type === 'income' ? incomeCents : expenseCents;
  }
  const words = topic.split(' ');
  const about = totalsByDescription(ctx, user, filter).filter(({ description }) =>
    words.every((word) => sharesWord(word, description)),
  );
  return sumCents(about.map(({ amountCents }) => amountCents));
}

function purposeOf(ctx: Context, { user, text }: Turn, { categoryId, topic }: Scope): string {
  if (categoryId !== null) return getCategory(ctx, user, categoryId).name;
  if (topic === null) return '';
  // The topic has lost its accents and capitals, which the message still has.
  const start = fold(text).indexOf(topic);
  return `"${start < 0 ? topic : text.normalize().slice(start, start + topic.length)}"`;
}

export function answerTotal(ctx: Context, turn: Turn, type: CategoryType, scope: Scope): Reply {
  const { user, today } = turn;
  const period = periodOf(turn, scope);
  const { filters, label } = coverageOf(ctx, user, scope);
  const sum = (categoryId: string | undefined, topic: string | null): number =>
    sumCents(
      filters.map((one) => total(ctx, user, { ...one, ...period, type, categoryId }, topic)),
    );
  const cents = sum(scope.categoryId ?? undefined, scope.topic);

  const { verb, noun, preposition } = WORDS[type];
  const purpose = purposeOf(ctx, turn, scope);
  const result = cents > 0 ? `Você ${verb} ${formatMoney(cents)}` : `Não há ${noun}`;
  const about = purpose && `${preposition} ${purpose}`;
  const answer = `${sentences(result, about, inPeriod(period, today), label)}.`;
  if (scope.topic === null) return { text: answer };

  // "Comida" is in few descriptions, so its category may be the better answer.
  const category = getCategory(ctx, user, categoryFor(ctx, user, scope.topic, type));
  const wider = category.key === FALLBACK_CATEGORY[type] ? 0 : sum(category.id, null);
  const aside = wider > cents ? `Em ${category.name}, ao todo, foram ${formatMoney(wider)}.` : '';
  return { text: sentences(answer, aside) };
}

function topCategories(ctx: Context, user: UserRow, filters: TransactionFilter[]): string[] {
  const spend = new Map<string, number>();
  for (const row of filters.flatMap((filter) => spendByCategory(ctx, user, filter))) {
    spend.set(row.categoryId, (spend.get(row.categoryId) ?? 0) + row.amountCents);
  }
  return [...spend]
    .sort(([, one], [, other]) => other - one)
    .slice(0, TOP_CATEGORIES)
    .map(([id, cents]) => `${getCategory(ctx, user, id).name}: ${formatMoney(cents)}`);
}

export function answerOverview(ctx: Context, turn: Turn, scope: Scope): Reply {
  const { user, today } = turn;
  const period = periodOf(turn, scope);
  const coverage = coverageOf(ctx, user, scope);
  const filters = coverage.filters.map((filter) => ({ ...filter, ...period }));
  const sum = (type: CategoryType): string =>
    formatMoney(sumCents(filters.map((filter) => total(ctx, user, { ...filter, type }))));

  const flow = `Você gastou ${sum('expense')} e recebeu ${sum('income')}`;
  const heading = `${sentences(flow, inPeriod(period, today), coverage.label)}.`;
  return { text: bullets(heading, topCategories(ctx, user, filters)) };
}
