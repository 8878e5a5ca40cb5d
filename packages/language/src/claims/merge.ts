import { isMovement, piecesOf, type Clause } from '../clauses/clause.ts';
import { isVerb } from '../clauses/split.ts';
import { hasCue, is, isCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { followsVerbOfMoney } from '../pieces/signs.ts';
import { AGAIN_WORDS, APOLOGIES } from '../vocabulary/grammar.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';
import type { Claim } from './claim.ts';
import { installmentsPricedBy, isUnitPrice } from './multiply.ts';
import { isDownPayment } from './totals.ts';

/** Two amounts, one after the other. */
interface Pair {
  earlier: Claim;
  later: Claim;
  /** From the end of the earlier one's clause to the end of the later one's. */
  said: Piece[];
  /** The later one comes with a known thing, or with any name at all, that the earlier lacks. */
  hasNewTerm: boolean;
  hasNewLabel: boolean;
}

/** Which of them moved. A rule gives undefined where it does not apply. */
type Verdict = 'earlier' | 'later' | 'both' | undefined;

function byDirection({ earlier, later }: Pair): Verdict {
  const areOpposed =
    isMovement(earlier.stance) && isMovement(later.stance) && earlier.stance !== later.stance;
  return areOpposed || isDownPayment(earlier) || isDownPayment(later) ? 'both' : undefined;
}

/** "Deu 240, minha parte foi 60", "o de 200 saiu por 150". */
function byWhatWasLeftToPay({ earlier, later, said }: Pair): Verdict {
  const { next } = earlier.piece;
  const link = isCue(next, 'cost') ? next?.next : next;
  const isMarkedDown = is(link, 'por') && link?.next === later.piece;
  return isMarkedDown || hasCue(said, 'share') ? 'later' : undefined;
}

/** "Paguei 500 da dívida de 2000", "200 dos 600 que devia". */
function byPartPayment({ earlier, later, said }: Pair): Verdict {
  const isPartOf =
    is(earlier.piece.next, 'da', 'do', 'das', 'dos') &&
    is(later.piece.previous, 'de', 'dos', 'das');
  const isOnePhrase =
    later.clause.index === earlier.clause.index + 1 &&
    !later.clause.verb &&
    said[0]?.previous?.kind === 'word' &&
    !hasCue(said, 'and');
  return isPartOf && isOnePhrase && later.cents > earlier.cents && !installmentsPricedBy(later)
    ? 'earlier'
    : undefined;
}

/** In "2000 em 10x de 220" the total is the price before interest, unless it differs only by rounding. */
function byInstallments({ earlier, later, hasNewTerm }: Pair): Verdict {
  const installments = installmentsPricedBy(later);
  if (!installments || installmentsPricedBy(earlier)) return undefined;
  if (Math.abs(later.cents - earlier.cents) < installments * 100) return 'earlier';
  return hasNewTerm ? undefined : 'later';
}

function isCorrected({ earlier, later }: Pair): boolean {
  for (let piece = earlier.piece.next; piece && piece !== later.piece; piece = piece.next) {
    if (piece.cue === 'correction' || isIn(piece, APOLOGIES)) return true;
    if (piece.key === 'nao' && !isLabel(piece.next) && !is(piece.previous, 'e')) return true;
  }
  return false;
}

/** "Trinta, não, trinta e cinco no lanche", "dezenove, dezenove reais". */
function byCorrection(pair: Pair): Verdict {
  const { earlier, later, hasNewTerm } = pair;
  const isRepeated = later.cents === earlier.cents;
  const runsOn = earlier.piece.next === later.piece || isCue(earlier.piece.next, 'that');
  if (isRepeated && runsOn && !hasCue(pair.said, 'and')) return 'later';
  const isSameMatter = isRepeated || !hasNewTerm || !earlier.clause.pieces.some(isLabel);
  return isSameMatter && isCorrected(pair) ? 'later' : undefined;
}

/** "Uber 20 e almoço 30". */
function byNewTerm({ hasNewTerm }: Pair): Verdict {
  return hasNewTerm ? 'both' : undefined;
}

/** "A camisa 10 do Santos por 329", "camisa 10 do Bahia 249,90". */
function byPrice({ earlier, later, said: [first], hasNewLabel }: Pair): Verdict {
  const continuesName = isLabel(first) && first?.previous?.kind === 'word';
  if (
    continuesName &&
    !earlier.marked &&
    is(earlier.piece.next, 'do', 'da') &&
    isLabel(earlier.piece.previous)
  ) {
    return 'later';
  }
  return is(later.piece.previous, 'por') && (!hasNewLabel || continuesName) ? 'later' : undefined;
}

/** "45 e não 54", "R$ 6 de cashback pela compra de R$ 316". */
function byReference({ later, said }: Pair): Verdict {
  const namesTheCause = said.some(
    (piece) => piece.cue === 'outflow' && is(piece.previous, 'sua', 'seu', 'pela', 'da'),
  );
  return isCue(later.piece.previous, 'not') || namesTheCause ? 'earlier' : undefined;
}

/** "E mais 20", "ônibus 5, ônibus 5". */
function isAnother({ later, said, hasNewLabel }: Pair): boolean {
  const isListed = later.stance === 'silent' && later.clause.pieces.some(isLabel);
  // "Mais os 10%" adds to the same bill.
  const saysAgain =
    said.some((piece) => piece.date ?? isIn(piece, AGAIN_WORDS)) &&
    !said.some(({ key }) => key.endsWith('%'));
  return hasNewLabel || isListed || saysAgain;
}

/** "Paguei 26 num misto. Vinte e seis!" */
function byEcho(pair: Pair): Verdict {
  return pair.later.cents === pair.earlier.cents && !isAnother(pair) ? 'earlier' : undefined;
}

/** "200 a 5,89 o litro", "12 cada, total 36", "cobrou 200 mas paguei 180". */
function byFinalFigure({ earlier, later, said }: Pair): Verdict {
  if (isUnitPrice(later) && !isUnitPrice(earlier)) return 'earlier';
  const isDiscounted = said.some((piece) => is(piece, 'desconto', 'cupom', 'cupom de', 'off'));
  return isUnitPrice(earlier) || isDiscounted || hasCue(said, 'but', 'total') ? 'later' : undefined;
}

function byAddition(pair: Pair): Verdict {
  return isAnother(pair) ? 'both' : undefined;
}

/** "Livro de Cálculo 2, paguei 75", "a conta deu 80, paguei 88". */
function bySurerFigure({ earlier, later }: Pair): Verdict {
  const mayBeName = !earlier.marked && !followsVerbOfMoney(earlier.piece);
  const isSurer =
    later.marked || earlier.cents < 1000 || isCue(later.clause.verb, 'paid', 'cost', 'received');
  const isWhatWasPaid = earlier.stance === 'cost' && isMovement(later.clause.stance);
  return (mayBeName && isSurer) || isWhatWasPaid ? 'later' : undefined;
}

/** "Mercado 50 + 30", "50 no Pix e 30 em dinheiro". */
function byParts({ later, said }: Pair): Verdict {
  return is(later.piece.previous, '+') || said.some((piece) => piece.method) ? 'both' : undefined;
}

/** The first rule that applies decides. */
const RULES = [
  byDirection,
  byWhatWasLeftToPay,
  byPartPayment,
  byInstallments,
  byCorrection,
  byNewTerm,
  byPrice,
  byReference,
  byEcho,
  byFinalFigure,
  byAddition,
  bySurerFigure,
  byParts,
];

function verdictOn(pair: Pair): Verdict {
  for (const rule of RULES) {
    const verdict = rule(pair);
    if (verdict) return verdict;
  }
  return undefined;
}

function namesPurchase(piece: Piece): boolean {
  if (isVerb(piece)) return NOUN_OF_VERB.has(piece.key);
  return piece.term !== undefined && (isLabel(piece) || piece.next?.amount !== undefined);
}

function pairOf(earlier: Claim, later: Claim, clauses: Clause[]): Pair {
  const said = piecesOf(clauses.slice(earlier.clause.index + 1, later.clause.index + 1));
  const known = new Set(earlier.clause.pieces.map((piece) => piece.key));
  const hasNewTerm = said.some((piece) => namesPurchase(piece) && !known.has(piece.key));
  const hasNewLabel = later.clause.pieces.some((piece) => isLabel(piece) && !known.has(piece.key));
  return { earlier, later, said, hasNewTerm, hasNewLabel };
}

/** The one or two claims that two neighbours come to. */
export function merge(earlier: Claim, later: Claim, clauses: Clause[]): Claim[] {
  switch (verdictOn(pairOf(earlier, later, clauses))) {
    case 'both':
      return [earlier, later];
    case 'earlier':
      return [earlier];
    case 'later':
      return [
        isMovement(later.stance)
          ? later
          : { ...later, stance: earlier.stance, governor: earlier.governor },
      ];
    case undefined:
      return [{ ...earlier, otherCents: later.cents }];
  }
}
