import { isDecisive } from '../lexicon/terms.ts';
import {
  hasCue,
  isCue,
  isIncomeByItself,
  isLabel,
  isLedBy,
  leadIn,
  type Piece,
} from '../pieces/piece.ts';
import { CUSTOMERS } from '../vocabulary/earning.ts';
import { TO_WORDS } from '../vocabulary/grammar.ts';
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

/** "Saldo atual R$ 90" and "10 de troco", but not "com desconto ficou 80" or "paguei o restante, 80". */
function isAside(before: Piece[], amount: Piece): boolean {
  const noun = amount.next?.text.toLowerCase() === 'de' ? amount.next?.next : undefined;
  // One also puts "saldo" on a travel card.
  if (
    noun?.cue === 'aside' &&
    !noun.key.endsWith(' de') &&
    !(noun.key === 'saldo' && hasCue(before, 'did', 'bought'))
  )
    return true;

  const nearest = before.findLast((piece) =>
    isCue(piece, 'aside', 'outflow', 'settled', 'inflow', 'paid', 'received'),
  );
  if (nearest?.cue !== 'aside' || amount.previous?.key === 'por') return false;
  if (nearest.previous?.key === 'o' && isVerb(leadIn(nearest))) return false;
  const isCondition = leadIn(nearest)?.key === 'com' && nearest.key !== 'saldo';
  return !isCondition || amount.previous?.key.endsWith('de') === true;
}

function isNegated(verb: Piece): boolean {
  const before = /^(me|te|eu|ja|se)$/.test(verb.previous?.key ?? '') ? verb.previous : verb;
  return isCue(before?.previous, 'not') || /^(nada|nadinha|nem)$/.test(verb.next?.key ?? '');
}

/** In the North-East the "não" comes last: "paguei a luz ainda não". */
function endsInDenial(pieces: Piece[]): boolean {
  const last = pieces.findLast((piece) => piece.kind !== 'mark');
  if (last?.key !== 'nao' || last === pieces[0]) return false;
  const following = last.next?.kind === 'mark' ? last.next.next : last.next;
  return (
    last.previous?.key === 'ainda' ||
    !(following?.amount ?? following?.next?.amount ?? isCue(following, 'cost', 'correction'))
  );
}

/** "Ganhei um tênis de 300" or "me pagou um almoço" brings goods, not money. */
function isGoods({ next: article }: Piece): boolean {
  const term = /^(um|uma)$/.test(article?.key ?? '') ? article?.next?.term : undefined;
  return isDecisive(term) && (term?.income?.rank ?? 'hint') === 'hint';
}

/** The others need a word of money beside them: people also send messages and leave notes. */
const MONEY_ONLY_VERBS =
  /^(pag|quit|acert|deposit|transf|fez|fizeram|devolv|empres|pix|repass|compr)/;

/** "A Bia pagou 64 no jantar dela". */
function isOwnPurchase(pieces: Piece[]): boolean {
  if (
    pieces.some(({ cue, key }) => cue === 'toMe' || CUSTOMERS.has(key) || key.startsWith('parte'))
  )
    return false;
  return pieces.some(
    ({ key, previous, next }) =>
      /^del[ea]$/.test(key) || (previous?.amount && /^n(o|a|um|uma)$/.test(key) && next?.term),
  );
}

function stanceOfOthers(verb: Piece, pieces: Piece[], hasDebtor: boolean): Stance {
  // "Me mandou comprar pão".
  if (verb.next?.cue === 'toPay') return 'remark';
  if (
    !MONEY_ONLY_VERBS.test(verb.key) &&
    !pieces.some(isMoney) &&
    verb.next?.key !== 'pra mim' &&
    verb.next?.text !== 'é'
  )
    return 'silent';
  if (isGoods(verb) && !hasCue(pieces, 'payer')) return 'unmoved';
  if (verb.cue === 'theyPaid' && isOwnPurchase(pieces)) return 'unmoved';

  const isIncome = (piece: Piece): boolean =>
    isIncomeByItself(piece) || piece.term?.income?.category === 'investments';
  if (hasCue(pieces, 'toMe', 'payer', 'downPayment') || pieces.some(isIncome)) return 'in';
  const namesReceiver = pieces.some((piece) => isLabel(piece) && isLedBy(piece, TO_WORDS));
  return (verb.cue === 'theySent' || hasDebtor) && !namesReceiver ? 'in' : 'unmoved';
}

