import { sumCents } from '@foiquanto/domain/money';
import type { Clause } from '../clauses/clause.ts';
import { hasCue, isKnownLabel } from '../pieces/piece.ts';
import type { Claim } from './claim.ts';

export function isDownPayment({ clause }: Claim): boolean {
  return hasCue(clause.pieces, 'downPayment');
}

/** "Sofá de 3000, dei 1000 de entrada e o resto em 10x" leaves the 2000 to be worked out. */
function afterDownPayment([price, downPayment]: Claim[], clauses: Clause[]): Claim[] | undefined {
  if (!price || !downPayment || !isDownPayment(downPayment) || price.cents <= downPayment.cents) {
    return undefined;
  }
  const rest = clauses
    .slice(downPayment.clause.index + 1)
    .find((clause) => clause.pieces.some((piece) => piece.installments));
  if (rest) {
    return [downPayment, { ...price, clause: rest, cents: price.cents - downPayment.cents }];
  }
  return price.clause.pieces.some((piece) => piece.installments) ? undefined : [downPayment];
}

/** "130 no total, sendo 90 de gasolina e 40 de almoço" is two movements, not three. */
export function withoutTotal(claims: Claim[], clauses: Clause[]): Claim[] {
  if (claims.length < 3) return afterDownPayment(claims, clauses) ?? claims;
  const sum = sumCents(claims.map((claim) => claim.cents));
  const total = [claims.at(-1), claims[0]].find((claim) => {
    if (!claim) return false;
    const isSum = claim.cents * 2 === sum;
    const isItem = claim.clause.pieces.some(isKnownLabel) && !claims.some(isDownPayment);
    return hasCue(claim.clause.pieces, 'total')
      ? isSum || !isItem
      : isSum && (!isItem || claim.piece.next?.key === ':');
  });
  return claims.filter((claim) => claim !== total);
}
