import type { CategoryType } from '@foiquanto/domain/categories';
import type { Clause } from '../clauses/read-clauses.ts';
import {
  hasCue,
  isCue,
  isIncomeByItself,
  isLabel,
  isLedBy,
  leadIn,
  type Piece,
} from '../pieces/piece.ts';
import {
  CUSTOMERS,
  EARNING_VERBS,
  GIG_APPS,
  GIVING_VERBS,
  WORKING_VERBS,
} from '../vocabulary/earning.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { isMovement, type Story } from './claim.ts';

/** Null when the message could mean either. */
type Direction = CategoryType | null;

function directionOfClause({ stance }: Clause): CategoryType {
  return stance === 'in' ? 'income' : 'expense';
}

/** "Salário da diarista" is paid by the sender. */
function namesEmployee(pieces: Piece[]): boolean {
  return pieces.some((piece) => {
    const sense = piece.term?.expense;
    const isWorker =
      sense?.rank === 'place' && ['housing', 'businessCosts'].includes(sense.category);
    return isWorker && piece.previous?.key !== 'de' && piece.previous?.key !== 'como';
  });
}

function directionOfNouns(pieces: Piece[]): CategoryType | undefined {
  if (pieces.some((piece) => piece.cue === 'inflow' && !isLedBy(piece, AT_WORDS))) return 'income';
  if (pieces.some((piece) => isIncomeByItself(piece) && !isLedBy(piece, TO_WORDS))) {
    return namesEmployee(pieces) ? 'expense' : 'income';
  }
  if (hasCue(pieces, 'savings') && pieces.some((piece) => piece.key === 'juros')) return 'income';
  const subject = pieces.find(isLabel);
  if (subject?.cue === 'payer' && !isLedBy(subject, TO_WORDS)) return 'income';
  return hasCue(pieces, 'outflow', 'settled') ? 'expense' : undefined;
}

/** "Fiz 290 de corrida" is takings, "fiz 290 de mercado" is spending, and "fiz 290" may be either. */
function directionOfTakings({ verb, pieces }: Clause): Direction {
  const isWork = ({ key, term }: Piece): boolean =>
    /..[aei]ndo$/.test(key) ||
    GIG_APPS.has(key) ||
    (term?.income !== undefined && (term.expense?.rank ?? 'hint') === 'hint');
  if (verb?.key === 'fez' || pieces.some(isWork)) return 'income';
  const isSpending = ({ term }: Piece): boolean =>
    term !== undefined && (!term.income || term.expense?.category === 'groceries');
  return pieces.some(isSpending) || hasCue(pieces, 'outflow', 'settled') ? 'expense' : null;
}

function tellsOfTakings({ amount, verb, pieces }: Clause): boolean {
  if (!amount || !verb || !EARNING_VERBS.has(verb.key) || hasCue(pieces, 'savings')) return false;
  return leadIn(amount) === verb || (verb.key.startsWith('fech') && amount.previous?.key === 'com');
}

/** "Achei 50 na rua", "peguei 200 emprestado". */
function isFoundOrBorrowed({ verb, amount }: Clause): boolean {
  if (!amount || leadIn(amount) !== verb) return false;
  return (
    /^(achei|encontrei)$/.test(verb?.key ?? '') ||
    (verb?.key === 'peguei' && /^emprestad/.test(amount.next?.key ?? ''))
  );
}

/** "Fiz a unha de uma cliente, 55". */
function isWorkForCustomer({ verb, pieces }: Clause): boolean {
  if (!verb || !WORKING_VERBS.has(verb.key) || verb.next?.next?.method) return false;
  return pieces.some((piece) => CUSTOMERS.has(piece.key) && leadIn(piece)?.key !== 'com');
}

/** "Pix 80 Ana" does not say who paid whom. */
function directionOfBarePix(pieces: Piece[], pix: Piece): Direction {
  if (pieces.some((piece) => piece.term?.expense ?? TO_WORDS.has(piece.key))) return 'expense';
  if (/^(no|via|por|pelo)$/.test(pix.previous?.key ?? '')) return 'expense';
  return pieces.some((piece) => isLabel(piece) && isLedBy(piece, OF_WORDS)) ? 'income' : null;
}

function directionOfNote({ main, clauses, pieces }: Story): Direction {
  const sign = main.amount?.previous;
  if (
    sign?.key === '+' &&
    sign.start + 1 === main.amount?.start &&
    (!pieces[0]?.previous || sign.previous?.key === '\n')
  )
    return 'income';
  // "Caiu a bolsa, 700".
  const { verb, amount } = clauses[clauses.indexOf(main) - 1] ?? main;
  if (!amount && verb?.cue === 'arrived' && verb.previous?.term?.expense?.category !== 'shopping')
    return 'income';
  const words = pieces.filter((piece) => !piece.amount && !/^[.,!:\n]$/.test(piece.key));
  // A lone "50", or "pagamento 3200", which is also what wages are called.
  if (
    words.every((piece) => piece.key === 'pagamento' || isCue(piece, 'not', 'correction')) &&
    !pieces[0]?.previous
  )
    return null;
  if (words.length === 1 && /^(vale|quinzena)$/.test(words[0]?.key ?? '')) return 'income';
  const byNouns = directionOfNouns(main.pieces) ?? directionOfNouns(pieces);
  const pix = pieces.find((piece) => piece.method === 'pix');
  if (byNouns) return byNouns;
  if (pix) return directionOfBarePix(pieces, pix);
  // "Plantão 1400" names only something that people are paid for.
  const terms = pieces.filter((piece) => piece.term);
  return terms.length > 0 &&
    terms.every(({ term }) => !term?.expense && term?.income?.category === 'salary')
    ? 'income'
    : 'expense';
}

export function directionOf(story: Story): Direction {
  const { main, governor, clauses } = story;
  const isGovernorNear = clauses.includes(governor) || governor.sentence === main.sentence;
  if (isMovement(governor.stance) && isGovernorNear) return directionOfClause(governor);
  if (isFoundOrBorrowed(main)) return 'income';
  if (tellsOfTakings(main)) return directionOfTakings(main);
  if (GIVING_VERBS.has(main.verb?.key ?? '')) return 'expense';

  const told = clauses.filter((clause) => isMovement(clause.stance) && !clause.relative);
  const nearest = told.findLast((clause) => clause.index < main.index) ?? told[0];
  if (nearest && !hasCue(main.pieces, 'outflow', 'settled', 'inflow'))
    return directionOfClause(nearest);
  // An unknown verb after "me" may give or take.
  if (main.pieces.some((piece) => piece.cue === 'happened' && piece.previous?.key === 'me'))
    return null;
  if (clauses.some(isWorkForCustomer)) return 'income';
  if (!isCue(governor.verb, 'did', 'cost', 'managed')) return directionOfNote(story);
  const namesExpense = main.pieces.some((piece) => piece.term?.expense);
  return directionOfNouns(namesExpense ? main.pieces : story.pieces) ?? 'expense';
}
