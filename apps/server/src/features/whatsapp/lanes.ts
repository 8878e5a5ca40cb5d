import { MINUTE_MS } from '@foiquanto/domain/time';

const FIRST_BACKOFF_MS = 250;
const LONGEST_BACKOFF_MS = MINUTE_MS;

/** What a lane does after a step: take the next, idle until it is woken, or try this one again. */
export type StepResult = 'next' | 'idle' | { retryInMs: number; pauseAll?: boolean };

export type Step = (key: string, retries: number) => StepResult | Promise<StepResult>;

interface LaneOptions {
  /** How many steps may be under way at once. A lane that waits to retry does not count. */
  width: number;
  step: Step;
  onError: (error: unknown) => void;
}

export interface Lanes {
  wake(key: string): void;
  /** Lets the steps that are under way finish, and starts no more. */
  stop(): Promise<void>;
}

interface Lane {
  key: string;
  retries: number;
  /** Work was announced after its current step began. */
  woken: boolean;
}

export function backoffMs(retries: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** retries, LONGEST_BACKOFF_MS);
}

/** Takes each key's steps one after another, and different keys' in turns. */
export function createLanes({ width, step, onError }: LaneOptions): Lanes {
  const awake = new Map<string, Lane>();
  const ready: Lane[] = [];
  const underWay = new Set<Promise<void>>();
  let pauses = 0;
  let scheduled = false;
  let stopped = false;

  // Steps start from the event loop, so that requests are served in between however long the queue.
  function schedule(): void {
    if (scheduled) return;
    scheduled = true;
    setImmediate(startSteps);
  }

  function startSteps(): void {
    scheduled = false;
    if (stopped || pauses > 0) return;
    for (const lane of ready.splice(0, width - underWay.size)) {
      const running = runStep(lane).finally(() => {
        underWay.delete(running);
        schedule();
      });
      underWay.add(running);
    }
  }

  async function runStep(lane: Lane): Promise<void> {
    lane.woken = false;
    try {
      const result = await step(lane.key, lane.retries);
      if (typeof result === 'object') return retryLater(lane, result.retryInMs, result.pauseAll);
      lane.retries = 0;
      if (result === 'next' || lane.woken) ready.push(lane);
      else awake.delete(lane.key);
    } catch (error) {
      onError(error);
      retryLater(lane, backoffMs(lane.retries));
    }
  }

  function retryLater(lane: Lane, delayMs: number, pauseAll = false): void {
    lane.retries += 1;
    if (pauseAll) pauses += 1;
    setTimeout(() => {
      if (pauseAll) pauses -= 1;
      ready.push(lane);
      schedule();
    }, delayMs).unref();
  }

  function wake(key: string): void {
    const lane = awake.get(key) ?? { key, retries: 0, woken: false };
    lane.woken = true;
    if (awake.has(key)) return;
    awake.set(key, lane);
    ready.push(lane);
    schedule();
  }

  async function stop(): Promise<void> {
    stopped = true;
    await Promise.all(underWay);
  }

  return { wake, stop };
}
