import type { Account } from '@foiquanto/contracts/accounts';
import { isCard } from '@foiquanto/domain/accounts';
import { blankDraft } from '@foiquanto/domain/drafts';
import { capitalize } from '@foiquanto/domain/text';
import type { Draft } from '@foiquanto/domain/transactions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { useToday } from '../../services/signed-in.ts';
import { Notice } from '../../ui/Notice.tsx';
import { toast } from '../../ui/toast.tsx';
import { useAccounts } from '../accounts/queries.ts';
import { useQueue } from '../offline/QueueProvider.tsx';
import { TYPE_NAMES } from '../transactions/labels.ts';
import { usePrefill } from './prefill.ts';
import { TransactionForm } from './TransactionForm.tsx';

const ADD_ACCOUNT = {
  label: 'Adicionar conta',
  onPress: (): void => router.navigate('/account/new'),
};

/** The default card serves a user who has nothing but cards. */
function defaultAccountId(accounts: Account[]): string | null {
  const defaults = accounts.filter((account) => account.isDefault);
  const account = defaults.find((held) => !isCard(held)) ?? defaults[0];
  return account?.id ?? null;
}

export function NewTransactionScreen(): ReactNode {
  const { newId, network } = useServices();
  const { data: accounts } = useAccounts();
  const queue = useQueue();
  const today = useToday();
  const prefill = usePrefill();
  // One id for as long as the form is open, so that no second tap can save a second transaction.
  const [id] = useState(newId);

  // Online too it goes through the queue, which keeps the order and outlives the app.
  async function save(draft: Draft): Promise<void> {
    await queue.put({ id, draft, intent: 'create' });
    const noted = `${capitalize(TYPE_NAMES[draft.type])} anotada`;
    toast(network.isOnline() ? noted : `${noted}. Envio quando a conexão voltar.`);
  }

  return (
    <TransactionForm
      title="Nova transação"
      before={{ ...blankDraft(today), accountId: defaultAccountId(accounts ?? []) }}
      prefill={prefill}
      notice={
        accounts?.length === 0 && (
          <Notice message="Você ainda não tem uma conta." link={ADD_ACCOUNT} />
        )
      }
      onSave={save}
    />
  );
}
