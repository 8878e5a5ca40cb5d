import { expect, test } from 'vitest';
import { dayLabel } from './day-labels.ts';

test.each([
  ['2027-01-14', 'hoje'],
  ['2027-01-13', 'ontem'],
  ['2027-01-22', 'sexta, 22 de janeiro'],
  ['2026-12-28', 'segunda, 28 de dezembro de 2026'],
])('%s reads "%s" on 14 January 2027', (day, label) => {
  expect(dayLabel(day, '2027-01-14')).toBe(label);
});
