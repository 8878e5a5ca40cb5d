export const MAX_AMOUNT_CENTS = 9_999_999_999;

const MINUS = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

export interface MoneyParts {
  sign: '' | typeof MINUS;
  reais: string;
  centavos: string;
}

export function moneyParts(cents: number): MoneyParts {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return {
    sign: cents < 0 ? MINUS : '',
    reais: digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.'),
    centavos: digits.slice(-2),
  };
}

/** 123456 is "R$ 1.234,56". */
export function formatMoney(cents: number): string {
  const { sign, reais, centavos } = moneyParts(cents);
  return `${sign}R$${NO_BREAK_SPACE}${reais},${centavos}`;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}
