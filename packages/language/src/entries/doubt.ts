import type { Day } from '@foiquanto/domain/calendar';
import type { CategoryKey } from '@foiquanto/domain/categories';
import type { Claim, Story, Telling } from '../claims/claim.ts';
import { hasCue, is, isIn } from '../pieces/piece.ts';
import type { Doubt } from '../reading.ts';
import { NEVER_SMALL } from '../vocabulary/context.ts';
import { SPLITTING_WORDS } from '../vocabulary/grammar.ts';
import type { Direction } from './direction-by-nouns.ts';

interface Findings {
  direction: Direction;
  date: Day | null;
  categoryKey: CategoryKey;
}

/** "Jantar 120 dividido por 3" gives the whole bill, and the sender may have paid it all or a part. */
function shareOfSplitBill({ main, pieces }: Story, claim: Claim): number | undefined {
  const split = main.pieces.find((piece) => isIn(piece, SPLITTING_WORDS));
  if (
    !split ||
    is(split.next?.next, 'bolso', 'bico') ||
    claim.stance === 'out' ||
    hasCue(pieces, 'share', 'each')
  ) {
    return undefined;
  }
  if (pieces.some((piece) => piece.installments ?? (piece.amount && piece !== claim.piece))) {
    return undefined;
  }
  const people = pieces.find((piece) => piece.count && piece.start > split.start)?.count ?? 2;
  return Math.round(claim.cents / people);
}

function rivalCents(story: Story, claim: Claim, category: CategoryKey): number | undefined {
  // "2 pau de aluguel" cannot be two reais.
  if (claim.piece.key.includes('pau') && NEVER_SMALL.includes(category)) return undefined;
  return claim.otherCents ?? shareOfSplitBill(story, claim);
}

/** The one thing to ask about, where two readings compete. */
export function findDoubt(
  { story, claim, maybeUnpaid }: Telling,
  { direction, date, categoryKey }: Findings,
): Doubt | null {
  const otherCents = claim && rivalCents(story, claim, categoryKey);
  if (claim && otherCents) return { about: 'amount', optionsCents: [claim.cents, otherCents] };
  if (maybeUnpaid) return { about: 'whetherPaid' };
  if (direction === 'unclear') return { about: 'direction' };
  return date === null ? { about: 'date' } : null;
}
