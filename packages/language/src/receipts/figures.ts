import { fold } from '@foiquanto/domain/text';
import { isPriced, type Line } from './lines.ts';

export type Role =
  /** Printed for information, and no part of the sum: taxes, a balance, one instalment. */
  | 'aside'
  | 'change'
  | 'payable'
  | 'subtotal'
  | 'discount'
  | 'surcharge'
  /** All that was handed over, where the till adds the payments up. */
  | 'tendered'
  | 'cash'
  | 'payment'
  | 'total';

/** An amount and what its label says it is. An item has no role. */
export interface Figure {
  role: Role | null;
  label: string;
  amountCents: number;
}

/** The whole label, bar a speck before it, since "Creme dental Total" is an item. */
const TOTAL_LABEL =
  /^(\S\S? )?\W*((valor|vlr?\.?) ?total|total|valor)( geral| d[ao] (compra|venda|nota|conta|pedido|pix|pagamento|trans\w+))?\W*$/;

/** The first that fits decides, so "valor total dos tributos" never gets as far as `total`. */
const ROLE_LABELS: [Role, RegExp][] = [
  ['aside', /\btrib|impost|ibpt|icms|aprox|federal|estadual|\blei\b|saldo|limite|tarifa/],
  ['aside', /economi|parcela\b|parcelas de|\dx de\b|por pessoa|unitario/],
  ['change', /\btro[cg]o/],
  ['payable', /(a ?pagar|(total|valor) (liquido|final|cobrado|com ))\D*$/],
  ['subtotal', /sub.?total|total (bruto|sem |d\w+ (produtos|itens))|valor (original|do doc)/],
  ['discount', /\bdesc(ontos?)?\b|abatimento/],
  ['surcharge', /acresc|\b(taxa|servico|gorjeta|couvert|frete|entrega|juros|multa)\b/],
  ['tendered', /(valor|total) (pago|recebido)/],
  ['total', TOTAL_LABEL],
  ['cash', /dinheiro/],
  ['payment', /\b(cartao|credito|debito|pix|vale|voucher)\b/],
];

/** "2 UN", "0,450 KG", "3 X". */
export const QUANTITY = /\s\d+([.,]\d+)? ?(und?|kg|lt?|pct?|cx|x)\b[ x]*$/i;

const ILLEGIBLE_SUM = /^\W*(descontos?|acrescimos?|(valor|total) a ?pagar)\b.*\d/;

function roleOf(label: string): Role | null {
  const folded = fold(label);
  return ROLE_LABELS.find(([, pattern]) => pattern.test(folded))?.[0] ?? null;
}

export function readFigures(lines: Line[]): Figure[] {
  return lines.filter(isPriced).map(({ label, amountCents }) => ({
    // A quantity marks an item, whatever it is called: "SERVICO DE TOSA 1 UN".
    role: QUANTITY.test(label) ? null : roleOf(label),
    label,
    amountCents,
  }));
}

/** Whether a line that changes the total was seen, but its digits could not be made out. */
export function hasIllegibleSum(lines: Line[]): boolean {
  return lines.some((line) => !isPriced(line) && ILLEGIBLE_SUM.test(line.folded));
}

export function amountsOf(figures: Figure[], ...roles: (Role | null)[]): number[] {
  return figures.filter(({ role }) => roles.includes(role)).map((figure) => figure.amountCents);
}

export function isSum({ role }: Figure): boolean {
  return role === 'subtotal' || role === 'total' || role === 'payable';
}

/** The items stand above the first sum, where "Cartão de memória" cannot yet be a payment. */
export function itemFigures(figures: Figure[]): Figure[] {
  const above = figures.slice(0, Math.max(figures.findIndex(isSum), 0));
  return above.filter(({ role }) => role === null || role === 'payment');
}
