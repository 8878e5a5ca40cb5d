export class TimeLimitError extends Error {
  override name = 'TimeLimitError';
}

/** Stops waiting for work that takes no abort signal. The work itself goes on. */
export function withinTime<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeLimitError()), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
