import type { Projection } from '@foiquanto/contracts/forecast';
import { formatMoney } from '@foiquanto/domain/money';
import { countOf } from '@foiquanto/domain/text';

export function describeWait(daysToGo: number): string {
  return `Sua previsão aparece em ${countOf(daysToGo, 'dia', 'dias')}.`;
}

function describeSample(fullMonths: number): string {
  if (fullMonths === 0) return 'o resultado dos últimos 30 dias';
  if (fullMonths === 1) return 'o resultado do último mês completo';
  return `a média dos últimos ${fullMonths} meses completos`;
}

export function describeMethod({ monthlyFlowCents, fullMonths }: Projection): string {
  const change = `${monthlyFlowCents < 0 ? 'menos' : 'mais'} ${formatMoney(Math.abs(monthlyFlowCents))}`;
  return `É o saldo de hoje ${change} por mês, ${describeSample(fullMonths)}.`;
}
