import { expect, test } from 'vitest';
import { dayAt, instantAt, wallTimeAt } from './time.ts';

test('one instant is on different days in São Paulo and Rio Branco', () => {
  const instant = new Date('2027-01-15T03:30:00Z');
  expect(dayAt(instant, 'America/Sao_Paulo')).toBe('2027-01-15');
  expect(dayAt(instant, 'America/Rio_Branco')).toBe('2027-01-14');
});

test('midnight is hour 0', () => {
  expect(wallTimeAt(new Date('2027-01-15T03:00:00Z'), 'America/Sao_Paulo').hour).toBe(0);
});

test.each([
  ['America/Manaus', '2027-01-14', 21, '2027-01-15T01:00:00.000Z'],
  ['America/New_York', '2027-03-14', 4, '2027-03-14T08:00:00.000Z'],
])('a wall time in %s is one instant', (zone, day, hour, instant) => {
  expect(instantAt({ day, hour, minute: 0 }, zone).toISOString()).toBe(instant);
});
