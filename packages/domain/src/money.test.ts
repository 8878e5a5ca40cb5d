import { expect, test } from 'vitest';
import { formatMoney } from './money.ts';

test.each([
  [0, 'R$ 0,00'],
  [5, 'R$ 0,05'],
  [15000, 'R$ 150,00'],
  [123456, 'R$ 1.234,56'],
  [9_999_999_999, 'R$ 99.999.999,99'],
  [-20590, '−R$ 205,90'],
])('%i centavos reads %s', (cents, text) => {
  expect(formatMoney(cents)).toBe(text.replace(' ', '\u00a0'));
});
