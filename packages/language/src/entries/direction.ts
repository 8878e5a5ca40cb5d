import type { CategoryType } from '@foiquanto/domain/categories';
import { hasCue, isCue, isLabel, isLedBy, type Piece } from '../pieces/piece.ts';
import { OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { isMovement, type Story } from './claim.ts';

/** "Salário da diarista" is paid by the sender. */
function namesEmployee(pieces: Piece[]): boolean {
  return pieces.some(
    ({ term }) =>
      term?.expense?.rank === 'place' &&
      ['housing', 'businessCosts'].includes(term.expense.category),
  );
}

function directionOfNouns(pieces: Piece[]): CategoryType | undefined {
  if (hasCue(pieces, 'inflow')) return 'income';
  if (pieces.some((piece) => piece.term?.income?.rank === 'thing'))
    return namesEmployee(pieces) ? 'expense' : 'income';
  const subject = pieces.find(isLabel);
  if (subject?.cue === 'payer' && !isLedBy(subject, TO_WORDS)) return 'income';
  return hasCue(pieces, 'outflow') ? 'expense' : undefined;
}

/** "Pix 80 Ana" does not say who paid whom. */
function directionOfBarePix({ pieces }: Story): CategoryType | null {
  if (pieces.some((piece) => piece.term?.expense ?? TO_WORDS.has(piece.key))) return 'expense';
  if (
    pieces.some(
      (piece) => piece.method === 'pix' && /^(no|via|por|pelo)$/.test(piece.previous?.key ?? ''),
    )
  )
    return 'expense';
  return pieces.some((piece) => isLabel(piece) && isLedBy(piece, OF_WORDS)) ? 'income' : null;
}

/** Which way the money went, or null when the message could mean either. */
export function directionOf(story: Story): CategoryType | null {
  const { main, governor, clauses, pieces } = story;
  if (governor === main && isMovement(main.stance))
    return main.stance === 'in' ? 'income' : 'expense';

  const sign = main.amount?.previous;
  if (sign?.key === '+' && (!sign.previous || sign.previous.key === '\n')) return 'income';

  const isOwnVerb = clauses.includes(governor) || governor.sentence === main.sentence;
  if (isMovement(governor.stance) && isOwnVerb)
    return governor.stance === 'in' ? 'income' : 'expense';

  const told = clauses.filter((clause) => isMovement(clause.stance));
  const nearest = told.findLast((clause) => clause.index < main.index) ?? told[0];
  if (nearest) return nearest.stance === 'in' ? 'income' : 'expense';

  const byNouns = directionOfNouns(main.pieces) ?? directionOfNouns(pieces);
  if (byNouns) return byNouns;
  const isBarePix =
    !isCue(governor.verb, 'did', 'cost', 'managed') &&
    pieces.some((piece) => piece.method === 'pix');
  return isBarePix ? directionOfBarePix(story) : 'expense';
}
