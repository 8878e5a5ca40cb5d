import type { PaymentMethod } from '../reading.ts';
import { headingsOf, setOf } from './list.ts';

export const PAYMENT_METHODS = headingsOf<PaymentMethod>({
  credit: 'credito, cartao, cartao de credito, cartao credito, cartao virtual, credito a vista',
  debit: 'debito, cartao de debito, cartao debito, debito automatico, debito em conta',
  pix: 'pix, ted, doc, transferencia',
  cash: 'em dinheiro, no dinheiro, com dinheiro, dinheiro vivo, dinheiro, especie, cash',
  slip: 'boleto, no carne, crediario, promissoria, cheque',
  voucher: `vr, no va, no vale, no vale refeicao, no vale alimentacao, no ticket, alelo, sodexo, pluxee`,
});

/** Banks and wallets, under the name that an account of theirs is likely to carry. */
export const BANKS = headingsOf({
  nubank: 'nubank, nu, roxinho, nubanck, nubenk, nu bank, nuconta',
  itau: 'itau, itaucard, iti',
  bradesco: 'bradesco',
  santander: 'santander',
  'banco do brasil': 'banco do brasil, bb, ourocard',
  caixa: 'caixa economica, caixa tem, cef',
  inter: 'inter, banco inter, laranjinha',
  c6: 'c6, c6 bank',
  'mercado pago': 'mercado pago, mercadopago',
  picpay: 'picpay, pic pay',
  pagbank: 'pagbank, pagseguro',
  sicredi: 'sicredi',
  sicoob: 'sicoob',
  banrisul: 'banrisul',
  btg: 'btg',
  xp: 'xp',
  neon: 'neon',
  will: 'will bank',
  paypal: 'paypal',
  wallet: 'apple pay, google pay, samsung pay, carteira digital, 99 pay',
  visa: 'visa',
  master: 'master, mastercard',
  elo: 'elo',
  hipercard: 'hipercard',
});

/** Words in an account's name that do not tell it from the others. */
export const GENERIC_ACCOUNT_WORDS = setOf(
  'conta, cartao, banco, credito, debito, de, do, da, meu, minha',
);
