import { countOf } from '@foiquanto/domain/text';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './refusal.ts';

export interface RateLimit {
  /** Counts one attempt, and refuses it once the key has had too many. */
  count(key: string): Promise<void>;
  reset(key: string): Promise<unknown>;
}

export function createRateLimit(limit: { attempts: number; minutes: number }): RateLimit {
  const limiter = new RateLimiterMemory({ points: limit.attempts, duration: limit.minutes * 60 });
  return {
    async count(key) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      if (consumedPoints <= limit.attempts) return;
      const wait = countOf(Math.ceil(msBeforeNext / MINUTE_MS), 'minuto', 'minutos');
      throw new Refusal('tooManyRequests', `Foram muitas tentativas. Tente de novo em ${wait}.`);
    },
    reset: (key) => limiter.delete(key),
  };
}
