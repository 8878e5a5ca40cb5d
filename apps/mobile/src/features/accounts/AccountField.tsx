import { describeLock } from '@foiquanto/domain/accounts';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceField } from '../../ui/forms/ChoiceField.tsx';
import type { FieldProps } from '../../ui/forms/form.ts';
import { showPaywall } from '../../ui/paywall.ts';
import { accountOption } from './labels.ts';
import { useAccounts } from './queries.ts';

interface AccountFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  /** What the row says while it has no account. */
  placeholder?: string;
}

export function AccountField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactNode {
  const { field } = useController(props);
  const { data: accounts = [] } = useAccounts();

  function pick(id: string): void {
    const account = accounts.find((held) => held.id === id);
    if (account?.locked) showPaywall(describeLock(account));
    else field.onChange(id);
  }

  return (
    <ChoiceField icon="wallet" {...props} options={accounts.map(accountOption)} onPick={pick} />
  );
}
