import { MINUTE_MS } from '@foiquanto/domain/time';
import type { Failure } from './failures.ts';
import { backoffMs, type StepResult } from './lanes.ts';

/** Meta asks for 1, 4, 16 and then 64 seconds. */
function rateLimitWaitMs(retries: number): number {
  return 1000 * 4 ** Math.min(retries, 3);
}

/** When to send a message again, or null when that would not help. */
export function planRetry(failure: Failure, retries: number): StepResult | null {
  switch (failure) {
    case 'noAnswer':
    case 'outage':
    case 'fault':
      return { retryInMs: backoffMs(retries) };
    case 'recipientThrottled':
      return { retryInMs: rateLimitWaitMs(retries) };
    case 'throttled':
      return { retryInMs: backoffMs(retries), pauseAll: true };
    case 'blocked':
      return { retryInMs: MINUTE_MS };
    case 'windowClosed':
    case 'unreachable':
    case 'rejected':
      return null;
  }
}
