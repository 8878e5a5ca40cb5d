import { addMonths, monthOf, type Day } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import {
  describeInstallments,
  MAX_INSTALLMENTS,
  type Purchase,
} from '@foiquanto/domain/installments';
import type { Draft } from '@foiquanto/domain/transactions';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '../../services/signed-in.ts';
import { Chip } from '../../ui/Chip.tsx';
import { FieldError } from '../../ui/forms/Errors.tsx';
import type { FormControl } from '../../ui/forms/form.ts';
import { Column } from '../../ui/Layout.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { Text } from '../../ui/Text.tsx';
import { ChipRow } from '../transactions/ChipRow.tsx';

const USUAL_COUNTS = [1, 2, 3, 6, 12];

function countLabel(count: number): string {
  return count === 1 ? 'À vista' : `${count}x`;
}

const ALL_COUNTS = Array.from({ length: MAX_INSTALLMENTS }, (_, index) => ({
  value: index + 1,
  label: countLabel(index + 1),
}));

/** "3x de R$ 120,00, de janeiro a março". */
function describePlan({ amountCents, date, installments }: Purchase, today: Day): string {
  const first = monthLabel(monthOf(date), today);
  const last = monthLabel(monthOf(addMonths(date, installments - 1)), today);
  return `${describeInstallments(amountCents, installments)}, de ${first} a ${last}`;
}

export function InstallmentsField({ control }: { control: FormControl<Draft> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'installments' });
  const { value: installments, onChange } = field;
  const [amountCents, date] = useWatch({ control, name: ['amountCents', 'date'] });
  const today = useToday();
  const sheet = useSheet();
  const isUsual = USUAL_COUNTS.includes(installments);

  return (
    <Column gap="s">
      <Text variant="label" weight="600" role="heading">
        Parcelas
      </Text>
      <ChipRow>
        {USUAL_COUNTS.map((count) => (
          <Chip
            key={count}
            label={countLabel(count)}
            chosen={count === installments}
            onPress={() => onChange(count)}
          />
        ))}
        <Chip
          label={isUsual ? 'Outra' : countLabel(installments)}
          chosen={!isUsual}
          onPress={sheet.open}
        />
      </ChipRow>
      {installments > 1 && amountCents > 0 && (
        <Text variant="note">{describePlan({ amountCents, date, installments }, today)}</Text>
      )}
      <FieldError message={fieldState.error?.message} />
      <OptionSheet
        {...sheet.props}
        title="Parcelas"
        options={ALL_COUNTS}
        value={installments}
        onPick={onChange}
      />
    </Column>
  );
}
