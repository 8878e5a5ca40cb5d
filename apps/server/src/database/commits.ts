import type { Database } from './open.ts';

export interface Commits {
  /** Runs synchronous work as one database transaction. A nested call is a savepoint. */
  commit: <Result>(work: () => Result) => Result;
  /** Holds an effect until the outermost commit, and drops it if its work is rolled back. */
  afterCommit: (effect: () => void) => void;
}

export function createCommits({ $client: sqlite }: Database): Commits {
  const held: (() => void)[] = [];
  const inTransaction = sqlite.transaction((work: () => unknown) => work());

  function commit<Result>(work: () => Result): Result {
    const heldBefore = held.length;
    try {
      return inTransaction.immediate(work) as Result;
    } catch (error) {
      held.length = heldBefore;
      throw error;
    } finally {
      if (!sqlite.inTransaction) for (const effect of held.splice(0)) effect();
    }
  }

  function afterCommit(effect: () => void): void {
    if (sqlite.inTransaction) held.push(effect);
    else effect();
  }

  return { commit, afterCommit };
}
