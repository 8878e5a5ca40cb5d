import type { Day } from '@foiquanto/domain/calendar';
import type { Story, Telling } from '../claims/claim.ts';
import { hasCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { PART_WORDS } from '../vocabulary/grammar.ts';
import { findWhen } from './when.ts';

export interface Told extends Telling {
  when: Piece | undefined;
  /** The pieces that say how it was paid, and from which account. */
  how: Piece[];
  /** The story that says what it was for: its own or, for "e 15 na volta", the one before. */
  purpose: Story;
}

function namesPurpose(piece: Piece): boolean {
  return (piece.term !== undefined || isLabel(piece)) && !isIn(piece, PART_WORDS);
}

function comesFirst(piece: Piece | undefined, { claim }: Telling): boolean {
  return piece !== undefined && claim !== null && piece.start < claim.piece.start;
}

function inOneSentence(one: Telling, other: Telling): boolean {
  return one.story.main.sentence === other.story.main.sentence;
}

/** A date or a way of paying said once covers a list: "ontem uber 20 e bar 50, tudo no crédito". */
export function shareDetails(tellings: Telling[], today: Day): Told[] {
  const all = tellings.map(({ story, claim, maybeUnpaid }) => ({
    story,
    claim,
    maybeUnpaid,
    purpose: story,
    when: findWhen(story, today),
    how: story.pieces.filter((piece) => piece.method ?? piece.accountIds),
  }));

  all.forEach((told, index) => {
    const previous = all[index - 1];
    if (!previous) return;
    if (!told.story.pieces.some(namesPurpose)) told.purpose = previous.purpose;
    if (comesFirst(previous.when, previous) || inOneSentence(previous, told)) {
      told.when ??= previous.when;
    }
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
