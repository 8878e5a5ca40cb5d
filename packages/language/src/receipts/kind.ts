import { MAX_INSTALLMENTS } from '@foiquanto/domain/installments';
import type { PaymentMethod } from '../reading.ts';

/** A bill is anything that lists what was bought, such as an NFC-e coupon. */
export type Kind = 'bill' | 'cardSlip' | 'transfer';

const KIND_MARKS: [Kind, RegExp][] = [
  ['bill', /nfc-?e|nota fiscal|cupom|danfe|\btroco|subtotal|\bitens\b/],
  ['transfer', /transferencia|comprovante (d[eo] )?pix|\bpix ?(enviado|recebido|realizado)/],
  ['cardSlip', /\bvia\W+(d[ao] )?(cliente|loja|estab)|\bnsu\b/],
  ['transfer', /comprovante|voce (enviou|pagou|recebeu)/],
];

const METHOD_MARKS: [PaymentMethod, RegExp][] = [
  ['voucher', /vale.(refeicao|alimentacao)|voucher/],
  ['credit', /(?<!aproveitamento de )credito/],
  ['debit', /debito/],
  ['pix', /\bpix\b/],
  ['cash', /dinheiro/],
];

const RECEIVED = /(pix|transferencia|pagamento) ?recebid[ao]|voce recebeu|de recebimento/;
const SENT = /enviad[ao]|realizad[ao]|efetuad[ao]|voce (enviou|pagou)|comprovante de (envio|pag)/;
const NOT_PAID = /agendad[ao]|agendamento|nao autorizad|negad[ao]|cancelad[ao]|estorno|orcamento/;
const CANCELLED_ITEM = /item cancelado/g;
const INSTALLMENTS =
  /\b(\d\d?) ?(?:parcelas|x de\b)|\bem (\d\d?) ?x\b|parcelas:? (\d\d?)\b(?![.,])/;

// Each function takes the whole receipt's text, folded.

export function kindOf(text: string): Kind {
  return KIND_MARKS.find(([, mark]) => mark.test(text))?.[0] ?? 'bill';
}

export function methodOf(text: string, kind: Kind): PaymentMethod | null {
  // A bank's own name can hold "crédito", and its receipt a "data do débito".
  const marks = METHOD_MARKS.filter(([method]) => kind !== 'transfer' || method === 'pix');
  return marks.find(([, mark]) => mark.test(text))?.[0] ?? null;
}

/** Null for a transfer's receipt that reads the same to the payer and the receiver. */
export function directionOf(text: string, kind: Kind): 'expense' | 'income' | null {
  if (kind !== 'transfer') return 'expense';
  if (RECEIVED.test(text)) return 'income';
  return SENT.test(text) ? 'expense' : null;
}

export function mayBeUnpaid(text: string): boolean {
  return NOT_PAID.test(text.replace(CANCELLED_ITEM, ''));
}

export function installmentsOf(text: string): number {
  const count = Number(INSTALLMENTS.exec(text)?.slice(1).find(Boolean));
  return count >= 1 && count <= MAX_INSTALLMENTS ? count : 1;
}
