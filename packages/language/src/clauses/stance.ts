import { hasCue, isCue, isLabel, isLedBy, leadIn, type Piece } from '../pieces/piece.ts';
import { OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { isVerb } from './split.ts';

/** What a clause says of money. */
export type Stance =
  /** The sender's money went out, or came in. */
  | 'out'
  | 'in'
  /** The sender did something, or something came to a sum. Either may be a purchase. */
  | 'did'
  | 'cost'
  /** Money that has not moved, or is not the sender's. It holds for a list that follows. */
  | 'unmoved'
  /** A price, a plan or a balance. It holds for the clause's own amount only. */
  | 'remark'
  | 'silent';

/** "Saldo atual R$ 90" and "10 de troco", but not "com desconto ficou 80". */
function isAside(before: Piece[], amount: Piece): boolean {
  if (OF_WORDS.has(amount.next?.key ?? '') && isCue(amount.next?.next, 'aside')) return true;
  const nearest = before.findLast((piece) =>
    isCue(piece, 'aside', 'outflow', 'inflow', 'paid', 'received'),
  );
  if (nearest?.cue !== 'aside' || amount.previous?.key === 'por') return false;
  return leadIn(nearest)?.key !== 'com' || amount.previous?.key.endsWith('de') === true;
}

function isNegated(verb: Piece): boolean {
  const before = /^(me|te|eu|ja|se)$/.test(verb.previous?.key ?? '') ? verb.previous : verb;
  return isCue(before?.previous, 'not');
}

/** "Me pagou um almoço" is a treat, where "me pagou o almoço de ontem, 30" may be a debt. */
function isTreat(verb: Piece): boolean {
  return (
    verb.key.startsWith('pag') &&
    /^(um|uma)$/.test(verb.next?.key ?? '') &&
    verb.next?.next?.term?.expense !== undefined &&
    !verb.next.next.term.income
  );
}

function stanceOfOthers(verb: Piece, pieces: Piece[]): Stance {
  if (isTreat(verb)) return 'unmoved';
  if (
    hasCue(pieces, 'toMe', 'payer') ||
    pieces.some((piece) => piece.term?.income?.rank === 'thing')
  )
    return 'in';
  const namesReceiver = pieces.some((piece) => isLabel(piece) && isLedBy(piece, TO_WORDS));
  return verb.cue === 'theySent' && !namesReceiver ? 'in' : 'unmoved';
}

function isMoney(piece: Piece): boolean {
  return (
    Boolean(piece.amount ?? piece.method ?? piece.term?.income) || /^(grana|valor)$/.test(piece.key)
  );
}

function stanceOfVerb(verb: Piece, pieces: Piece[]): Stance {
  switch (verb.cue) {
    case 'paid':
    case 'bought':
    case 'saved':
    case 'redeemed':
    case 'withdrew':
      return 'out';
    case 'received':
    case 'sold':
      return 'in';
    case 'arrived':
      return pieces.some(isMoney) ? 'in' : 'silent';
    case 'theySent':
    case 'theyPaid':
      return stanceOfOthers(verb, pieces);
    case 'did':
    case 'cost':
      return verb.previous?.key === 'me' &&
        /^(deu|deram|passou)$/.test(verb.key) &&
        pieces.some(isMoney)
        ? 'in'
        : verb.cue;
    case 'managed':
      if (hasCue(pieces, 'toReceive')) return 'in';
      if (hasCue(pieces, 'toPay')) return verb.next?.key === 'me' ? 'in' : 'out';
      return 'did';
    case 'theirMoney':
    case 'owing':
      return 'unmoved';
    case 'intending':
      if (hasCue(pieces, 'note')) return 'silent';
      return hasCue(pieces, 'toPay', 'toReceive') ? 'unmoved' : 'remark';
    default:
      return hasCue(pieces, 'toPay', 'toReceive', 'owing') ? 'unmoved' : 'remark';
  }
}

export function stanceOf(pieces: Piece[], amount: Piece | undefined): Stance {
  if (amount && isAside(pieces.slice(0, pieces.indexOf(amount)), amount)) return 'remark';

  const verb = pieces.find(isVerb);
  const head = verb ?? pieces.find((piece) => isCue(piece, 'outflow', 'inflow')) ?? amount;
  const before = head ? pieces.slice(0, pieces.indexOf(head)) : pieces;
  if (hasCue(before, 'request')) return 'unmoved';
  if (!verb && hasCue(before, 'toPay', 'toReceive')) return 'unmoved';

  const stance = verb ? stanceOfVerb(verb, pieces) : 'silent';
  if (head && ((isNegated(head) && head !== amount) || hasCue(before, 'supposing'))) {
    return stance === 'out' || stance === 'in' || stance === 'unmoved' || !verb
      ? 'unmoved'
      : 'remark';
  }
  return stance;
}
