import { expect, test } from 'vitest';
import { fittingDeadline, suggestedMonthly } from './goals.ts';

const TODAY = '2027-01-14';
const goal = { targetCents: 110000, savedCents: 10000, deadline: '2027-04-14' };

test('the suggestion is what is missing over the months left, rounded up', () => {
  expect(suggestedMonthly(goal, TODAY)).toBe(33334);
});

test.each(['2027-01-31', '2026-10-01'])('a deadline of %s asks for all at once', (deadline) => {
  expect(suggestedMonthly({ ...goal, deadline }, TODAY)).toBe(100000);
});

test('a surplus that falls short names a later deadline', () => {
  expect(fittingDeadline(goal, 15000, TODAY)).toBe('2027-08-14');
});

test.each([33334, 1, 0, -500])('a surplus of %i centavos names no other deadline', (surplus) => {
  expect(fittingDeadline(goal, surplus, TODAY)).toBeNull();
});
