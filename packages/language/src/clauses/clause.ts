import type { Piece } from '../pieces/piece.ts';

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
  /** It has no verb that tells. */
  | 'silent';

export interface Clause {
  pieces: Piece[];
  /** Its place among the message's clauses, and that of its sentence. */
  index: number;
  sentence: number;
  amount: Piece | undefined;
  verb: Piece | undefined;
  stance: Stance;
  /** Opened by "que", so it mostly describes a thing: "a conta que venceu ontem". */
  relative: boolean;
  asked: boolean;
}

export function isMovement(stance: Stance): boolean {
  return stance === 'out' || stance === 'in';
}

export function piecesOf(clauses: readonly Clause[]): Piece[] {
  const pieces: Piece[] = [];
  for (const clause of clauses) pieces.push(...clause.pieces);
  return pieces;
}

export function piecesBefore(pieces: Piece[], piece: Piece | undefined): Piece[] {
  return piece ? pieces.slice(0, pieces.indexOf(piece)) : pieces;
}
