import { expect, test } from 'vitest';
import { rateHealth } from './health.ts';

const nothing = { incomeCents: 0, expenseCents: 0, balanceCents: 0, budgets: [] };
const within = { spentCents: 100, limitCents: 100 };
const over = { spentCents: 101, limitCents: 100 };

test('keeping a fifth of income, every budget and three months of spend scores 100', () => {
  const finances = { incomeCents: 1000, expenseCents: 800, balanceCents: 2400, budgets: [within] };

  expect(rateHealth(finances).score).toBe(100);
});

test('each part earns its share of its points', () => {
  const budgets = [within, over];

  expect(rateHealth({ incomeCents: 1000, expenseCents: 900, balanceCents: 900, budgets })).toEqual({
    score: 45,
    points: { saving: 20, budgets: 15, reserve: 10 },
  });
});

test('parts with no data are left out and the rest scaled', () => {
  expect(rateHealth({ ...nothing, budgets: [within, over] }).score).toBe(50);
});

test('debt and overspending score zero and no less', () => {
  const finances = { ...nothing, incomeCents: 100, expenseCents: 900, balanceCents: -800 };

  expect(rateHealth(finances).score).toBe(0);
});

test('with no data there is no score', () => {
  expect(rateHealth(nothing).score).toBeNull();
});
