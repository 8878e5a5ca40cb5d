import type { Day } from '@foiquanto/domain/calendar';
import type { Clause } from '../clauses/read-clauses.ts';
import { hasCue, isLabel, isLedBy, isRetracted, type Piece } from '../pieces/piece.ts';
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

/** Whether a clause beside the payment tells of the same day. */
function sharesTheDay(clause: Clause, main: Clause): boolean {
  const { stance, relative, verb, pieces } = clause;
  if (stance === 'unmoved' || verb?.cue === 'owing' || verb?.key.startsWith('venc')) return false;
  if (stance === 'remark' && (relative || verb?.cue === 'intending')) return false;
  // "O retorno é dia 28" has its subject in the clause before.
  const hasSubject =
    pieces.some(isLabel) || (pieces[0]?.key === 'e' && isLabel(pieces[0].previous) && !verb);
  const isOnlyADate = !hasSubject && stance !== 'remark';
  const isPast =
    ['did', 'cost', 'out', 'in'].includes(stance) ||
    hasCue(pieces, 'happened', 'settled', 'outflow', 'inflow', 'billed', 'arrived');
  const isHeading = pieces.some((piece) => piece.key === ':' || piece.key === '\n');
  if (clause.sentence < main.sentence && !isOnlyADate && !isPast && !isHeading) return false;
  // "Tô sem fogão faz 10 dias" is how long, not when.
  if (clause.index < main.index)
    return (
      isOnlyADate ||
      !pieces.some((piece) => piece.date && /^(faz|ha|tem) /.test(piece.key) && stance !== 'did')
    );
  return (
    (isOnlyADate && !relative) ||
    pieces.some(
      (piece) =>
        piece.date &&
        piece.key.includes('/') &&
        stance === 'silent' &&
        (piece.next?.time ?? clause.sentence === main.sentence),
    )
  );
}

/** The clauses whose dates can be the money's, likeliest first. */
function datingClauses({ main, governor, clauses }: Story): Clause[] {
  const others = clauses.filter((clause) => clause !== main && sharesTheDay(clause, main));
  return [
    main,
    ...clauses.filter((clause) => clause === governor),
    ...others.filter((clause) => clause.index < main.index).toReversed(),
    ...others.filter((clause) => clause.index > main.index),
  ];
}

/** The piece that says when the money moved. */
export function findWhen(story: Story, today: Day): Piece | undefined {
  const dates = datingClauses(story).map((clause) =>
    clause.pieces.filter((piece) => datesTheMoney(piece, story)),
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
