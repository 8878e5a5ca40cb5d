import type { Clause, Stance } from '../clauses/clause.ts';
import type { Piece } from '../pieces/piece.ts';
import type { Amount } from '../spans/span.ts';

/** An amount that may have moved. */
export interface Claim extends Amount {
  piece: Piece;
  clause: Clause;
  /** The clause whose verb speaks for the amount: its own, or one nearby. */
  governor: Clause;
  stance: Stance;
}

/** One claim with all the clauses that tell of it. */
export interface Story {
  /** The clause with the amount or, where none is given, with the verb. */
  main: Clause;
  governor: Clause;
  clauses: Clause[];
  pieces: Piece[];
}

export interface Telling {
  story: Story;
  /** Null when the message gives no amount. */
  claim: Claim | null;
  maybeUnpaid?: boolean;
}
