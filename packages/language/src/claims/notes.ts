import { piecesOf } from '../clauses/clause.ts';
import { hasCue, is, isCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { isFlow, isRequest } from '../pieces/signs.ts';
import { SMALL_WORDS } from '../vocabulary/grammar.ts';
import type { Claim, Story } from './claim.ts';

/** A note such as "conserto do portão 80" has few words that the vocabulary lacks. */
const MOST_UNKNOWN_WORDS = 3;

export function speaksOfMoney(piece: Piece): boolean {
  return (
    Boolean(piece.term ?? piece.method ?? piece.accountIds ?? piece.installments) ||
    isFlow(piece) ||
    isCue(piece, 'note', 'savings')
  );
}

function namesTerm(pieces: Piece[]): boolean {
  return pieces.some((piece) => piece.term);
}

/** "Me lembra do aluguel de 1600", "Netflix 40 por mês". */
function isAboutSomethingElse({ main, clauses }: Story): boolean {
  const sentence = clauses.filter((clause) => clause.sentence === main.sentence);
  return (
    sentence.some((clause) => clause.asked) ||
    piecesOf(sentence).some((piece) => piece.cue === 'habit' || isRequest(piece))
  );
}

/** "Meu aluguel é 1200", with or without its accent. */
function statesAFact({ main, pieces }: Story): boolean {
  const [opener] = main.pieces;
  if (opener?.key !== 'e' || opener === pieces[0] || opener.previous?.kind !== 'word') return false;
  const namesItsOwn = opener.text === 'é' ? namesTerm(main.pieces) : main.pieces.some(isLabel);
  return !namesItsOwn && !hasCue(pieces, 'cost', 'did');
}

/** "50 reais num lanche é roubo", "100 reais não dá pra nada". */
function isOpinion({ main }: Story): boolean {
  const after = main.pieces.at(-1)?.next;
  return (
    (after?.text === 'é' && isLabel(after.next) && !after.next?.term) ||
    main.pieces.some((piece) => is(piece, 'nao') && isCue(piece.next, 'wondering'))
  );
}

/** "A gasolina tá cara, 6,49". */
function continuesRemark({ main, clauses }: Story, claim: Claim): boolean {
  const hasOwnTerm = namesTerm(main.pieces);
  const others = clauses.filter(({ relative, amount }) => !relative && !amount);
  if (others.some(({ stance }) => stance === 'unmoved')) return true;
  if (hasOwnTerm && claim.marked) return false;
  return others.some(
    ({ stance, index }) => stance === 'remark' && (index < main.index || !hasOwnTerm),
  );
}

function isTerse({ main, pieces }: Story): boolean {
  const words = namesTerm(main.pieces) ? main.pieces : pieces;
  return words.filter((piece) => isLabel(piece) && !piece.term).length <= MOST_UNKNOWN_WORDS;
}

/** "Rebimboca 45": a name that the vocabulary lacks, with a number at one end. */
function isNameAndNumber({ pieces }: Story, { piece: { previous, next } }: Claim): boolean {
  const fits = (piece: Piece): boolean =>
    piece.kind === 'word'
      ? isLabel(piece) || isIn(piece, SMALL_WORDS) || isCue(piece, 'not', 'correction')
      : !piece.time;
  const isAtEdge =
    !previous || (next?.kind !== 'word' && !isIn(previous, SMALL_WORDS) && !is(previous, 'faz'));
  return isAtEdge && pieces.every(fits);
}

/** With no verb at all, a message is a record only if it reads like a note or a bank's notice. */
export function readsAsNote(story: Story, claim: Claim): boolean {
  const { main, pieces } = story;
  if (claim.marked && hasCue(main.pieces, 'settled', 'inflow') && !hasCue(main.pieces, 'habit')) {
    return true;
  }
  // "Alcatra 39,99 o quilo" is a price tag.
  const isPriceTag =
    /^(o|por) (kg|quilo|kilo|litro|metro)$/.test(claim.piece.next?.key ?? '') &&
    !pieces.some((piece) => piece.count);
  if (isPriceTag || isAboutSomethingElse(story)) return false;
  if (pieces.some(isFlow) || hasCue(pieces, 'note')) return true;
  if (isOpinion(story) || statesAFact(story) || continuesRemark(story, claim)) return false;
  if (claim.marked) return true;
  // "O ônibus 432 atrasou".
  if (hasCue(main.pieces, 'happened') || !isTerse(story)) return false;
  return (
    pieces.some(speaksOfMoney) || is(claim.piece.previous, 'por') || isNameAndNumber(story, claim)
  );
}
