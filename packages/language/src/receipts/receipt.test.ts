import { LIMITS } from '@foiquanto/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readReceipt } from './receipt.ts';

const TODAY = '2027-01-14';

function read(...lines: string[]) {
  return readReceipt([lines.join('\n')], TODAY);
}

const COUPON = [
  'CNPJ 11.222.333/0001-81',
  'DROGARIA SAO JOAO DA BARRA LTDA',
  'Código Descrição Qtde UN Vl Unit Vl Total',
  '310 DIPIRONA 500MG 2 UN 6,45 12,90',
  '002 7891000315501 CARTAO DE ANIVERSARIO',
  '1 UN X 9,00 9,00',
  'Valor total R$ 21,90',
  'Cartão de Débito 21,90',
  'CONSUMIDOR CPF 123.456.789-09',
  'NFC-e 4321 Série 1 28/12/2026 18:42:10',
];

test('a coupon gives its merchant, category, date and payment method', () => {
  expect(read(...COUPON).entry).toMatchObject({
    type: 'expense',
    amountCents: 2190,
    description: 'Drogaria Sao Joao da Barra',
    categoryKey: 'health',
    date: '2026-12-28',
    method: 'debit',
    doubt: null,
  });
});

test('items on one line or two lose their codes and quantities', () => {
  expect(read(...COUPON).items).toEqual([
    { description: 'Dipirona 500mg', amountCents: 1290 },
    { description: 'Cartao de Aniversario', amountCents: 900 },
  ]);
});

test('a barcode that runs into its price makes no item', () => {
  expect(read('DIPIRONA 789100031550112,90', 'TOTAL 12,90').items).toEqual([]);
});

test('a name printed after the CNPJ is the merchant', () => {
  const { entry } = read('CNPJ: 11.222.333/0001-81 PADARIA ESTRELA LTDA', 'TOTAL 9,00');

  expect(entry.description).toBe('Padaria Estrela');
});

test('the items give the category when the company name says nothing', () => {
  const { entry } = read('ZQW KLINGER LTDA', 'GASOLINA COMUM 200,00', 'TOTAL 200,00');

  expect(entry.categoryKey).toBe('transport');
});

test('a card slip gives the merchant and instalments, not the card machine', () => {
  const slip = ['CIELO', 'CREDITO', 'VIA CLIENTE', 'OTICA LUZ', 'VALOR: 360,00', 'EM 03 PARCELAS'];

  expect(read(...slip).entry).toMatchObject({
    amountCents: 36000,
    description: 'Otica Luz',
    method: 'credit',
    installments: 3,
  });
});

test('the notice about tax credit is no payment method', () => {
  const { entry } = read('Não permite aproveitamento de crédito de ICMS', 'TOTAL 9,00', 'Pix 9,00');

  expect(entry.method).toBe('pix');
});

const PIX = ['7 de janeiro de 2027', 'Valor R$ 80,00', 'De', 'Oficina Sul', 'Para', 'Bar da Ponte'];

test('a sent Pix is an expense named for its receiver', () => {
  expect(read('Pix enviado', ...PIX).entry).toMatchObject({
    type: 'expense',
    description: 'Bar da Ponte',
    date: '2027-01-07',
    method: 'pix',
  });
});

test('a received Pix is income named for its payer', () => {
  expect(read('Pix recebido', ...PIX).entry).toMatchObject({
    type: 'income',
    description: 'Oficina Sul',
  });
});

test('a Pix that does not say who holds the receipt asks for the direction', () => {
  expect(read('Comprovante de transferência', ...PIX).entry.doubt).toEqual({ about: 'direction' });
});

test('a scheduled Pix asks whether it was paid', () => {
  expect(read('Comprovante de agendamento', ...PIX).entry.doubt).toEqual({ about: 'whetherPaid' });
});

test('a due date is not the day of payment', () => {
  expect(read('Vencimento 10/01/2027', 'Pago em 08 JAN 2027').entry.date).toBe('2027-01-08');
});

test('a receipt with no date is from today', () => {
  expect(read('TOTAL 9,00').entry).toMatchObject({ date: TODAY, doubt: null });
});

test.each([
  ['lies in the future', ['08/01/2077']],
  ['differs between passes', ['08/01/2027', '03/01/2027']],
])('a date that %s is asked about', (_, dates) => {
  const passes = dates.map((date) => `TOTAL 9,00\n${date}`);

  expect(readReceipt(passes, TODAY).entry.doubt).toEqual({ about: 'date' });
});

test('any jumble of lines gives an entry that is fit to store', () => {
  const line = fc.oneof(fc.constantFrom(...COUPON, ...PIX), fc.string({ unit: 'binary' }));
  const pass = fc.array(line, { maxLength: 30 }).map((lines) => lines.join('\n'));

  const isFit = fc.property(fc.array(pass, { maxLength: 2 }), (passes) => {
    const { entry } = readReceipt(passes, TODAY);
    expect(entry.amountCents ?? 1).toBeGreaterThan(0);
    expect(entry.description.length).toBeLessThanOrEqual(LIMITS.descriptionCharacters);
  });
  fc.assert(isFit, { seed: 7 });
});
