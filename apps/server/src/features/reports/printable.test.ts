import { expect, test } from 'vitest';
import { printable } from './printable.ts';

test.each([
  ['Ação, pão e “açaí” nº 1', 'Ação, pão e “açaí” nº 1'],
  ['Cafe\u0301', 'Café'],
  ['\u2212R$\u00a050,00', '-R$\u00a050,00'],
  ['Corrente → Cartão', 'Corrente para Cartão'],
  ['Pizza🍕em\nfamília 👨‍👩‍👧', 'Pizza em família'],
  ['Gdańsk 寿司', 'Gdansk ??'],
])('%j is printed as %j', (text, printed) => {
  expect(printable(text)).toBe(printed);
});
