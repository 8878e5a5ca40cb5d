import { DELETED_ACCOUNT_NAME } from '@foiquanto/domain/accounts';
import type { Draft, TransactionType } from '@foiquanto/domain/transactions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../ui/forms/DateField.tsx';
import type { FormControl } from '../../ui/forms/form.ts';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { AccountField } from '../accounts/AccountField.tsx';
import { CategoryField } from '../categories/CategoryField.tsx';
import { InstallmentsField } from './InstallmentsField.tsx';

const WORDS: Record<TransactionType, { account: string; example: string }> = {
  expense: { account: 'Paguei com', example: 'Ex.: Almoço' },
  income: { account: 'Recebi em', example: 'Ex.: Salário' },
  transfer: { account: 'De', example: 'Ex.: Fatura do cartão' },
};

interface DetailFieldsProps {
  control: FormControl<Draft>;
  before: Draft;
}

export function DetailFields({ control, before }: DetailFieldsProps): ReactNode {
  const type = useWatch({ control, name: 'type' });

  function lostAccount(end: 'accountId' | 'toAccountId'): string | undefined {
    return before.type === 'transfer' && before[end] === null ? DELETED_ACCOUNT_NAME : undefined;
  }

  return (
    <>
      <Group>
        <TextField
          control={control}
          name="description"
          label="Descrição"
          icon="text"
          placeholder={WORDS[type].example}
          autoComplete="off"
        />
        {type !== 'transfer' && <CategoryField control={control} name="categoryId" type={type} />}
        <AccountField
          control={control}
          name="accountId"
          label={WORDS[type].account}
          placeholder={lostAccount('accountId')}
        />
        {type === 'transfer' && (
          <AccountField
            control={control}
            name="toAccountId"
            label="Para"
            placeholder={lostAccount('toAccountId')}
          />
        )}
        <DateField control={control} name="date" label="Data" />
      </Group>
      {type === 'expense' && <InstallmentsField control={control} />}
    </>
  );
}
