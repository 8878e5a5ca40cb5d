import { fold } from '@foiquanto/domain/text';
import type { Answer, Details, Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { Turn } from '../turn.ts';
import { changesSubject } from './changes-subject.ts';
import type { Gap } from './question.ts';

type GapAbout<About> = Extract<Gap, { about: About }>;

function withDirection(ctx: Context, entry: Entry, { type }: Details): Entry {
  if (type === null || entry.doubt?.about !== 'direction') return entry;
  const categoryKey =
    type === entry.type ? entry.categoryKey : ctx.reader.categorize(entry.description, type);
  return { ...entry, type, categoryKey, transfer: null, doubt: null };
}

/** An answer may say more than was asked: "150, ontem no crédito". */
export function withDetails(ctx: Context, entry: Entry, details: Details): Entry {
  return {
    ...withDirection(ctx, entry, details),
    amountCents: details.amountCents ?? entry.amountCents,
    date: details.date ?? entry.date,
    installments: details.installments ?? entry.installments,
    method: details.method ?? entry.method,
    ownCategoryId: details.categoryId ?? entry.ownCategoryId,
    ...namedEnd(entry, details.accountIds),
  };
}

/** In a transfer the name is the card's or the savings account's, or where cash was drawn. */
function namedEnd({ transfer }: Entry, ids: string[]): Partial<Entry> {
  if (ids.length === 0) return {};
  const isSource = !transfer || transfer.kind === 'fromSavings' || transfer.kind === 'toCash';
  return isSource ? { accountIds: ids } : { transfer: { ...transfer, toAccountIds: ids } };
}

function withChosenAccount(turn: Turn, gap: GapAbout<'account'>, answer: Answer): Entry | null {
  const { options, end, reported } = gap;
  const { position } = answer.subject;
  const spelledOut = options.find(({ name }) => fold(name) === fold(turn.text));
  if (!spelledOut && changesSubject(gap, answer)) return null;
  const chosen =
    spelledOut ??
    options.find(({ id }) => answer.details.accountIds.includes(id)) ??
    (position === null ? undefined : options.at(position));
  const { entry } = reported;
  if (!chosen || !entry.transfer) return null;
  return end === 'from'
    ? { ...entry, accountIds: [chosen.id] }
    : { ...entry, transfer: { ...entry.transfer, toAccountIds: [chosen.id] } };
}

function chosenAmount(
  { optionsCents, reported }: GapAbout<'amount'>,
  answer: Answer,
): number | null {
  const { agrees, subject, details, mayBeTwoAmounts } = answer;
  if (mayBeTwoAmounts && reported.entry.description.includes(' e ')) return null;
  if (details.amountCents !== null) return details.amountCents;
  if (subject.position !== null) return optionsCents.at(subject.position) ?? null;
  const [only = null] = optionsCents;
  return agrees && optionsCents.length === 1 ? only : null;
}

/** "Mercado" after a bare "50" says what the money was for, and so which way it went. */
function withPurpose({ about, reported }: Gap, { entries }: Answer): Entry | null {
  const [named] = entries;
  if (about !== 'direction' || reported.entry.description !== '') return null;
  if (!named?.description || named.amountCents !== null || named.doubt) return null;
  const { type, description, categoryKey, ownCategoryId, transfer } = named;
  return {
    ...reported.entry,
    type,
    description,
    categoryKey,
    ownCategoryId,
    transfer,
    doubt: null,
  };
}

/** The entry as the answer completes it, or null when the message does not answer the question. */
export function completeEntry(ctx: Context, turn: Turn, gap: Gap, answer: Answer): Entry | null {
  const { details, agrees, direction, isUnpaid } = answer;
  if (isUnpaid) return null;
  if (gap.about === 'account') return withChosenAccount(turn, gap, answer);
  const named = withPurpose(gap, answer);
  if (named) return withDetails(ctx, named, details);
  if (changesSubject(gap, answer)) return null;

  const entry = withDetails(ctx, gap.reported.entry, { ...details, type: direction });
  switch (gap.about) {
    case 'amount': {
      const amountCents = chosenAmount(gap, answer);
      return amountCents === null ? null : { ...entry, amountCents };
    }
    case 'direction':
      return direction === null ? null : entry;
    case 'date':
      return details.date === null ? null : entry;
    case 'whetherPaid':
    case 'newAccount':
      return agrees ? entry : null;
  }
}
