import { addMonths, type Day } from './calendar.ts';
import { formatMoney } from './money.ts';

export const MAX_INSTALLMENTS = 72;

export interface Purchase {
  /** The total of all instalments. */
  amountCents: number;
  date: Day;
  installments: number;
}

export interface Installment {
  number: number;
  amountCents: number;
  date: Day;
}

/** The odd centavos go on the first instalment. */
function shares(totalCents: number, count: number): { first: number; others: number } {
  const others = Math.floor(totalCents / count);
  return { first: totalCents - others * (count - 1), others };
}

export function splitPurchase({ amountCents, date, installments }: Purchase): Installment[] {
  const { first, others } = shares(amountCents, installments);
  return Array.from({ length: installments }, (_, index) => ({
    number: index + 1,
    amountCents: index === 0 ? first : others,
    date: addMonths(date, index),
  }));
}

/** "3x de R$ 120,00", or "1ª de R$ 33,34 + 2x de R$ 33,33". */
export function describeInstallments(totalCents: number, count: number): string {
  const { first, others } = shares(totalCents, count);
  return first === others
    ? `${count}x de ${formatMoney(others)}`
    : `1ª de ${formatMoney(first)} + ${count - 1}x de ${formatMoney(others)}`;
}

export interface PurchaseRow {
  amountCents: number;
  date: Day;
  description: string;
  installment: { number: number; count: number; totalCents: number; purchaseDate: Day } | null;
}

/** The whole purchase that a row belongs to, which is what cards show and forms edit. */
export function purchaseOf({ amountCents, date, installment }: PurchaseRow): Purchase {
  return {
    amountCents: installment?.totalCents ?? amountCents,
    date: installment?.purchaseDate ?? date,
    installments: installment?.count ?? 1,
  };
}

/** "Tênis 3/10". */
export function rowTitle({ description, installment }: PurchaseRow): string {
  return installment ? `${description} ${installment.number}/${installment.count}` : description;
}
