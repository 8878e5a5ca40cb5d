import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { moneyAxis, moneyTick } from './axes.ts';

test('any amounts fit between two to six ticks of whole reais', () => {
  const amount = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
  const fits = fc.property(fc.array(amount, { minLength: 1 }), (amounts) => {
    const { ticks } = moneyAxis(amounts);

    expect(ticks[0]).toBeGreaterThanOrEqual(Math.max(...amounts));
    expect(ticks.at(-1)).toBeLessThanOrEqual(Math.min(...amounts));
    expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    expect(ticks.filter((cents) => cents % 100 !== 0)).toEqual([]);
  });

  fc.assert(fits, { seed: 1 });
});

test.each([
  [2_000_000, 200_000, 'R$ 20 mil'],
  [2_050_000, 50_000, 'R$ 20.500'],
  [-400_000_000, 200_000_000, '−R$ 4 mi'],
  [0, 200_000, 'R$ 0'],
])('a tick at %i centavos, in steps of %i, reads %s', (cents, step, label) => {
  expect(moneyTick(cents, step).replace('\u00a0', ' ')).toBe(label);
});
