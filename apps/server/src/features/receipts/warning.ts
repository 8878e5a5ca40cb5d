import { formatMoney } from '@foiquanto/domain/money';
import type { Entry } from '@foiquanto/language';

/** The form's counterpart of the assistant's follow-up question. */
export function warningFor({ amountCents, doubt }: Entry): string | null {
  switch (doubt?.about) {
    case 'amount':
      return `O total foi ${doubt.optionsCents.map(formatMoney).join(' ou ')}? Digite o valor certo.`;
    case 'whetherPaid':
      return 'Esse pagamento parece agendado ou cancelado. Só confirme se ele aconteceu.';
    case 'direction':
      return 'Você pagou ou recebeu? Escolha entre Despesa e Receita.';
    case 'date':
      return 'Não consegui ler a data com certeza. Confira o dia.';
    case undefined:
      return amountCents === null ? 'Não consegui ler o total com certeza. Digite o valor.' : null;
  }
}
