import { piecesOf, type Clause } from '../clauses/clause.ts';
import { isCue } from '../pieces/piece.ts';
import type { Claim, Story } from './claim.ts';

/** Where the telling of one amount ends and that of the next begins. */
function borderBetween(earlier: Clause, later: Clause, clauses: Clause[]): number {
  const between = clauses.slice(earlier.index + 1, later.index);
  const opensNext = (clause: Clause): boolean => {
    if (earlier.sentence !== later.sentence) return clause.sentence !== earlier.sentence;
    const onlySaysHow =
      clause.pieces.some((piece) => piece.method ?? piece.accountIds) &&
      !isCue(clause.pieces[0], 'and');
    return !clause.relative && !onlySaysHow;
  };
  return (between.find(opensNext) ?? later).index;
}

export function storyOf(main: Clause, governor: Clause, clauses: Clause[]): Story {
  return { main, governor, clauses, pieces: piecesOf(clauses) };
}

/** Shares the message's clauses out among its claims. */
export function tellStories(claims: Claim[], clauses: Clause[]): { claim: Claim; story: Story }[] {
  let from = 0;
  return claims.map((claim, index) => {
    const next = claims[index + 1];
    const to = next ? borderBetween(claim.clause, next.clause, clauses) : clauses.length;
    const story = storyOf(claim.clause, claim.governor, clauses.slice(from, to));
    from = to;
    return { claim, story };
  });
}
