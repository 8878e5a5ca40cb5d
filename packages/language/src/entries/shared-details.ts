import type { Day } from '@foiquanto/domain/calendar';
import { hasCue, type Piece } from '../pieces/piece.ts';
import type { Claim, Story } from './claim.ts';
import { findWhen } from './when.ts';

interface Telling {
  story: Story;
  claim: Claim | null;
}

export interface Told extends Telling {
  when: Piece | undefined;
  /** The pieces that say how it was paid, and from which account. */
  how: Piece[];
}

function comesFirst(piece: Piece | undefined, { claim }: Telling): boolean {
  return piece !== undefined && claim !== null && piece.start < claim.piece.start;
}

function inOneSentence(one: Telling, other: Telling): boolean {
  return one.story.main.sentence === other.story.main.sentence;
}

/** A date or a way of paying said once covers a list: "ontem uber 20 e bar 50, tudo no crédito". */
export function shareDetails(tellings: Telling[], today: Day): Told[] {
  const all = tellings.map((telling) => ({
    ...telling,
    when: findWhen(telling.story, today),
    how: telling.story.pieces.filter((piece) => piece.method ?? piece.accountIds),
  }));

  all.forEach((told, index) => {
    const previous = all[index - 1];
    if (!previous) return;
    if (comesFirst(previous.when, previous) || inOneSentence(previous, told))
      told.when ??= previous.when;
    if (told.how.length === 0 && comesFirst(previous.how[0], previous)) told.how = previous.how;
  });

  const last = all.at(-1);
  if (!last) return all;
  const coversAll = hasCue(last.story.pieces, 'total');
  for (const told of all) {
    const sharesVerb =
      inOneSentence(told, last) &&
      (last.story.governor === told.story.governor || !last.story.governor.verb);
    if (!coversAll && !sharesVerb) continue;
    if (!comesFirst(last.when, last)) told.when ??= last.when;
    if (told.how.length === 0 && !comesFirst(last.how[0], last)) told.how = last.how;
  }
  return all;
}
