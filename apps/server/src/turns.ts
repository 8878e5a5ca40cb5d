export type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs work that shares a key one at a time, in order of arrival. */
export function createTurns(): InTurn {
  const lastInLine = new Map<string, Promise<unknown>>();

  return async (key, work) => {
    const turn = Promise.allSettled([lastInLine.get(key)]).then(work);
    lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    }
  };
}
