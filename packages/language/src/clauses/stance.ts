import { hasCue, is, isCue, isIn, leadIn, type Piece } from '../pieces/piece.ts';
import { isFlow, isRequest } from '../pieces/signs.ts';
import { ASIDE_AFTER } from '../vocabulary/grammar.ts';
import { piecesBefore, type Clause, type Stance } from './clause.ts';
import { isVerb } from './split.ts';
import { stanceOfVerb } from './verb-stance.ts';

type Parts = Pick<Clause, 'pieces' | 'amount' | 'verb'>;

/** "10 de troco", but not "botei 50 de saldo no bilhete". */
function isNamedAsideAfter({ next }: Piece, before: Piece[]): boolean {
  if (isIn(next, ASIDE_AFTER)) return true;
  const noun = next?.text.toLowerCase() === 'de' ? next.next : undefined;
  if (noun?.cue !== 'aside' || noun.key.endsWith(' de')) return false;
  return noun.key !== 'saldo' || !hasCue(before, 'did', 'bought');
}

/** "Saldo atual R$ 90", but not "com desconto ficou 80" or "paguei o restante 80". */
function isNamedAsideBefore({ previous }: Piece, before: Piece[]): boolean {
  const noun = before.findLast(
    (piece) => isFlow(piece) || isCue(piece, 'aside', 'paid', 'received'),
  );
  if (noun?.cue !== 'aside' || is(previous, 'por')) return false;
  if (is(noun.previous, 'o') && isVerb(leadIn(noun))) return false;
  const isCondition = is(leadIn(noun), 'com') && noun.key !== 'saldo';
  return !isCondition || previous?.key.endsWith('de') === true;
}

/** "Seu saldo", whose amount may follow in the next clause. */
function isSubjectAside(piece: Piece): boolean {
  return piece.cue === 'aside' && !is(leadIn(piece), 'com', 'de', 'sem', 'do', 'no');
}

function isNegated(verb: Piece): boolean {
  const start = is(verb.previous, 'me', 'te', 'eu', 'ja', 'se') ? verb.previous : verb;
  return isCue(start?.previous, 'not') || is(verb.next, 'nada', 'nadinha', 'nem');
}

/** In the North-East the "não" comes last: "paguei a luz ainda não". */
function endsInDenial(pieces: Piece[]): boolean {
  const last = pieces.findLast((piece) => piece.kind !== 'mark');
  if (last?.key !== 'nao' || last === pieces[0]) return false;
  const following = last.next?.kind === 'mark' ? last.next.next : last.next;
  const opensCorrection =
    Boolean(following?.amount ?? following?.next?.amount) || isCue(following, 'cost', 'correction');
  return is(last.previous, 'ainda') || !opensCorrection;
}

/** "Se eu pagar" supposes, where the "se" of "se machucou" does not. */
function isSupposed(before: Piece[]): boolean {
  return before.findLast((piece) => isCue(piece, 'supposing', 'happened'))?.cue === 'supposing';
}

/** "Minha colega paga 4.500 de aluguel", unlike "luz paga 150". */
function isSomeonesHabit(head: Piece, before: Piece[]): boolean {
  const hasPersonBefore =
    head.previous?.kind === 'word' && !before.some((piece) => piece.term ?? is(piece, 'conta'));
  return head.key === 'paga' && head.next?.amount !== undefined && hasPersonBefore;
}

/** The verb that speaks for the clause, if one does. */
export function verbOf(pieces: Piece[], amount: Piece | undefined): Piece | undefined {
  const verb = pieces.find((piece) => isVerb(piece) && piece.cue !== 'note');
  if (!verb) return undefined;
  // "R$ 90 no Bar Tem Tudo".
  const comesTooLate =
    verb.cue === 'quoting' &&
    amount !== undefined &&
    verb.start > amount.start &&
    !is(verb, 'venceu', 'vencia', 'subiu', 'aumentou');
  // "Seu Pix agendado foi efetivado".
  const isOvertaken =
    verb.cue === 'owing' &&
    pieces.some(({ cue, start }) => cue === 'settled' && start > verb.start);
  return comesTooLate || isOvertaken ? undefined : verb;
}

export function stanceOf({ pieces, amount, verb }: Parts, hasDebtor: boolean): Stance {
  const beforeAmount = piecesBefore(pieces, amount);
  if (
    amount &&
    (isNamedAsideAfter(amount, beforeAmount) || isNamedAsideBefore(amount, beforeAmount))
  ) {
    return 'remark';
  }

  const head = verb ?? pieces.find(isFlow);
  const before = head ? piecesBefore(pieces, head) : beforeAmount;
  if (before.some(isRequest) && !hasCue(pieces, 'happened')) return 'unmoved';
  // "Pagar luz 150" is a thing to do.
  if (!verb && hasCue(before, 'toPay', 'toReceive')) return 'unmoved';
  if (head && isSomeonesHabit(head, before)) return 'unmoved';
  if (!head && !amount) return pieces.some(isSubjectAside) ? 'remark' : 'silent';

  const stance = verb ? stanceOfVerb(verb, pieces, hasDebtor) : 'silent';
  const isUnreal =
    (head !== undefined && isNegated(head)) || isSupposed(before) || endsInDenial(pieces);
  if (!isUnreal) return stance;
  // "Não aguentei" denies no payment, so it does not hold for what follows.
  return stance === 'did' || stance === 'cost' || stance === 'remark' ? 'remark' : 'unmoved';
}
