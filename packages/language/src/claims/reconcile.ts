import type { Clause } from '../clauses/clause.ts';
import type { Claim } from './claim.ts';
import { merge } from './merge.ts';
import { withoutNoticeNoise } from './notice.ts';
import { withoutTotal } from './totals.ts';

/** Amounts more clauses apart than this are not about one payment. */
const REACH = 12;

/** Leaves one claim for each movement, where a message gives several figures for it. */
export function reconcile(claims: Claim[], clauses: Clause[]): Claim[] {
  const kept: Claim[] = [];
  for (const claim of withoutTotal(withoutNoticeNoise(claims, clauses), clauses)) {
    const earlier = kept.at(-1);
    if (earlier && claim.clause.index - earlier.clause.index < REACH) {
      kept.splice(-1, 1, ...merge(earlier, claim, clauses));
    } else kept.push(claim);
  }
  return kept;
}
