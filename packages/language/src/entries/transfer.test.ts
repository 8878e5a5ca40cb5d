import { expect, test } from 'vitest';
import { readEntries } from './read-entries.ts';

const accounts = [
  { id: 'itau', name: 'Itaú' },
  { id: 'nubank', name: 'Nubank' },
  { id: 'card', name: 'Cartão Nubank' },
  { id: 'pj', name: 'Conta PJ' },
  { id: 'cash', name: 'Carteira' },
];
const read = (text) => readEntries(text, { today: '2027-01-14', accounts });

test.each([
  ['paguei a fatura 1500', 'cardBill'],
  ['guardei 200', 'toSavings'],
  ['pus 150 na reserva', 'toSavings'],
  ['tirei 300 da poupança', 'fromSavings'],
  ['saquei 100', 'toCash'],
])('"%s" is a transfer of kind %s', (text, kind) => {
  expect(read(text)).toMatchObject([{ type: 'transfer', transfer: { kind } }]);
});

test.each([
  'paguei a fatura da Claro 65',
  'paguei a reserva do hotel 400',
  'investi 300 num curso',
])('"%s" is no transfer', (text) => {
  expect(read(text)).toMatchObject([{ type: 'expense' }]);
});

test('a transfer names both of its ends', () => {
  expect(read('transferi 200 da conta PJ pro Itaú')).toMatchObject([
    { accountIds: ['pj'], transfer: { toAccountIds: ['itau'] } },
  ]);
});

test("a bank's nickname fits its account and its card", () => {
  expect(read('uber 24 no roxinho')).toMatchObject([{ accountIds: ['nubank', 'card'] }]);
});

test("a thing that shares an account's name is not the account", () => {
  expect(read('comprei uma carteira de 90')).toMatchObject([{ accountIds: [] }]);
});
