import type { CategoryKey, CategoryType } from '@foiquanto/domain/categories';
import type { Story } from '../claims/claim.ts';
import { hasCue, is, isIn, isLabel, isLedBy, type Piece } from '../pieces/piece.ts';
import {
  CONTEXT_RULES,
  SUPPLIES,
  WHEN_CHEAP,
  WORKPLACES,
  type ContextRule,
} from '../vocabulary/context.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { inferIncome } from './income-category.ts';

/** How many characters after a thing its owner may come. */
const OWNER_REACH = 45;

function ownsOrIsFor(piece: Piece, subject: Piece): boolean {
  const isNear = piece.start > subject.start && piece.start - subject.start <= OWNER_REACH;
  return isNear && (isLedBy(piece, OF_WORDS) || isLedBy(piece, TO_WORDS));
}

/** A street market is left out, since it has food stalls too. */
function isWhereBought(piece: Piece, subject: Piece): boolean {
  return isLedBy(piece, AT_WORDS) && !is(piece, 'feira') && subject.term?.expense?.rank !== 'place';
}

function fits({ into, when }: ContextRule, piece: Piece, subject: Piece): boolean {
  const sense = piece.term?.expense;
  if (sense?.category !== into) return false;
  switch (when) {
    case 'mentioned':
      // "Um cachorro" is not the sender's.
      return !is(piece.previous, 'um', 'uma');
    case 'named':
      return sense.rank !== 'hint';
    case 'whoWasPaid':
      return sense.rank === 'place';
    case 'boughtThere':
      return sense.rank === 'place' && isWhereBought(piece, subject);
    case 'itsOwner':
      return sense.rank === 'hint' && ownsOrIsFor(piece, subject);
  }
}

/** "O forno da minha padaria", "tintura pro salão". */
function isForWork(category: CategoryKey, { pieces }: Story): boolean {
  const isSupplied = (place: Piece): boolean =>
    SUPPLIES.includes(category) &&
    pieces.some((piece) => isLabel(piece) && piece.start < place.start) &&
    isLedBy(place, TO_WORDS);
  return pieces.some(
    (piece) => isIn(piece, WORKPLACES) && (is(piece.previous, 'meu', 'minha') || isSupplied(piece)),
  );
}

function inContext(category: CategoryKey, subject: Piece, story: Story): CategoryKey {
  if (isForWork(category, story)) return 'businessCosts';
  const applies = (rule: ContextRule): boolean =>
    rule.turns.includes(category) && story.pieces.some((piece) => fits(rule, piece, subject));
  return CONTEXT_RULES.find(applies)?.into ?? category;
}

function byPrice({ key }: Piece, { main }: Story): CategoryKey | undefined {
  const cheap = WHEN_CHEAP.get(key);
  if (!cheap || main.pieces.some((piece) => piece.installments ?? is(piece, 'parcela'))) {
    return undefined;
  }
  return (main.amount?.amount?.cents ?? Infinity) < cheap.underCents ? cheap.category : undefined;
}

export function categoryOf(
  story: Story,
  type: CategoryType,
  subject: Piece | undefined,
): CategoryKey {
  const category = subject?.term?.[type]?.category;
  if (type === 'income') return category ?? inferIncome(story);
  if (subject && category) return inContext(byPrice(subject, story) ?? category, subject, story);
  return hasCue(story.pieces, 'bought') ? 'shopping' : 'other';
}
