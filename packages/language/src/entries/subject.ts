import type { CategoryType } from '@foiquanto/domain/categories';
import type { Story } from '../claims/claim.ts';
import { isMovement, type Clause } from '../clauses/clause.ts';
import { isDecisive, type Sense } from '../lexicon/terms.ts';
import { is, isCue, isLedBy, leadIn, type Piece } from '../pieces/piece.ts';
import { isRetracted } from '../pieces/signs.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';

const RANK_SCORE: Record<Sense['rank'], number> = { thing: 6, place: 5, hint: 2 };

function isCapitalized(piece: Piece | undefined): boolean {
  return piece?.kind === 'word' && /^\p{Lu}/u.test(piece.text);
}

/** "Hotel em Gravatá" is not about a tie, nor "a Pipoca, minha gata" about popcorn. */
function isProperName({ text, term, previous }: Piece): boolean {
  if (!/^\p{Lu}\p{Ll}/u.test(text) || !/^\p{Ll}/u.test(term?.spelling ?? '')) return false;
  return (
    is(previous, 'em', 'a', 'o', 'pra', 'dona', 'seu') ||
    (previous?.previous !== undefined && isCapitalized(previous))
  );
}

function termScore(piece: Piece, { rank }: Sense): number {
  // "Abasteci" says as much as "gasolina".
  if (NOUN_OF_VERB.has(piece.key) && !isCue(piece, 'sold') && piece.key !== 'rendeu')
    return RANK_SCORE.thing + 1;
  return RANK_SCORE[rank === 'thing' && isProperName(piece) ? 'hint' : rank];
}

/** A term counts for more the nearer it stands to the money. */
function clauseScore(clause: Clause, { main, governor }: Story): number {
  if (clause === main) return 4;
  const distance =
    0.25 * Math.abs(clause.index - main.index) + 1.4 * Math.abs(clause.sentence - main.sentence);
  if (clause === governor || isMovement(clause.stance)) return 3 - distance;
  if (
    clause.stance === 'did' ||
    clause.amount ||
    (clause.relative && clause.index === main.index + 1)
  )
    return 1.5 - distance;
  if (clause.stance === 'unmoved') return -2 - distance;
  if (clause.stance === 'remark' && clause.index < main.index) return -distance;
  return (clause.index < main.index ? 0.5 : -1.5) - distance;
}

/** What the words around a term add to it or take from it. */
function placementScore(piece: Piece, earlier: Piece | undefined): number {
  if (piece.previous?.key === 'sem' || (leadIn(piece)?.key === 'pelo' && !isDecisive(piece.term)))
    return -4;
  // The brands "Claro" and "Vivo" take an article, unlike the everyday words.
  const isBareBrand =
    !isDecisive(piece.term) &&
    /^\p{Lu}/u.test(piece.term?.spelling ?? '') &&
    isCue(piece.previous, 'not', 'plain', 'and');
  if (isBareBrand) return -6;
  // "520 de tinta".
  if (leadIn(piece)?.previous?.amount && (isLedBy(piece, OF_WORDS) || isLedBy(piece, AT_WORDS)))
    return 0.8;
  if (!earlier) return 0;
  // "Escola Pé de Feijão" is one name, and in "uber pro dentista" the dentist is where the ride led.
  const sharesName =
    earlier.previous !== undefined && isCapitalized(earlier) && isCapitalized(piece);
  return sharesName || isLedBy(piece, TO_WORDS) ? -2 : 0;
}

/** The term that says best what the money was for. */
export function findSubject(story: Story, type: CategoryType): Piece | undefined {
  const retracted = new Set(
    story.pieces.filter((piece) => piece.term && isRetracted(piece)).map((piece) => piece.key),
  );
  const mentions = new Map<string | undefined, number>();
  for (const { term } of story.pieces) {
    const category = term?.[type]?.category;
    mentions.set(category, (mentions.get(category) ?? 0) + 1);
  }

  let best: { piece: Piece; score: number } | undefined;
  for (const clause of story.clauses) {
    for (const piece of clause.pieces) {
      const sense = piece.term?.[type];
      if (!sense) continue;
      let score =
        termScore(piece, sense) + clauseScore(clause, story) + placementScore(piece, best?.piece);
      score += 0.6 * Math.min(mentions.get(sense.category) ?? 1, 3) - 0.6;
      if (retracted.has(piece.key)) score -= 8;
      if (!best || score > best.score) best = { piece, score };
    }
  }
  // For income a faint hint is worse than none, since the verb says more.
  return best && (type === 'expense' || best.score > RANK_SCORE.hint) ? best.piece : undefined;
}
