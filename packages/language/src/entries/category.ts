import {
  FALLBACK_CATEGORY,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import { hasCue, isLedBy, type Piece } from '../pieces/piece.ts';
import {
  CONTEXT_RULES,
  INCOME_FOR,
  WHEN_CHEAP,
  WORKPLACES,
  type ContextRule,
} from '../vocabulary/context.ts';
import { GIG_APPS } from '../vocabulary/earning.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import type { Story } from './claim.ts';

const GOODS: CategoryKey[] = ['groceries', 'food', 'shopping', 'personalCare'];

/** How many characters after a thing its owner may come. */
const OWNER_REACH = 45;

function ownsOrIsFor(piece: Piece, subject: Piece): boolean {
  const isNear = piece.start > subject.start && piece.start - subject.start <= OWNER_REACH;
  return isNear && (isLedBy(piece, OF_WORDS) || isLedBy(piece, TO_WORDS));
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
      return (
        sense.rank === 'place' &&
        isLedBy(piece, AT_WORDS) &&
        subject.term?.expense?.rank !== 'place'
      );
    case 'itsOwner':
      return sense.rank === 'hint' && ownsOrIsFor(piece, subject);
  }
}

function inContext(category: CategoryKey, subject: Piece, { pieces }: Story): CategoryKey {
  const isForWork = (piece: Piece): boolean =>
    WORKPLACES.has(piece.key) && piece.start > subject.start && isLedBy(piece, TO_WORDS);
  if (GOODS.includes(category) && pieces.some(isForWork)) return 'businessCosts';

  const rule = CONTEXT_RULES.find(
    (rule) => rule.turns.includes(category) && pieces.some((piece) => fits(rule, piece, subject)),
  );
  return rule?.into ?? category;
}

function byPrice({ key }: Piece, { main }: Story): CategoryKey | undefined {
  const cheap = WHEN_CHEAP.get(key);
  const isWhole = !main.pieces.some(
    (piece) => piece.installments ?? piece.key.startsWith('parcela'),
  );
  return cheap && isWhole && (main.amount?.amount?.cents ?? Infinity) < cheap.underCents
    ? cheap.category
    : undefined;
}

/** "Pelo site", "que fiz", "tocando num bar". */
function tellsOfWork({ key, next }: Piece): boolean {
  return /^(pel[oa]s?|fiz|fez|..+[aei]ndo)$/.test(key) && !next?.method;
}

/** For income that no word of the income vocabulary explains. */
function inferIncome({ governor, pieces }: Story): CategoryKey {
  const sold = [...pieces, ...governor.pieces].find(
    (piece) => piece.cue === 'sold' || piece.key === 'vender',
  );
  // Selling one's own things is not a business.
  if (sold)
    return /^((o )?meus?|minhas?|noss[oa]|aquel[ea])$/.test(sold.next?.key ?? '') ||
      (/^(uma?|o|a)$/.test(sold.next?.key ?? '') &&
        /shopping|transport/.test(sold.next?.next?.term?.expense?.category ?? ''))
      ? 'otherIncome'
      : 'business';
  const isFromApp = pieces.some(
    (piece) =>
      GIG_APPS.has(piece.key) &&
      piece.term &&
      (piece.previous?.key !== 'do' || !hasCue(pieces, 'toMe')),
  );
  if (isFromApp || pieces.some(tellsOfWork)) return 'business';

  const forWhat = pieces.find(
    (piece) => piece.term?.expense && /^d[oa]s?$/.test(piece.previous?.key ?? ''),
  );
  return INCOME_FOR[forWhat?.term?.expense?.category ?? 'other'] ?? 'otherIncome';
}

export function categoryOf(
  story: Story,
  type: CategoryType,
  subject: Piece | undefined,
): CategoryKey {
  const category = subject?.term?.[type]?.category;
  if (type === 'income') return category ?? inferIncome(story);
  // A street market has food stalls too.
  if (category === 'food' && story.pieces.some((piece) => piece.key === 'feira')) return category;

  if (subject && category) return inContext(byPrice(subject, story) ?? category, subject, story);
  return hasCue(story.pieces, 'bought') ? 'shopping' : FALLBACK_CATEGORY[type];
}
