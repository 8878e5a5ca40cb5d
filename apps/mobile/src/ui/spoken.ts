import { countOf } from '@foiquanto/domain/text';

/** "150 reais e 90 centavos", since screen readers spell "R$" out. */
export function spokenMoney(cents: number): string {
  if (cents < 0) return `menos ${spokenMoney(-cents)}`;
  const reais = countOf(Math.floor(cents / 100), 'real', 'reais');
  const centavos = cents % 100;
  return centavos === 0 ? reais : `${reais} e ${countOf(centavos, 'centavo', 'centavos')}`;
}
