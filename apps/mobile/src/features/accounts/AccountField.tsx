import { describeLock } from '@foiquanto/domain/accounts';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerRow } from '../../ui/forms/FieldRow.tsx';
import type { FieldProps } from '../../ui/forms/form.ts';
import { showPaywall } from '../../ui/paywall.ts';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { accountOption } from './labels.ts';
import { useAccounts } from './queries.ts';

interface AccountFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  /** What the row says while it has no account. */
  placeholder?: string;
}

export function AccountField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
}: AccountFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { data: accounts = [] } = useAccounts();
  const sheet = useSheet();
  const options = accounts.map(accountOption);
  const chosen = options.find((option) => option.value === field.value);

  function pick(id: string): void {
    const account = accounts.find((held) => held.id === id);
    if (account?.locked) showPaywall(describeLock(account));
    else field.onChange(id);
  }

  return (
    <>
      <PickerRow
        label={label}
        icon={chosen?.icon ?? 'wallet'}
        text={chosen?.label ?? placeholder}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        value={chosen?.value}
        onPick={pick}
      />
    </>
  );
}
