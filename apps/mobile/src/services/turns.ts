type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Each piece of work waits for the one before it, whether that succeeds or fails. */
export function createTurns(): InTurn {
  let previous: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = previous.then(() => work());
    previous = Promise.allSettled([result]);
    return result;
  };
}
