import {
  FALLBACK_CATEGORY,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import { hasCue, isLedBy, type Piece } from '../pieces/piece.ts';
import { CONTEXT_RULES, SHARED_COSTS, type ContextRule } from '../vocabulary/context.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import type { Story } from './claim.ts';

/** How many characters after a thing its owner may come. */
const OWNER_REACH = 45;

function ownsOrIsFor(piece: Piece, subject: Piece): boolean {
  const isNear = piece.start > subject.start && piece.start - subject.start <= OWNER_REACH;
  return (
    isNear && (isLedBy(piece, OF_WORDS) || isLedBy(piece, TO_WORDS) || /^pr[oa] /.test(piece.key))
  );
}

function fits({ into, when }: ContextRule, piece: Piece, subject: Piece): boolean {
  const sense = piece.term?.expense;
  if (sense?.category !== into) return false;
  switch (when) {
    case 'mentioned':
      return true;
    case 'named':
      return sense.rank !== 'hint';
    case 'whoWasPaid':
      return sense.rank === 'place';
    case 'boughtThere':
      return sense.rank === 'place' && isLedBy(piece, AT_WORDS);
    case 'itsOwner':
      return sense.rank === 'hint' && ownsOrIsFor(piece, subject);
  }
}

function inContext(category: CategoryKey, subject: Piece, { pieces }: Story): CategoryKey {
  const rule = CONTEXT_RULES.find(
    (rule) => rule.turns.includes(category) && pieces.some((piece) => fits(rule, piece, subject)),
  );
  return rule?.into ?? category;
}

const SMALLEST_WATER_BILL_CENTS = 1200;

function isBottleOfWater({ key, previous }: Piece, { main }: Story): boolean {
  const isCheap = (main.amount?.amount?.cents ?? Infinity) < SMALLEST_WATER_BILL_CENTS;
  return (
    /^aguas?$/.test(key) && (isCheap || previous?.key === 'uma' || previous?.count !== undefined)
  );
}

/** For income that no word of the income vocabulary explains. */
function inferIncome({ governor, pieces }: Story): CategoryKey {
  const sold = [...pieces, ...governor.pieces].find(
    (piece) => piece.cue === 'sold' || piece.key === 'vender',
  );
  // Selling one's own things is not a business.
  if (sold)
    return /^((o )?meus?|minhas?|o|a|aquel[ea])$/.test(sold.next?.key ?? '')
      ? 'otherIncome'
      : 'business';

  if (governor.verb?.key === 'ganhei') return 'otherIncome';

  const forWhat = pieces.find(
    (piece) => piece.term?.expense && piece.previous?.previous && !piece.key.startsWith('alugue'),
  )?.term?.expense;
  if (forWhat && SHARED_COSTS.includes(forWhat.category)) return 'refunds';
  const isWork =
    forWhat?.rank === 'thing' ||
    pieces.some((piece) => /^(pel[oa]s?|fiz)$/.test(piece.key) && !piece.next?.method);
  return isWork ? 'business' : 'otherIncome';
}

export function categoryOf(
  story: Story,
  type: CategoryType,
  subject: Piece | undefined,
): CategoryKey {
  const category = subject?.term?.[type]?.category;
  if (type === 'income') return category ?? inferIncome(story);
  if (subject && isBottleOfWater(subject, story)) return 'food';
  if (subject && category) return inContext(category, subject, story);
  return hasCue(story.pieces, 'bought') ? 'shopping' : FALLBACK_CATEGORY[type];
}
