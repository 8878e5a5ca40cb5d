import type { Story } from '../claims/claim.ts';
import { isMovement, type Clause } from '../clauses/clause.ts';
import { isMoreThanHint } from '../lexicon/terms.ts';
import { hasCue, is, isIn, leadIn, type Piece } from '../pieces/piece.ts';
import { isFlow, isGerund } from '../pieces/signs.ts';
import { WORKPLACES } from '../vocabulary/context.ts';
import { CUSTOMERS, GIG_APPS } from '../vocabulary/people.ts';
import { EARNING_VERBS, GIVING_VERBS, WORKING_VERBS } from '../vocabulary/verbs.ts';
import { directionByNouns, type Direction } from './direction-by-nouns.ts';

function directionOfClause({ stance }: Clause): Direction {
  return stance === 'in' ? 'income' : 'expense';
}

/** "Paguei", "recebi". A verb that opened a list does not reach into a later sentence. */
function byOwnVerb({ main, governor, clauses }: Story): Direction | undefined {
  const isNear = clauses.includes(governor) || governor.sentence === main.sentence;
  return isNear && isMovement(governor.stance) ? directionOfClause(governor) : undefined;
}

/** "Achei 50 na rua", "peguei 200 emprestado". */
function byFinding({ main: { verb, amount } }: Story): Direction | undefined {
  if (!amount || leadIn(amount) !== verb) return undefined;
  const isBorrowed = is(verb, 'peguei') && is(amount.next, 'emprestado', 'emprestados');
  return isBorrowed || is(verb, 'achei', 'encontrei') ? 'income' : undefined;
}

function isWork(piece: Piece): boolean {
  const { income, expense } = piece.term ?? {};
  return (
    isGerund(piece) || isIn(piece, GIG_APPS) || (income !== undefined && !isMoreThanHint(expense))
  );
}

function isSpending(piece: Piece): boolean {
  const { term } = piece;
  return (
    isFlow(piece) ||
    (term !== undefined && (!term.income || term.expense?.category === 'groceries'))
  );
}

/** "Fiz 290 de corrida" is takings, "fiz 290 de mercado" is spending, and "fiz 290" may be either. */
function byTakings(story: Story): Direction | undefined {
  const { verb, amount, pieces } = story.main;
  if (!amount || !isIn(verb, EARNING_VERBS) || hasCue(pieces, 'savings')) return undefined;
  const closesTheDay = is(verb, 'fechei', 'fechamos') && is(amount.previous, 'com');
  if (leadIn(amount) !== verb && !closesTheDay) return undefined;

  if (isIn(verb?.previous, WORKPLACES) || pieces.some(isWork)) return 'income';
  // "Tirei 9,5 no TCC" is a mark.
  if (
    is(verb, 'tirei') &&
    pieces.some(({ term }) => term?.expense?.category === 'education') &&
    is(amount.next, 'no', 'na', 'em')
  ) {
    return 'unclear';
  }
  if (pieces.some(isSpending)) return 'expense';
  const saysWhatWasDone = story.clauses.some(
    (clause) => clause.relative && isIn(clause.verb, WORKING_VERBS),
  );
  return saysWhatWasDone || story.pieces.some(isWork) ? 'income' : 'unclear';
}

/** "Depositei 100 na conta" is no expense, though "na conta do meu filho" is. */
function byOwnAccount({ main: { stance, pieces } }: Story): Direction | undefined {
  const last = pieces.findLast((piece) => piece.kind === 'word');
  const isOwn = is(last, 'na minha conta') || (is(last, 'conta') && is(last?.previous, 'na'));
  return stance === 'did' && isOwn && !pieces.some((piece) => piece.term) ? 'unclear' : undefined;
}

/** "Devolvi 50 pro cliente". */
function byGiving({ governor }: Story): Direction | undefined {
  return isIn(governor.verb, GIVING_VERBS) ? 'expense' : undefined;
}

/** "Ela levou por 330. Já me pagou." */
function byVerbNearby({ main, clauses }: Story): Direction | undefined {
  const told = clauses.filter(({ stance, relative }) => isMovement(stance) && !relative);
  const nearest = told.findLast(({ index }) => index < main.index) ?? told[0];
  return nearest && !main.pieces.some(isFlow) ? directionOfClause(nearest) : undefined;
}

/** An unknown verb after "me" may give or take. */
function byUnknownVerb({ main }: Story): Direction | undefined {
  return main.pieces.some(({ cue, previous }) => cue === 'happened' && is(previous, 'me'))
    ? 'unclear'
    : undefined;
}

/** "Fiz a unha de uma cliente, 55", but not "fiz um Pix pro cliente". */
function byCustomer({ clauses }: Story): Direction | undefined {
  const isServed = (piece: Piece): boolean => isIn(piece, CUSTOMERS) && !is(leadIn(piece), 'com');
  const isPaidWork = ({ verb, pieces }: Clause): boolean =>
    isIn(verb, WORKING_VERBS) && !verb?.next?.next?.method && pieces.some(isServed);
  return clauses.some(isPaidWork) ? 'income' : undefined;
}

export function directionOf(story: Story): Direction {
  return (
    byOwnVerb(story) ??
    byFinding(story) ??
    byTakings(story) ??
    byOwnAccount(story) ??
    byGiving(story) ??
    byVerbNearby(story) ??
    byUnknownVerb(story) ??
    byCustomer(story) ??
    directionByNouns(story)
  );
}
