import { expect, test } from 'vitest';
import { spokenMoney } from './spoken.ts';

test.each([
  [15_000, '150 reais'],
  [101, '1 real e 1 centavo'],
  [-20_590, 'menos 205 reais e 90 centavos'],
])('%i centavos are read out as "%s"', (cents, words) => {
  expect(spokenMoney(cents)).toBe(words);
});
