import type { ErrorCode } from '@foiquanto/contracts/errors';

/** A request that will not be carried out. Its message is in Portuguese and fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Another user's record gets the same answer as one that does not exist. */
export function found<Row>(row: Row | undefined, message: string): Row {
  if (row === undefined) throw new Refusal('notFound', message);
  return row;
}
