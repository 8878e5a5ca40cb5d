import { expect, test } from 'vitest';
import { planAt } from './plans.ts';

const trialEndsAt = new Date('2027-02-13T15:00:00Z');

test('a trial holds until its last moment', () => {
  expect(planAt({ trialEndsAt, premiumUntil: null }, new Date(trialEndsAt - 1))).toBe('trial');
});

test('a trial ends by the clock', () => {
  expect(planAt({ trialEndsAt, premiumUntil: null }, trialEndsAt)).toBe('free');
});

test('a subscriber stays on Premium when the trial ends', () => {
  const premiumUntil = new Date('2027-03-01T00:00:00Z');
  expect(planAt({ trialEndsAt, premiumUntil }, trialEndsAt)).toBe('premium');
});
