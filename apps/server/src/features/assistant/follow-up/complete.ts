import { fold } from '@foiquanto/domain/text';
import { sharesWord, type Answer, type Details, type Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { Turn } from '../turn.ts';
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

function chosenAmount({ optionsCents }: GapAbout<'amount'>, answer: Answer): number | null {
  const { agrees, subject, details } = answer;
  if (details.amountCents !== null) return details.amountCents;
  if (subject.position !== null) return optionsCents.at(subject.position) ?? null;
  const [only = null] = optionsCents;
  return agrees && optionsCents.length === 1 ? only : null;
}

/** "Uber 20" or "recebi 200" is no answer about the electricity bill. */
function changesSubject({ about, reported }: Gap, { details, transferKind }: Answer): boolean {
  const { description, type, doubt, amountCents, transfer } = reported.entry;
  const isDirectionOpen = doubt?.about === 'direction' || type === 'transfer';
  const otherTopic = details.topic !== null && !sharesWord(details.topic, description);
  const otherDirection = details.type !== null && details.type !== type && !isDirectionOpen;
  const otherAmount = about !== 'amount' && (details.amountCents ?? amountCents) !== amountCents;
  const otherTransfer = transferKind !== null && transferKind !== transfer?.kind;
  return otherTopic || otherDirection || otherAmount || otherTransfer;
}

/** The entry as the answer completes it, or null when the message does not answer the question. */
export function completeEntry(ctx: Context, turn: Turn, gap: Gap, answer: Answer): Entry | null {
  const { details, agrees } = answer;
  if (gap.about === 'account') return withChosenAccount(turn, gap, answer);
  if (changesSubject(gap, answer)) return null;

  const entry = withDetails(ctx, gap.reported.entry, details);
  switch (gap.about) {
    case 'amount': {
      const amountCents = chosenAmount(gap, answer);
      return amountCents === null ? null : { ...entry, amountCents };
    }
    case 'direction':
      return details.type === null ? null : entry;
    case 'date':
      return details.date === null ? null : entry;
    case 'whetherPaid':
      return agrees || details.type !== null ? entry : null;
    case 'newAccount':
      return agrees ? entry : null;
  }
}
