import type { Clock } from '@foiquanto/domain/time';

export const systemClock: Clock = { now: () => new Date() };
