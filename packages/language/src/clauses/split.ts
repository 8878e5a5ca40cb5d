import type { Cue } from '../lexicon/cues.ts';
import { is, isCue, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { SMALL_WORDS } from '../vocabulary/grammar.ts';
import { CREDITOR_VERBS } from '../vocabulary/verbs.ts';

const VERBS = new Set<Cue | undefined>([
  'paid',
  'bought',
  'did',
  'cost',
  'received',
  'sold',
  'arrived',
  'theySent',
  'theyPaid',
  'theirMoney',
  'managed',
  'saved',
  'redeemed',
  'withdrew',
  'intending',
  'owing',
  'quoting',
  'billed',
  'note',
]);

export function isVerb(piece: Piece | undefined): boolean {
  return VERBS.has(piece?.cue);
}

/** Cuts a list wherever `startsAnew` says that an item opens a new run. */
function cut(pieces: Piece[], startsAnew: (piece: Piece, previous: Piece) => boolean): Piece[][] {
  const runs: Piece[][] = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    if (run && piece.previous && !startsAnew(piece, piece.previous)) run.push(piece);
    else runs.push([piece]);
  }
  return runs;
}

function cutAt(pieces: Piece[], starts: (Piece | undefined)[]): Piece[][] {
  if (starts.length === 0) return [pieces];
  const startSet = new Set(starts);
  return cut(pieces, (piece) => startSet.has(piece));
}

/** A full stop with no space after it stands for a space: "gastei.64.no.açougue". */
function endsSentence(mark: Piece, next: Piece): boolean {
  return /^[!?\n]$/.test(mark.key) || (mark.key === '.' && next.start > mark.start + 1);
}

export function splitSentences(pieces: Piece[]): Piece[][] {
  return cut(
    pieces,
    (piece, previous) => endsSentence(previous, piece) && !/^[.!?\n]$/.test(piece.key),
  );
}

/** At commas, brackets and emoji. Colons and dashes tie a label to its amount, so they do not cut. */
export function splitAtPauses(sentence: Piece[]): Piece[][] {
  return cut(
    sentence,
    (piece, previous) =>
      previous.kind === 'mark' &&
      !(previous.term && piece.amount) &&
      !/^[-:=.$"'~>→]$/.test(previous.key) &&
      piece.kind !== 'mark',
  );
}

/** A verb takes along the words that lean on it: "eu não me". */
function startOfVerb(verb: Piece): Piece {
  let start = verb;
  while (
    start.previous &&
    (isCue(start.previous, 'not', 'supposing', 'payer', 'share') ||
      is(start.previous, 'me', 'eu', 'ja', 'so', 'ainda'))
  ) {
    start = start.previous;
  }
  return start;
}

/** "Gastei foi 16" and "tá devendo" are one verb each, and "que mostrei custa" two. */
function continuesVerb(verb: Piece): boolean {
  const { previous } = verb;
  if (!isVerb(previous) || isCue(verb, 'paid', 'bought', 'received', 'sold')) return false;
  if (isCue(verb, 'cost')) return !isCue(previous, 'quoting');
  return !(isCue(previous, 'did', 'bought') && isCue(verb, 'quoting', 'intending', 'owing'));
}

/** Speech has no commas, so each further verb opens a clause. */
function splitAtVerbs(pieces: Piece[]): Piece[][] {
  const further = pieces.filter(isVerb).slice(1);
  return cutAt(pieces, further.filter((verb) => !continuesVerb(verb)).map(startOfVerb));
}

/** In "uber 14 no pix almoço 31", the next item starts at "almoço". */
function nextLabel(amount: Piece): Piece | undefined {
  let piece = amount.next;
  while (piece && !piece.amount && (piece.kind !== 'word' || isIn(piece, SMALL_WORDS))) {
    piece = piece.next;
  }
  return piece;
}

/** In "gastei 50 no bar saldo 200" or "dei 50 num lanche de 32", the second amount takes a word along. */
function ownLeadIn(amount: Piece): Piece {
  for (let piece = amount.previous; piece && !piece.amount; piece = piece.previous) {
    if (
      piece.installments ??
      isCue(piece, 'aside', 'total', 'not', 'correction', 'outflow', 'inflow', 'share')
    ) {
      return piece;
    }
  }
  const priced = amount.previous?.key === 'de' ? amount.previous.previous : undefined;
  return priced && isLabel(priced) ? priced : amount;
}

function splitAtAmounts(pieces: Piece[]): Piece[][] {
  const amounts = pieces.filter((piece) => piece.amount);
  const [first] = amounts;
  if (!first || amounts.length === 1) return [pieces];
  const labelsComeFirst = pieces.slice(0, pieces.indexOf(first)).some(isLabel);
  return cutAt(
    pieces,
    labelsComeFirst ? amounts.slice(0, -1).map(nextLabel) : amounts.slice(1).map(ownLeadIn),
  );
}

/** "Os 18 que gastei no lanche" is one clause. */
function tiesAmountToVerb({ cue, previous, next }: Piece): boolean {
  const verb = next?.key === 'eu' ? next.next : next;
  return (
    cue === 'that' &&
    previous?.amount !== undefined &&
    isCue(verb, 'paid', 'received') &&
    !isIn(verb, CREDITOR_VERBS)
  );
}

function opensClause(piece: Piece): boolean {
  return isCue(piece, 'and', 'but', 'that') && !tiesAmountToVerb(piece);
}

/** Each run has at most one verb and one amount. */
export function splitClauses(phrase: Piece[]): Piece[][] {
  const clauses: Piece[][] = [];
  for (const joined of cut(phrase, opensClause)) {
    for (const withVerb of splitAtVerbs(joined)) clauses.push(...splitAtAmounts(withVerb));
  }
  return clauses;
}
