import { expect, test } from 'vitest';
import { addDays, addMonths, dayFrom, monthPeriod, weekOf } from './calendar.ts';

test('days cross the end of a year', () => {
  expect(addDays('2027-01-02', -3)).toBe('2026-12-30');
});

test("day 31 falls on a shorter month's last day", () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('30 February is no day', () => {
  expect(dayFrom({ year: 2027, month: 2, dayOfMonth: 30 })).toBeNull();
});

test('Sunday ends the week that began on Monday', () => {
  expect(weekOf('2027-01-17')).toEqual({ from: '2027-01-11', to: '2027-01-17' });
});

test('a leap February has 29 days', () => {
  expect(monthPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
