import { transactionSchema, type Transaction } from '@foiquanto/contracts/transactions';
import { describeLock } from '@foiquanto/domain/accounts';
import { changesBetween, draftOf } from '@foiquanto/domain/drafts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useApi } from '../../services/signed-in.ts';
import { Notice } from '../../ui/Notice.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAccounts } from '../accounts/queries.ts';
import type { QueuedEntry } from '../offline/queue.ts';
import { useQueue, useQueuedEntries } from '../offline/QueueProvider.tsx';
import { useDeletion } from '../transactions/deletion.ts';
import { listedEntry } from '../transactions/listing.ts';
import { TransactionForm } from './TransactionForm.tsx';

const TITLE = 'Editar transação';

export function EditTransactionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entries = useQueuedEntries();
  // Decided once: the entry may be sent while it is being edited, and the form must stay.
  const [entry] = useState(() => entries.find((queued) => queued.id === id));
  return entry ? <EditQueued entry={entry} /> : <EditSaved id={id} />;
}

function EditQueued({ entry }: { entry: QueuedEntry }): ReactNode {
  const queue = useQueue();
  const remove = useDeletion();
  return (
    <TransactionForm
      title={TITLE}
      before={entry.draft}
      notice={
        entry.refusal !== undefined && (
          <Notice tone="danger" icon="alert-circle" message={`Não salva. ${entry.refusal}`} />
        )
      }
      onSave={(draft) => queue.put({ id: entry.id, draft, intent: 'amend' })}
      onDelete={() => remove(listedEntry(entry))}
    />
  );
}

function EditSaved({ id }: { id: string }): ReactNode {
  const api = useApi();
  const remove = useDeletion();
  const path = `/transactions/${encodeURIComponent(id)}`;
  const query = useApiQuery(path, transactionSchema);
  const transaction = query.data;

  if (!transaction) {
    return (
      <Screen title={TITLE} exit="close">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const before = draftOf(transaction);
  return (
    <TransactionForm
      title={TITLE}
      before={before}
      notice={<SavedNotice transaction={transaction} />}
      onSave={(draft) => api.patch(path, changesBetween(before, draft))}
      onDelete={() => remove(transaction)}
    />
  );
}

function SavedNotice({ transaction }: { transaction: Transaction }): ReactNode {
  const { accountId, toAccountId, installment } = transaction;
  const { data: accounts = [] } = useAccounts();
  const locked = accounts.find(
    (account) => account.locked && [accountId, toAccountId].includes(account.id),
  );
  if (locked) return <Notice tone="neutral" icon="lock-closed" message={describeLock(locked)} />;
  return (
    installment && (
      <Notice message={`As mudanças valem para as ${installment.count} parcelas da compra.`} />
    )
  );
}
