import type { Day } from '@foiquanto/domain/calendar';
import type { Story } from '../claims/claim.ts';
import { isMovement, type Clause } from '../clauses/clause.ts';
import { hasCue, is, isIn, isKnownLabel, isLabel, isLedBy, type Piece } from '../pieces/piece.ts';
import { isFlow, isRetracted } from '../pieces/signs.ts';
import { OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { OUTING_VERBS } from '../vocabulary/verbs.ts';

/** In "paguei a faxina de segunda" the day is the cleaning's, and in "pra sábado" it is to come. */
function datesTheMoney(piece: Piece, { governor }: Story): boolean {
  if (piece.date === undefined && !piece.period) return false;
  if (isLedBy(piece, TO_WORDS) || is(piece.previous, 'desde')) return false;
  // "Aluguel de dezembro" and "aluguel dezembro" say which rent it was.
  if (piece.period) {
    return !isLedBy(piece, OF_WORDS) && (!isLabel(piece.previous) || piece.key.includes('passad'));
  }
  const describesThing = isLedBy(piece, OF_WORDS) && isLabel(piece.previous?.previous);
  return !describesThing || !isMovement(governor.stance) || isIn(governor.verb, OUTING_VERBS);
}

/** "Ontem o pneu furou, paguei 40", but not "ela faz anos sábado, comprei um bolo". */
function setsTheScene({ stance, verb, pieces }: Clause): boolean {
  if (stance === 'did' || isMovement(stance)) return true;
  const at = pieces.findIndex((piece) => piece.date ?? piece.period);
  // "Tô sem fogão faz 10 dias" is how long, not when.
  if (/^(faz|ha|tem) /.test(pieces[at]?.key ?? '')) return false;
  const isPast =
    is(verb, 'tava', 'era', 'tinha', 'fiquei', 'queria') ||
    hasCue(pieces, 'cost', 'happened', 'billed', 'arrived') ||
    pieces.some(isFlow);
  return isPast || at <= 2 || pieces.some(isKnownLabel);
}

/** "Foi ontem", but not "o retorno é dia 28", whose subject is in the clause before. */
function isOnlyADate({ pieces, verb, stance }: Clause): boolean {
  const continuesSubject = is(pieces[0], 'e') && isLabel(pieces[0]?.previous) && !verb;
  return stance !== 'remark' && !pieces.some(isLabel) && !continuesSubject;
}

/** A notice ends with its stamp: "em 13/01 às 23:48". */
function hasStamp({ pieces, stance, sentence }: Clause, main: Clause): boolean {
  const stamp = pieces.find(({ date, key }) => date && key.includes('/'));
  return (
    stamp !== undefined &&
    stance === 'silent' &&
    (stamp.next?.time !== undefined || sentence === main.sentence)
  );
}

/** Whether a clause beside the payment tells of the same day. */
function sharesTheDay(clause: Clause, main: Clause): boolean {
  const { stance, relative, verb } = clause;
  if (stance === 'unmoved' || verb?.cue === 'owing' || is(verb, 'venceu', 'vencia')) return false;
  if (
    stance === 'remark' &&
    (relative || (verb?.cue === 'intending' && !is(verb, 'queria', 'queriam')))
  ) {
    return false;
  }
  if (clause.index < main.index) return isOnlyADate(clause) || setsTheScene(clause);
  return (isOnlyADate(clause) && !relative) || hasStamp(clause, main);
}

/** The clauses whose dates can be the money's, likeliest first. */
function datingClauses({ main, governor, clauses }: Story): Clause[] {
  const others = clauses.filter((clause) => clause !== main && sharesTheDay(clause, main));
  return [
    ...clauses.filter(
      ({ relative, verb, index }) =>
        relative && is(verb, 'paguei', 'gastei', 'recebi') && index === main.index + 1,
    ),
    ...(main.stance === 'unmoved' ? [] : [main]),
    ...clauses.filter((clause) => clause === governor),
    ...others.filter((clause) => clause.index < main.index).toReversed(),
    ...others.filter((clause) => clause.index > main.index),
  ];
}

export function isAhead({ date, period }: Piece, today: Day): boolean {
  return (date ?? period?.from ?? today) > today;
}

/** "Sexta, dia 8" is exact in its number, and "agora" is often only a manner of speaking. */
function mostExact(dates: Piece[], today: Day): Piece | undefined {
  const past = dates.filter(({ date }) => date && date <= today);
  return (
    past.find(({ key }) => /\d/.test(key)) ??
    past.find(({ key }) => key !== 'agora') ??
    past[0] ??
    dates[0]
  );
}

/** The piece that says when the money moved. */
export function findWhen(story: Story, today: Day): Piece | undefined {
  if (!story.pieces.some((piece) => datesTheMoney(piece, story))) return undefined;
  const { governor } = story;
  const byClause = datingClauses(story).map((clause) => {
    // "Tenho entrevista amanhã, paguei 42 no barbeiro."
    const isAside = isMovement(governor.stance) && clause !== governor;
    return clause.pieces.filter(
      (piece) => datesTheMoney(piece, story) && !(isAside && isAhead(piece, today)),
    );
  });
  const standing = byClause.map((dates) => dates.filter((piece) => !isRetracted(piece)));
  return mostExact([...standing, ...byClause].find((dates) => dates.length > 0) ?? [], today);
}

/** Null when the message names no one day that has come: "mês passado", "31/02". */
export function dayOf(when: Piece | undefined, today: Day): Day | null {
  if (!when) return today;
  if (isAhead(when, today)) return null;
  if (when.period) return when.period.to >= today ? today : null;
  return when.date ?? null;
}
