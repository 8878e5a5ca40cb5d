import type { Day } from '@foiquanto/domain/calendar';
import { hasCue, type Piece } from '../pieces/piece.ts';
import type { Doubt } from '../reading.ts';
import type { Claim, Story, Telling } from './claim.ts';

/** "Jantar 120 dividido por 3" gives the whole bill, and the sender may have paid it all or a part. */
function shareOfSplitBill({ main, pieces }: Story, claim: Claim): number | undefined {
  const split = main.pieces.find((piece) =>
    /^(rach(ei|amos|ad[oa])|dividi(mos|d[oa])?)$/.test(piece.key),
  );
  const isSettled =
    claim.stance === 'out' ||
    hasCue(pieces, 'share', 'each') ||
    pieces.some((piece) => piece.installments);
  if (!split || isSettled || pieces.some((piece) => piece.amount && piece !== claim.piece))
    return undefined;
  const people = pieces.find((piece) => piece.count && piece.start > split.start)?.count ?? 2;
  return Math.round(claim.cents / people);
}

/** "2 pau de aluguel" cannot be two reais. */
function isPlainlyThousands({ pieces }: Story, { piece }: Claim): boolean {
  const isLarge = ({ term }: Piece): boolean =>
    /housing|shopping|travel|debts|health|salary|business/.test(
      (term?.expense ?? term?.income)?.category ?? '',
    );
  return piece.key.includes('pau') && pieces.some(isLarge);
}

/** The one thing to ask about, where two readings compete. */
export function findDoubt(
  { story, claim, maybeUnpaid }: Telling,
  hasDirection: boolean,
  date: Day | null,
): Doubt | null {
  const otherCents = claim && (claim.otherCents ?? shareOfSplitBill(story, claim));
  if (claim && otherCents && !isPlainlyThousands(story, claim))
    return { about: 'amount', optionsCents: [claim.cents, otherCents] };
  if (maybeUnpaid) return { about: 'whetherPaid' };
  if (!hasDirection) return { about: 'direction' };
  return date === null ? { about: 'date' } : null;
}
