import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeInstallments, splitPurchase } from './installments.ts';
import { MAX_AMOUNT_CENTS, sumCents } from './money.ts';

test('the odd centavos go on the first instalment', () => {
  const rows = splitPurchase({ amountCents: 100000, date: '2027-01-14', installments: 3 });
  expect(rows.map((row) => row.amountCents)).toEqual([33334, 33333, 33333]);
});

test('a purchase on day 31 returns to day 31 after a short month', () => {
  const rows = splitPurchase({ amountCents: 300, date: '2027-01-31', installments: 3 });
  expect(rows.map((row) => row.date)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('instalments always add up to the total', () => {
  const amounts = fc.integer({ min: 72, max: MAX_AMOUNT_CENTS });
  const counts = fc.integer({ min: 1, max: 72 });
  fc.assert(
    fc.property(amounts, counts, (amountCents, installments) => {
      const rows = splitPurchase({ amountCents, date: '2027-01-14', installments });
      expect(sumCents(rows.map((row) => row.amountCents))).toBe(amountCents);
    }),
    { seed: 1 },
  );
});

test('an uneven split names the first instalment', () => {
  expect(describeInstallments(10000, 3)).toBe('1ª de R$\u00a033,34 + 2x de R$\u00a033,33');
});
