import { formatMoney, MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readReceipt } from './receipt.ts';

/** Each argument is one OCR pass, with " / " between its lines. */
function read(...passes: string[]) {
  const texts = passes.map((pass) => pass.replaceAll(' / ', '\n'));
  return readReceipt(texts, '2027-01-14').entry;
}

test.each([
  ['the amount to pay', 'Valor total 100,00 / Desconto 12,60 / Valor a pagar R$ 87,40'],
  ['less a discount printed below it', 'Café 100,00 / Valor total 100,00 / Desconto -12,60'],
  ['net of a discount printed above it', 'Subtotal 100,00 / Desconto 12,60 / TOTAL 87,40'],
  ['with the service charge', 'Subtotal 79,45 / Serviço (10%) 7,95 / Total R$ 87,40'],
  ['not the cash or the change', 'TOTAL R$ 87,40 / Dinheiro 100,00 / Troco 12,60'],
  ['not the tax line', 'TOTAL 87,40 / Valor total dos tributos 23,10'],
  ['not one part of a split payment', 'TOTAL 87,40 / Dinheiro 40,00 / Pix 47,40'],
  ['not an item with "total" in its name', 'Creme dental Total 7,40 / Café 80,00 / Total 87,40'],
  ['not upset by an item named like a payment', 'Cartão de memória 80,00 / Sal 7,40 / Total 87,40'],
  ['not upset by digits in a code', 'Pix realizado / R$ 87,40 / 7F3A.91C2.55D0.1B84'],
  ['found after a row of dots', 'TOTAL.......87,40'],
  ['not the balance', 'Pix enviado / R$ 87,40 / Saldo disponível R$ 1.200,00'],
  ['found under its label', 'Pix enviado / Valor / R$ 87,40 / Tarifa / R$ 0,00'],
  ['read with a full stop for the comma', 'TOTAL RS 87. 40'],
])('the total is %s', (_, text) => {
  expect(read(text, text).amountCents).toBe(8740);
});

test.each([
  ['only the cash and change are legible', 'T0T#L 87,40 / Dinheiro 100,00 / Troco 12,60'],
  ['only the cash is legible', 'Comprovante / Dinheiro 100,00'],
  ['only the subtotal is legible', 'Café 100,00 / Subtotal 100,00'],
  ['the payment contradicts it', 'Valor total 100,00 / Cartão de débito 87,40'],
  ['a discount below it is illegible', 'Café 100,00 / Valor total 100,00 / Desconto 12,/0'],
  ['the amount to pay is illegible', 'Café 100,00 / Valor total 100,00 / Valor a pagar 8/,40'],
  ['less was paid than the items add up to', 'Café 100,00 / Total 100,00 / Débito 87,40'],
  ['a slip has two unlabelled amounts', 'Via cliente / R$ 87,40 / R$ 12,00'],
  ['a discount below it may be included', 'Subtotal 100,00 / Total 90,00 / Desconto 10,00'],
  ['it is zero', 'TOTAL 0,00'],
  ['the photo has no text', ''],
])('the total is left open when %s', (_, text) => {
  expect(read(text, text).amountCents).toBeNull();
});

test('passes that disagree on the total offer both', () => {
  expect(read('VALOR: 87,40', 'VALOR: 37,40')).toMatchObject({
    amountCents: null,
    doubt: { about: 'amount', optionsCents: [8740, 3740] },
  });
});

test('the payment settles a disagreement between passes', () => {
  const payment = 'Dinheiro 100,00 / Troco 12,60';

  expect(read(`TOTAL 37,40 / ${payment}`, `TOTAL 87,40 / ${payment}`).amountCents).toBe(8740);
});

test('a total that only one pass saw needs a witness', () => {
  expect(read('TOTAL 87,40', '').amountCents).toBeNull();
  expect(read('Arroz 80,00 / Sal 7,40 / TOTAL 87,40', '').amountCents).toBe(8740);
});

test('a lost thousands separator does not cut the total short', () => {
  expect(read('Pix enviado / R$ 1 234,56').amountCents).toBe(123456);
  expect(read('Valor a pagar 1 234,56').amountCents).toBeNull();
});

test('any printed total reads back exactly', () => {
  const readsBack = fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (cents) => {
    expect(read(`TOTAL ${formatMoney(cents)}`).amountCents).toBe(cents);
  });
  fc.assert(readsBack, { seed: 7 });
});
