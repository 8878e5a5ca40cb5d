import type { Doubt, Entry, PaymentMethod, Sender } from '../reading.ts';
import type { Piece } from '../pieces/piece.ts';
import { categoryOf } from './category.ts';
import { isMovement } from './claim.ts';
import { describe } from './description.ts';
import { directionOf } from './direction.ts';
import { findNamed } from './own-category.ts';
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

/** The last one said wins: "o cartão não passou, paguei no Pix". */
function methodOf(how: Piece[]): PaymentMethod | null {
  const methods = how.filter(
    (piece) =>
      piece.method &&
      !/^(o|um|meu|do|sem)$/.test(piece.key === 'dinheiro' ? (piece.previous?.key ?? '') : ''),
  );
  // "Cartão" alone is taken for credit, unless the message also says débito.
  return (methods.findLast((piece) => piece.key !== 'cartao') ?? methods[0])?.method ?? null;
}

export function toEntry({ story, claim, when, how }: Told, sender: Sender): Entry {
  const direction = directionOf(story);
  const type = direction ?? 'expense';
  const subject = findSubject(story, type);
  const date = dayOf(when, sender.today);
  const transfer = type === 'expense' ? readTransfer(story) : null;

  let doubt: Doubt | null = null;
  if (claim?.otherCents !== undefined)
    doubt = { about: 'amount', optionsCents: [claim.cents, claim.otherCents] };
  else if (direction === null && !transfer) doubt = { about: 'direction' };
  else if (date === null) doubt = { about: 'date' };
  const certainty = isMovement(story.governor.stance) ? CONFIDENCE.stated : CONFIDENCE.implied;

  return {
    type,
    amountCents: claim?.cents ?? null,
    description: describe(story, subject),
    categoryKey: categoryOf(story, type, subject),
    ownCategoryId: findNamed(story.pieces, sender.ownCategories)?.id ?? null,
    date: date ?? sender.today,
    installments:
      type === 'expense' && !transfer
        ? (story.pieces.findLast((piece) => piece.installments)?.installments ?? 1)
        : 1,
    method: methodOf(how),
    accountIds: how.find((piece) => piece.accountIds?.length)?.accountIds ?? [],
    transfer: null,
    confidence: doubt ? CONFIDENCE.doubted : certainty,
    doubt,
    ...transfer,
  };
}
