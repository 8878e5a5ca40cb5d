import { LIMITS } from '@foiquanto/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readEntries } from './read-entries.ts';

const read = (text) => readEntries(text, { today: '2027-01-14' });

test.each([
  ['o Caio me pagou os 60 que devia', 'income'],
  ['estorno de 53 do iFood', 'income'],
  ['pix recebido 75', 'income'],
  ['fiz 290 de corrida hoje', 'income'],
  ['peguei 200 emprestado', 'income'],
  ['paguei o salário da diarista, 1500', 'expense'],
  ['pix de 50 pra minha mãe', 'expense'],
  ['sandália 119 no crédito', 'expense'],
  ['cartão de crédito usado: R$ 72,00 na ótica', 'expense'],
])('"%s" is %s', (text, type) => {
  expect(read(text)).toMatchObject([{ type, doubt: null }]);
});

test.each([
  ['geladeira em 10x de 150', 150000, 10],
  ['celular 1500 em 10x', 150000, 10],
  ['fogão em 4x, total 980', 98000, 4],
  ['seguro em 4x de 525, total 2100', 210000, 4],
  ['notebook era 3000 à vista mas levei em 10x de 335', 335000, 10],
])('"%s" is %i centavos in %i instalments', (text, amountCents, installments) => {
  expect(read(text)).toMatchObject([{ amountCents, installments }]);
});

test('a down payment is taken off what is paid in instalments', () => {
  expect(read('comprei um sofá de 3000, dei 1000 de entrada e o resto em 10x')).toMatchObject([
    { amountCents: 100000, installments: 1, description: 'Sofá' },
    { amountCents: 200000, installments: 10, description: 'Sofá' },
  ]);
});

test.each([
  'gastei 20 no uber e 30 no almoço',
  'uber 20 almoço 30',
  'uber 20 e 30 de almoço',
  '1. uber 20\n2. almoço 30\nTotal: 50',
])('"%s" is two records', (text) => {
  expect(read(text)).toMatchObject([
    { description: 'Uber', amountCents: 2000 },
    { description: 'Almoço', amountCents: 3000 },
  ]);
});

test.each([
  'paguei menos em 2026 do que agora?',
  'a Bia pagou 64 no jantar dela',
  'queria um tênis de 400',
  'não paguei os 150 da luz',
  'o mecânico quer 800 pelo conserto',
  'conta de luz 180 vence dia 20',
  'limite de 500 pra mercado',
  'quero juntar 5000 até dezembro',
  'dentista amanhã às 14h30',
  'Compra de R$ 459,00 foi negada',
  'corri 8 km hoje',
])('"%s" is no transaction', (text) => {
  expect(read(text)).toEqual([]);
});

test('a payment with no figure is an entry with no amount', () => {
  expect(read('paguei a luz')).toMatchObject([{ amountCents: null, description: 'Luz' }]);
});

test.each([
  ['pix 80 Ana', { about: 'direction' }],
  ['foi 45', { about: 'direction' }],
  ['depositei 100 na conta', { about: 'direction' }],
  ['aluguel 1,500', { about: 'amount', optionsCents: [150000, 150] }],
  ['jantar 120 dividido por 3', { about: 'amount', optionsCents: [12000, 4000] }],
  ['mês passado paguei 100 de luz', { about: 'date' }],
  ['a luz veio 180', { about: 'whetherPaid' }],
])('"%s" leaves a doubt, with a confidence under 0.6', (text, doubt) => {
  const [entry] = read(text);
  expect(entry.doubt).toEqual(doubt);
  expect(entry.confidence).toBeLessThan(0.6);
});

const WORDS =
  'paguei recebi não de e em x R$ mil dia ontem luz uber 99 0 1 12 1.500 3,50 31/02 cada total ou , . ? \n 🍕'.split(
    ' ',
  );
const jumble = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 25, size: 'max' })
  .map((words) => words.join(' '));

test('any text gives whole centavos and real dates, and never throws', () => {
  fc.assert(
    fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (text) => {
      for (const entry of read(text)) {
        expect(Number.isInteger(entry.amountCents ?? 0)).toBe(true);
        expect(entry.date).toMatch(/^\d{4}-\d\d-\d\d$/);
        expect(entry.description.length).toBeLessThanOrEqual(LIMITS.descriptionCharacters);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
