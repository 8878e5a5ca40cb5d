import type { DeletionScope } from '@foiquanto/contracts/transactions';
import { formatMoney } from '@foiquanto/domain/money';
import { useApi } from '../../services/signed-in.ts';
import { ask } from '../../ui/sheets/confirm.tsx';
import { useQueue } from '../offline/QueueProvider.tsx';
import type { Listed } from './listing.ts';

function askScope({
  description,
  amountCents,
  installment,
}: Listed): Promise<DeletionScope | null> {
  const title = `Excluir ${description}?`;
  if (installment === null) {
    const message = `Essa transação de ${formatMoney(amountCents)} sai do seu extrato.`;
    return ask({ title, message }, [{ value: 'all', label: 'Excluir' }]);
  }

  const { number, count, totalCents } = installment;
  const message = `É a parcela ${number} de ${count} de uma compra de ${formatMoney(totalCents)}.`;
  const all = { value: 'all', label: 'Excluir todas' } as const;
  const following = { value: 'following', label: 'Excluir esta e as próximas' } as const;
  return ask({ title, message }, number === 1 ? [all] : [following, all]);
}

/** Gives the function that asks, deletes, and says whether it did. */
export function useDeletion(): (transaction: Listed) => Promise<boolean> {
  const api = useApi();
  const queue = useQueue();

  return async (transaction) => {
    const { id, queued } = transaction;
    const scope = await askScope(transaction);
    if (scope === null) return false;
    if (queued) await queue.put({ id, draft: queued.draft, intent: 'withdraw' });
    else await api.delete(`/transactions/${id}?scope=${scope}`);
    return true;
  };
}
