import { isMovement } from '../clauses/clause.ts';
import type { Piece } from '../pieces/piece.ts';
import type { Entry, PaymentMethod, Sender } from '../reading.ts';
import { categoryOf } from './category.ts';
import { describe } from './description.ts';
import { directionOf } from './direction.ts';
import { findDoubt } from './doubt.ts';
import { finderOf } from './named-category.ts';
import type { Told } from './shared-details.ts';
import { findSubject } from './subject.ts';
import { readTransfer } from './transfer.ts';
import { dayOf } from './when.ts';

const CONFIDENCE = {
  /** A verb says that the money moved. */
  stated: 0.95,
  /** The message has the shape of a record: "uber 23". */
  implied: 0.8,
  /** Two readings compete. */
  doubted: 0.5,
};

/** The last one said wins, and "cartão" counts as credit only when nothing else is said. */
function methodOf(how: Piece[]): PaymentMethod | null {
  const methods = how.filter((piece) => piece.method);
  return (methods.findLast((piece) => piece.key !== 'cartao') ?? methods[0])?.method ?? null;
}

function isVagueIncome({ term }: Piece): boolean {
  const { rank, category } = term?.income ?? {};
  return rank === 'place' && (category === 'business' || category === 'otherIncome');
}

export function toEntry(told: Told, sender: Sender): Entry {
  const { story, claim, when, how, purpose } = told;
  const direction = directionOf(story);
  const type = direction === 'unclear' ? 'expense' : direction;
  const subject = findSubject(purpose, type);
  // "Cliente pagou a instalação" is sorted by the customer, and described by the work.
  const isVague = type === 'income' && (!subject || isVagueIncome(subject));
  const topic = (isVague ? findSubject(purpose, 'expense') : undefined) ?? subject;
  const date = dayOf(when, sender.today);
  const transfer = type === 'expense' ? readTransfer(story) : null;
  const categoryKey = categoryOf(purpose, type, subject);
  const doubt = findDoubt(told, { direction: transfer ? type : direction, date, categoryKey });
  const certainty = isMovement(story.governor.stance) ? CONFIDENCE.stated : CONFIDENCE.implied;
  const installments = story.pieces.findLast((piece) => piece.installments)?.installments ?? 1;

  return {
    type,
    amountCents: claim?.cents ?? null,
    description: describe(purpose, topic),
    categoryKey,
    ownCategoryId: finderOf(sender.ownCategories ?? [])(purpose.pieces)?.id ?? null,
    date: date ?? sender.today,
    installments: type === 'expense' && !transfer ? installments : 1,
    method: methodOf(how),
    accountIds: how.find((piece) => piece.accountIds?.length)?.accountIds ?? [],
    transfer: null,
    confidence: doubt ? CONFIDENCE.doubted : certainty,
    doubt,
    ...transfer,
  };
}
