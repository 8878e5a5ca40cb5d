import type { CategoryKey } from '@foiquanto/domain/categories';
import type { Story } from '../claims/claim.ts';
import { hasCue, is, isIn, type Piece } from '../pieces/piece.ts';
import { isGerund } from '../pieces/signs.ts';
import { INCOME_FOR } from '../vocabulary/context.ts';
import { POSSESSIVES } from '../vocabulary/grammar.ts';
import { GIG_APPS } from '../vocabulary/people.ts';

/** "Vendi minha bicicleta" and "achei a esteira e vendi" are no business. */
function sellsOwnThing({ next }: Piece, pieces: Piece[]): boolean {
  const isBelonging = ({ term, previous }: Piece): boolean =>
    is(previous, 'um', 'uma', 'o', 'a', 'aquele', 'aquela') &&
    ['shopping', 'transport'].includes(term?.expense?.category ?? '');
  return isIn(next, POSSESSIVES) || is(next, 'o meu') || pieces.some(isBelonging);
}

/** "Pelo site", "que fiz", "tocando num bar". */
function tellsOfWork(piece: Piece): boolean {
  return (
    (isGerund(piece) || is(piece, 'pelo', 'pela', 'pelos', 'pelas', 'fiz', 'fez')) &&
    !piece.next?.method
  );
}

/** For income that no word of the income vocabulary explains. */
export function inferIncome({ governor, pieces }: Story): CategoryKey {
  const sold = [...pieces, ...governor.pieces].find((piece) => piece.cue === 'sold');
  if (sold) return sellsOwnThing(sold, pieces) ? 'otherIncome' : 'business';

  // "Me pagou os 20 do uber" is a friend's share of a ride.
  const isShare = (piece: Piece): boolean => is(piece.previous, 'do') && hasCue(pieces, 'toMe');
  const isFromApp = pieces.some((piece) => piece.term && isIn(piece, GIG_APPS) && !isShare(piece));
  if (isFromApp || pieces.some(tellsOfWork)) return 'business';

  const forWhat = pieces.find(
    (piece) => piece.term?.expense && is(piece.previous, 'do', 'da', 'dos', 'das'),
  );
  return INCOME_FOR[forWhat?.term?.expense?.category ?? 'other'] ?? 'otherIncome';
}
