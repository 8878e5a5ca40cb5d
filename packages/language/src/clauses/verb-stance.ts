import { isDecisive, isMoreThanHint } from '../lexicon/terms.ts';
import { hasCue, is, isIn, isLabel, isLedBy, type Piece } from '../pieces/piece.ts';
import { isIncomeByItself, isMoney } from '../pieces/signs.ts';
import { WORKPLACES } from '../vocabulary/context.ts';
import { POSSESSIVES, TO_WORDS } from '../vocabulary/grammar.ts';
import { CUSTOMERS } from '../vocabulary/people.ts';
import { CARD_USING_VERBS, HANDING_VERBS, LOOSE_VERBS } from '../vocabulary/verbs.ts';
import type { Stance } from './clause.ts';

/** "Ganhei o tênis de 300" and "me pagou um almoço" bring goods, not money. */
function bringsGoods(verb: Piece): boolean {
  const isGift = is(verb, 'ganhei') || is(verb.previous, 'empresa', 'firma');
  const hasArticle = is(verb.next, 'um', 'uma') || (isGift && is(verb.next, 'o', 'a'));
  const { term } = (hasArticle ? verb.next?.next : undefined) ?? {};
  return isGift
    ? term?.expense !== undefined && !term.income
    : isDecisive(term) && !isMoreThanHint(term?.income);
}

/** "Ganhou 83 pontos", "recebi uma notícia", "pelo menos ganhamos". */
function bringsSomethingElse({ key, next }: Piece, pieces: Piece[]): boolean {
  const hasObject =
    is(next, 'um', 'uma') || (next?.kind === 'span' && /^\d/.test(next.key) && !next.date);
  return (hasObject || key === 'ganhamos') && !pieces.some(isMoney);
}

/** "Minha filha gastou 200 no meu cartão". */
function usesSendersCard(verb: Piece, pieces: Piece[]): boolean {
  return (
    isIn(verb, CARD_USING_VERBS) &&
    pieces.some(({ method, previous }) => method === 'credit' && is(previous, 'meu', 'o meu'))
  );
}

/** "A Bia pagou 64 no jantar dela". */
function isTheirOwnPurchase(pieces: Piece[]): boolean {
  const isSettlingUp = (piece: Piece): boolean =>
    piece.cue === 'toMe' ||
    isIn(piece, CUSTOMERS) ||
    piece.key.startsWith('parte') ||
    is(piece, 'fiado', 'divida');
  const saysOnWhat = (piece: Piece): boolean =>
    is(piece, 'no', 'na', 'num', 'numa') && Boolean(piece.previous?.amount && piece.next?.term);
  return (
    !pieces.some(isSettlingUp) &&
    pieces.some((piece) => is(piece, 'dele', 'dela') || saysOnWhat(piece))
  );
}

/** Someone else paid or sent money, which is the sender's business only if it came to them. */
function stanceOfOthers(verb: Piece, pieces: Piece[], hasDebtor: boolean): Stance {
  // "Me mandou comprar pão".
  if (verb.next?.cue === 'toPay') return 'remark';
  // In speech the amount may come after a pause: "mandou pra mim é cento e cinquenta".
  const isCutShort = is(verb.next, 'pra mim') || verb.next?.text === 'é';
  if (isIn(verb, LOOSE_VERBS) && !pieces.some(isMoney) && !isCutShort) return 'silent';
  if (bringsGoods(verb) && !pieces.some((piece) => isIn(piece, CUSTOMERS))) return 'unmoved';
  if (verb.cue === 'theyPaid' && isTheirOwnPurchase(pieces)) return 'unmoved';

  const isIncome = (piece: Piece): boolean =>
    isIncomeByItself(piece) ||
    is(piece, 'sinal', 'fiado') ||
    (isIn(piece.previous, POSSESSIVES) && piece.term?.income?.category === 'salary') ||
    piece.term?.income?.category === 'investments';
  if (hasCue(pieces, 'toMe', 'payer', 'downPayment') || pieces.some(isIncome)) return 'in';
  const namesReceiver = pieces.some((piece) => isLabel(piece) && isLedBy(piece, TO_WORDS));
  return (verb.cue === 'theySent' || hasDebtor) && !namesReceiver ? 'in' : 'unmoved';
}

/** "Acabei de pagar", "consegui vender", "acabou de me pagar", "acabei não pagando". */
function stanceOfManaging({ next }: Piece, pieces: Piece[]): Stance {
  if (next?.cue === 'not') return 'unmoved';
  if (hasCue(pieces, 'toReceive')) return 'in';
  if (!hasCue(pieces, 'toPay')) return 'did';
  return is(next, 'me') ? 'in' : 'out';
}

/** What a clause's verb says of money, were nothing to deny it. */
export function stanceOfVerb(verb: Piece, pieces: Piece[], hasDebtor: boolean): Stance {
  // "Quem pagou o jantar fui eu".
  if (is(verb.previous, 'quem') && is(pieces.at(-1)?.next, 'fui')) return 'out';
  if (usesSendersCard(verb, pieces)) return 'out';
  const isToSender =
    is(verb.previous, 'me') ||
    isIn(verb.previous, CUSTOMERS) ||
    (isLabel(verb.previous) && pieces.some((piece) => is(piece, 'de sinal')));
  if (isIn(verb, HANDING_VERBS) && isToSender && pieces.some(isMoney)) return 'in';

  if (is(verb, 'vendeu', 'recebeu') && isIn(verb.previous, WORKPLACES)) return 'in';

  switch (verb.cue) {
    case 'paid':
    case 'bought':
    case 'saved':
      return 'out';
    case 'sold':
      return 'in';
    case 'did':
    case 'cost':
      return verb.cue;
    case 'redeemed':
    case 'withdrew':
      return pieces.some(isIncomeByItself) ? 'in' : 'out';
    case 'received':
      return bringsGoods(verb) || bringsSomethingElse(verb, pieces) ? 'remark' : 'in';
    case 'arrived':
      return pieces.some(isMoney) ? 'in' : 'silent';
    case 'billed':
      return pieces.some((piece) => piece.method === 'pix' || isMoreThanHint(piece.term?.income))
        ? 'in'
        : 'remark';
    case 'theySent':
    case 'theyPaid':
      return stanceOfOthers(verb, pieces, hasDebtor);
    case 'managed':
      return stanceOfManaging(verb, pieces);
    case 'theirMoney':
    case 'owing':
      return 'unmoved';
    default:
      // "Quero anotar 30 de lanche" wishes only for the note.
      if (verb.cue === 'intending' && hasCue(pieces, 'note')) return 'silent';
      return hasCue(pieces, 'toPay', 'toReceive', 'owing') ? 'unmoved' : 'remark';
  }
}
