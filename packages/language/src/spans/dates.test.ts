import { expect, test } from 'vitest';
import { findMentions, readEntries } from '../index.ts';

// A Thursday.
const today = '2027-01-14';
const datesIn = (text) => readEntries(text, { today }).map((entry) => entry.date);

test.each([
  ['ontem', '2027-01-13'],
  ['anteontem', '2027-01-12'],
  ['segunda', '2027-01-11'],
  ['sexta-feira', '2027-01-08'],
  ['quinta passada', '2027-01-07'],
  ['terça da semana passada', '2027-01-05'],
  ['dia 5', '2027-01-05'],
  ['dia 20', '2026-12-20'],
  ['28/12', '2026-12-28'],
  ['28/dez', '2026-12-28'],
  ['em 27 de novembro', '2026-11-27'],
  ['há 3 dias', '2027-01-11'],
  ['no Natal', '2026-12-25'],
])('"%s" in the past tense is %s', (when, date) => {
  expect(datesIn(`${when} paguei 150 de luz`)).toEqual([date]);
});

test('"dia 31" skips a month that has none', () => {
  expect(readEntries('dia 31 gastei 27 de uber', { today: '2027-03-05' })).toMatchObject([
    { date: '2027-01-31' },
  ]);
});

test.each([
  'paguei a luz que venceu segunda, 150',
  'paguei o aluguel de dezembro, 1200',
  'comprei por 180 o ingresso pra sábado',
  'paguei 96 no exame. O resultado sai segunda',
])('the other day in "%s" is not the day of payment', (text) => {
  expect(datesIn(text)).toEqual([today]);
});

test('a date said once covers the list', () => {
  expect(datesIn('ontem uber 20 e bar 50')).toEqual(['2027-01-13', '2027-01-13']);
});

test('each item can have its own date', () => {
  expect(datesIn('ontem gastei 20 no uber e hoje 30 no bar')).toEqual(['2027-01-13', today]);
});

test('in an appointment a weekday is the next one', () => {
  expect(findMentions('dentista segunda às 3 da tarde', { today }, 'future')).toMatchObject({
    date: '2027-01-18',
    time: { hour: 15, minute: 0 },
    undated: 'dentista',
  });
});
