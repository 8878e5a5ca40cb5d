import type { Clock } from '@foiquanto/domain/time';

/** Noon on Thursday 14 January 2027 in São Paulo. */
export const TEST_NOW = '2027-01-14T12:00:00-03:00';

export interface FakeClock extends Clock {
  set(instant: string | Date): void;
  advance(ms: number): void;
}

export function createFakeClock(start: string = TEST_NOW): FakeClock {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set(instant) {
      time = new Date(instant).getTime();
    },
    advance(ms) {
      time += ms;
    },
  };
}
