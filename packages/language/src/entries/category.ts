import {
  FALLBACK_CATEGORY,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import type { Clause } from '../clauses/read-clauses.ts';
import type { Sense } from '../lexicon/terms.ts';
import { hasCue, isCue, isLedBy, type Piece } from '../pieces/piece.ts';
import { CONTEXT_RULES } from '../vocabulary/context.ts';
import { AT_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { isMovement, type Story } from './claim.ts';

const RANK_SCORE: Record<Sense['rank'], number> = { thing: 6, place: 5, hint: 1 };

/** A term counts for more the nearer it stands to the money. */
function clauseScore(clause: Clause, { main, governor }: Story): number {
  if (clause === main) return 4;
  const nearness = -0.1 * Math.abs(clause.index - main.index);
  if (clause === governor || isMovement(clause.stance)) return 3 + nearness;
  if (clause.stance === 'did') return 1.5 + nearness;
  if (clause.stance === 'unmoved') return -2 + nearness;
  return (clause.index < main.index ? 0.5 : 0) + nearness;
}

/** "120 de água, quer dizer, de luz". */
function isRetracted({ next }: Piece): boolean {
  const following = next?.kind === 'mark' ? next.next : next;
  return isCue(following, 'correction') || following?.key === 'nao';
}

/** The term that says best what the money was for. */
export function findSubject(story: Story, type: CategoryType): Piece | undefined {
  let best: { piece: Piece; score: number } | undefined;
  for (const clause of story.clauses) {
    for (const piece of clause.pieces) {
      const sense = piece.term?.[type];
      if (!sense) continue;
      // In "uber pro dentista" the second term is only where the first one led.
      const isPurpose = best !== undefined && isLedBy(piece, TO_WORDS);
      const score =
        RANK_SCORE[sense.rank] +
        clauseScore(clause, story) -
        (isPurpose ? 2 : 0) -
        (isRetracted(piece) ? 6 : 0);
      if (!best || score > best.score) best = { piece, score };
    }
  }
  return best?.piece;
}

function inContext(subject: Piece, category: CategoryKey, story: Story): CategoryKey {
  const near = story.clauses.find((clause) => clause.pieces.includes(subject))?.pieces ?? [];
  const rule = CONTEXT_RULES.find(({ turns, into, when }) => {
    if (!turns.includes(category)) return false;
    const isIt = (piece: Piece): boolean => piece.term?.expense?.category === into;
    if (when === 'mentioned') return story.pieces.some(isIt);
    if (when === 'named')
      return story.pieces.some((piece) => isIt(piece) && piece.term?.expense?.rank !== 'hint');
    if (when === 'boughtThere')
      return story.pieces.some(
        (piece) => isIt(piece) && piece.term?.expense?.rank === 'place' && isLedBy(piece, AT_WORDS),
      );
    return near.some(
      (piece) => isIt(piece) && piece.start > subject.start && !isLedBy(piece, AT_WORDS),
    );
  });
  return rule?.into ?? category;
}

/** Selling one's own old things is not a business; selling anything else is. */
function incomeFromSale({ pieces }: Story): CategoryKey {
  const sold = pieces.find((piece) => piece.cue === 'sold' || piece.key === 'vender');
  if (!sold) return 'otherIncome';
  return /^(meu|minha|meus|minhas|o meu|o|a|aquel[ea])$/.test(sold.next?.key ?? '')
    ? 'otherIncome'
    : 'business';
}

export function categoryOf(
  story: Story,
  type: CategoryType,
  subject: Piece | undefined,
): CategoryKey {
  const category = subject?.term?.[type]?.category;
  if (type === 'income') return category ?? incomeFromSale(story);
  if (subject && category) return inContext(subject, category, story);
  return hasCue(story.pieces, 'bought') ? 'shopping' : FALLBACK_CATEGORY[type];
}
