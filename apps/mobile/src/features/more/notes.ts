import { isCard } from '@foiquanto/domain/accounts';
import { countOf } from '@foiquanto/domain/text';
import { useUser } from '../../services/signed-in.ts';
import { useAccounts } from '../accounts/queries.ts';
import { useWhatsAppNumbers } from '../whatsapp/queries.ts';

export function useWhatsAppNote(): string {
  const { available } = useUser();
  const { data: numbers = [] } = useWhatsAppNumbers();
  if (!available.whatsapp) return 'Indisponível no momento';

  const linked = numbers.filter((number) => number.verified).length;
  if (linked === 0) return 'Anote sem abrir o app';
  return countOf(linked, 'número conectado', 'números conectados');
}

export function useAccountsNote(): string | undefined {
  const { data: all } = useAccounts();
  if (!all) return undefined;

  const cards = all.filter(isCard).length;
  const accounts = countOf(all.length - cards, 'conta', 'contas');
  return cards === 0 ? accounts : `${accounts} e ${countOf(cards, 'cartão', 'cartões')}`;
}
