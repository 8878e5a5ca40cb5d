import type { Account } from '@foiquanto/contracts/accounts';
import { isCard } from '@foiquanto/domain/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '../../services/signed-in.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { toNewAccount, useAccountForm } from './account-form.ts';
import { AccountFields } from './AccountFields.tsx';
import { useAccounts } from './queries.ts';

export function NewAccountScreen(): ReactNode {
  const api = useApi();
  const params = useLocalSearchParams<{ type?: string }>();
  const form = useAccountForm({ type: params.type === 'card' ? 'card' : 'checking' });
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <FormScreen
      title={isCard({ type }) ? 'Novo cartão' : 'Nova conta'}
      form={form}
      onSubmit={(values) => api.post('/accounts', toNewAccount(values))}
    >
      <AccountFields control={form.control} />
    </FormScreen>
  );
}

export function EditAccountScreen(): ReactNode {
  return (
    <RecordScreen title="Editar conta" list={useAccounts()}>
      {(account) => <EditAccountForm account={account} />}
    </RecordScreen>
  );
}

function EditAccountForm({ account }: { account: Account }): ReactNode {
  const api = useApi();
  const form = useAccountForm(account);
  return (
    <FormScreen
      title={isCard(account) ? 'Editar cartão' : 'Editar conta'}
      form={form}
      onSubmit={(values) => api.patch(`/accounts/${account.id}`, toNewAccount(values))}
    >
      <AccountFields control={form.control} account={account} />
    </FormScreen>
  );
}