function isMoney(piece: Piece): boolean {
  return (
    Boolean(piece.amount ?? piece.method ?? piece.term?.income) ||
    /^(dinheiro|grana|valor)$/.test(piece.key)
  );
}

/** "Ganhou 83 pontos", "recebi uma notícia". */
function isNoMoney({ next }: Piece, pieces: Piece[]): boolean {
  const hasObject = /^(um|uma|\d.*)$/.test(next?.key ?? '') && next?.date === undefined;
  return hasObject && !pieces.some(isMoney);
}

function stanceOfVerb(verb: Piece, pieces: Piece[], hasDebtor: boolean): Stance {
  switch (verb.cue) {
    case 'paid':
    case 'bought':
    case 'saved':
      return 'out';
    case 'redeemed':
    case 'withdrew':
      return pieces.some(isIncomeByItself) ? 'in' : 'out';
    case 'received':
      return isGoods(verb) || isNoMoney(verb, pieces) ? 'remark' : 'in';
    case 'sold':
      return 'in';
    case 'arrived':
      return pieces.some(isMoney) ? 'in' : 'silent';
    case 'billed':
      return pieces.some(
        (piece) => piece.method === 'pix' || (piece.term?.income?.rank ?? 'hint') !== 'hint',
      )
        ? 'in'
        : 'remark';
    case 'theySent':
    case 'theyPaid':
      return stanceOfOthers(verb, pieces, hasDebtor);
    case 'did':
    case 'cost':
      return verb.previous?.key === 'me' &&
        /^(deu|deram|passou|passaram)$/.test(verb.key) &&
        pieces.some(isMoney)
        ? 'in'
        : verb.cue;
    case 'managed':
      if (verb.next?.cue === 'not') return 'unmoved';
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

/** A verb of state speaks only of an amount that follows it, unlike in "R$ 90 no Bar Tem Tudo". */
export function verbOf(pieces: Piece[], amount: Piece | undefined): Piece | undefined {
  const verb = pieces.find((piece) => isVerb(piece) && piece.cue !== 'note');
  const comesTooLate = verb?.cue === 'quoting' && amount !== undefined && verb.start > amount.start;
  // "Seu Pix agendado foi efetivado".
  const isOvertaken =
    verb?.cue === 'owing' &&
    pieces.some((piece) => piece.cue === 'settled' && piece.start > verb.start);
  return comesTooLate || isOvertaken ? undefined : verb;
}

export function stanceOf(pieces: Piece[], amount: Piece | undefined, hasDebtor: boolean): Stance {
  if (amount && isAside(pieces.slice(0, pieces.indexOf(amount)), amount)) return 'remark';

  const verb = verbOf(pieces, amount);
  const head = verb ?? pieces.find((piece) => isCue(piece, 'outflow', 'settled', 'inflow'));
  const headStart = (head ?? amount)?.start ?? Infinity;
  const before = pieces.filter((piece) => piece.start < headStart);
  if (
    (hasCue(before, 'request') && !hasCue(pieces, 'happened')) ||
    (!verb && hasCue(before, 'toPay', 'toReceive'))
  )
    return 'unmoved';

  // "Minha colega paga 4.500 de aluguel", unlike "luz paga 150".
  if (
    head?.key === 'paga' &&
    head.previous?.kind === 'word' &&
    head.next?.amount &&
    !before.some((piece) => piece.term ?? piece.key === 'conta')
  )
    return 'unmoved';

  // "Minha filha gastou 200 no meu cartão".
  const isOnSendersCard = pieces.some(
    (piece) => piece.method === 'credit' && piece.previous?.key.endsWith('meu'),
  );
  if (
    isOnSendersCard &&
    isCue(verb, 'theyPaid', 'theirMoney') &&
    /^(gast|compr|torr)/.test(verb?.key ?? '')
  )
    return 'out';

  const stance = verb ? stanceOfVerb(verb, pieces, hasDebtor) : 'silent';
  const isUnreal =
    (head && isNegated(head)) ||
    ((head ?? amount) &&
      before.findLast((piece) => isCue(piece, 'supposing', 'happened'))?.cue === 'supposing');
  if (!isUnreal && !endsInDenial(pieces)) return stance;
  return stance === 'did' || stance === 'cost' || stance === 'remark' ? 'remark' : 'unmoved';
}
