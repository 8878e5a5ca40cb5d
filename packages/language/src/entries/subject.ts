import type { CategoryType } from '@foiquanto/domain/categories';
import type { Story } from '../claims/claim.ts';
import { isMovement, type Clause } from '../clauses/clause.ts';
import { isDecisive, type Sense } from '../lexicon/terms.ts';
import { is, isCue, isLedBy, leadIn, type Piece } from '../pieces/piece.ts';
import { isRetracted } from '../pieces/signs.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';

// A term's score is the sum of what it is, which clause it is in and which words surround it.
const KIND = { verb: 7, thing: 6, place: 5, hint: 2 };
const CLAUSE = {
  main: 4,
  paying: 3,
  acting: 1.5,
  earlier: 0.5,
  remark: 0,
  later: -1.5,
  unmoved: -2,
};
const DISTANCE = { perClause: 0.25, perSentence: 1.4 };
const PLACEMENT = { afterAmount: 0.8, detail: -2, incidental: -4, everydayWord: -6, retracted: -8 };
const AGREEMENT = { perTerm: 0.6, mostTerms: 2 };

function isCapitalized(piece: Piece | undefined): boolean {
  return piece?.kind === 'word' && piece.previous !== undefined && /^\p{Lu}/u.test(piece.text);
}

/** "Hotel em Gravatá" is not about a tie, nor "a Pipoca, minha gata" about popcorn. */
function isProperName({ text, term, previous }: Piece): boolean {
  if (!/^\p{Lu}\p{Ll}/u.test(text) || !/^\p{Ll}/u.test(term?.spelling ?? '')) return false;
  return is(previous, 'em', 'a', 'o', 'pra', 'dona', 'seu') || isCapitalized(previous);
}

function kindScore(piece: Piece, { rank }: Sense): number {
  // "Abasteci" says as much as "gasolina", but anything can "render".
  if (NOUN_OF_VERB.has(piece.key) && !is(piece, 'rendeu')) return KIND.verb;
  return KIND[rank === 'thing' && isProperName(piece) ? 'hint' : rank];
}

function roleOf(clause: Clause, { main, governor }: Story): keyof typeof CLAUSE {
  const { stance, amount, relative, index } = clause;
  if (clause === main) return 'main';
  if (clause === governor || isMovement(stance)) return 'paying';
  if (stance === 'did' || amount || (relative && index === main.index + 1)) return 'acting';
  if (stance === 'unmoved') return 'unmoved';
  if (index > main.index) return 'later';
  return stance === 'remark' ? 'remark' : 'earlier';
}

function clauseScore(clause: Clause, story: Story): number {
  const clausesAway = Math.abs(clause.index - story.main.index);
  const sentencesAway = Math.abs(clause.sentence - story.main.sentence);
  return (
    CLAUSE[roleOf(clause, story)] -
    clausesAway * DISTANCE.perClause -
    sentencesAway * DISTANCE.perSentence
  );
}

function placementScore(piece: Piece, earlier: Piece | undefined): number {
  const isHint = !isDecisive(piece.term);
  // "Sem carro", "paguei pelo celular".
  if (is(piece.previous, 'sem') || (isHint && is(leadIn(piece), 'pelo'))) {
    return PLACEMENT.incidental;
  }
  // The brands "Claro" and "Vivo" take an article, unlike the everyday words.
  const isBrand = isHint && /^\p{Lu}/u.test(piece.term?.spelling ?? '');
  if (isBrand && isCue(piece.previous, 'not', 'plain', 'and')) return PLACEMENT.everydayWord;
  // "520 de tinta".
  if (leadIn(piece)?.previous?.amount && (isLedBy(piece, OF_WORDS) || isLedBy(piece, AT_WORDS))) {
    return PLACEMENT.afterAmount;
  }
  // "Escola Pé de Feijão" is one name, and in "uber pro dentista" the dentist is where the ride led.
  const sharesName = isCapitalized(earlier) && isCapitalized(piece);
  return earlier && (sharesName || isLedBy(piece, TO_WORDS)) ? PLACEMENT.detail : 0;
}

/** The term that says best what the money was for. */
export function findSubject(story: Story, type: CategoryType): Piece | undefined {
  const terms = story.pieces.filter((piece) => piece.term?.[type]);
  const retracted = new Set(terms.filter(isRetracted).map((piece) => piece.key));
  const agreeing = new Map<string | undefined, number>();
  for (const category of terms.map(({ term }) => term?.[type]?.category)) {
    agreeing.set(category, (agreeing.get(category) ?? -1) + 1);
  }

  let best: { piece: Piece; score: number } | undefined;
  for (const clause of story.clauses) {
    for (const piece of clause.pieces) {
      const sense = piece.term?.[type];
      if (!sense) continue;
      const placement = retracted.has(piece.key)
        ? PLACEMENT.retracted
        : placementScore(piece, best?.piece);
      const agreement =
        AGREEMENT.perTerm * Math.min(agreeing.get(sense.category) ?? 0, AGREEMENT.mostTerms);
      const score = kindScore(piece, sense) + clauseScore(clause, story) + placement + agreement;
      if (!best || score > best.score) best = { piece, score };
    }
  }
  // For income a faint hint is worse than none, since the verb says more.
  return best && (type === 'expense' || best.score > KIND.hint) ? best.piece : undefined;
}
