import type { Day } from '@foiquanto/domain/calendar';
import type { Clause } from '../clauses/read-clauses.ts';
import {
  hasCue,
  isKnownLabel,
  isLabel,
  isLedBy,
  isRetracted,
  type Piece,
} from '../pieces/piece.ts';
import { OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { isMovement, type Story } from './claim.ts';

/** In "paguei a faxina de segunda" the day is the cleaning's, and in "pra sábado" it is to come. */
function datesTheMoney(piece: Piece, { governor }: Story): boolean {
  if (piece.date === undefined && !piece.period) return false;
  if (isLedBy(piece, TO_WORDS) || piece.previous?.key === 'desde') return false;
  if (piece.period)
    return (
      (!isLedBy(piece, OF_WORDS) && !isLabel(piece.previous)) ||
      (/passad/.test(piece.key) && !isLedBy(piece, OF_WORDS))
    );
  if (!isLedBy(piece, OF_WORDS) || !isLabel(piece.previous?.previous)) return true;
  return !isMovement(governor.stance) || /^gast|^torr|^me (?!pag)/.test(governor.verb?.key ?? '');
}

/** "Ontem o pneu furou, paguei 40", but not "ela faz anos sábado, comprei um bolo". */
function setsTheScene({ stance, pieces }: Clause): boolean {
  const date = pieces.find((piece) => piece.date ?? piece.period);
  // "Tô sem fogão faz 10 dias" is how long, not when.
  if (/^(faz|ha|tem) /.test(date?.key ?? '')) return stance === 'did' || isMovement(stance);
  const isPast = hasCue(
    pieces,
    'did',
    'cost',
    'happened',
    'settled',
    'outflow',
    'inflow',
    'billed',
    'arrived',
    'managed',
  );
  return (
    isPast ||
    isMovement(stance) ||
    pieces.slice(0, 3).some((piece) => piece === date) ||
    pieces.some(isKnownLabel)
  );
}

/** Whether a clause beside the payment tells of the same day. */
function sharesTheDay(clause: Clause, main: Clause): boolean {
  const { stance, relative, verb, pieces } = clause;
  if (stance === 'unmoved' || verb?.cue === 'owing' || verb?.key.startsWith('venc')) return false;
  if (stance === 'remark' && (relative || verb?.cue === 'intending')) return false;

  // "O retorno é dia 28" has its subject in the clause before.
  const hasSubject =
    pieces.some(isLabel) || (pieces[0]?.key === 'e' && isLabel(pieces[0].previous) && !verb);
  const isOnlyADate = !hasSubject && stance !== 'remark';
  if (clause.index < main.index) return isOnlyADate || setsTheScene(clause);

  // A notice ends with its stamp: "em 13/01 às 23:48".
  const isStamp = ({ date, key, next }: Piece): boolean =>
    Boolean(date && key.includes('/') && (next?.time ?? clause.sentence === main.sentence));
  return (isOnlyADate && !relative) || (stance === 'silent' && pieces.some(isStamp));
}

/** The clauses whose dates can be the money's, likeliest first. */
function datingClauses({ main, governor, clauses }: Story): Clause[] {
  const others = clauses.filter((clause) => clause !== main && sharesTheDay(clause, main));
  return [
    ...(main.stance === 'unmoved' ? [] : [main]),
    ...clauses.filter((clause) => clause === governor),
    ...others.filter((clause) => clause.index < main.index).toReversed(),
    ...others.filter((clause) => clause.index > main.index),
  ];
}

/** The piece that says when the money moved. */
export function findWhen(story: Story, today: Day): Piece | undefined {
  const isPaid = isMovement(story.governor.stance);
  const dates = datingClauses(story).map((clause) =>
    clause.pieces.filter(
      (piece) =>
        datesTheMoney(piece, story) &&
        !(isPaid && clause !== story.governor && isAhead(piece, today)),
    ),
  );
  const standing = dates.map((inClause) => inClause.filter((piece) => !isRetracted(piece)));
  const likeliest = [...standing, ...dates].find((inClause) => inClause.length > 0) ?? [];
  const past = likeliest.filter((piece) => piece.date && piece.date <= today);
  // "Sexta, dia 8" is exact in its number, and "agora" is often only a manner of speaking.
  return (
    past.find((piece) => /\d/.test(piece.key)) ??
    past.find((piece) => piece.key !== 'agora') ??
    past[0] ??
    likeliest[0]
  );
}

export function isAhead({ date, period }: Piece, today: Day): boolean {
  return (date ?? period?.from ?? today) > today;
}

/** Null when the message names no one day that has come: "mês passado", "31/02". */
export function dayOf(when: Piece | undefined, today: Day): Day | null {
  if (!when) return today;
  if (isAhead(when, today)) return null;
  if (when.period) return when.period.to >= today ? today : null;
  return when.date ?? null;
}
