import { monthOf, shiftMonth, type Month } from '@foiquanto/domain/calendar';
import { monthLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../services/signed-in.ts';
import type { Option } from '../options.ts';
import { Segments } from '../Segments.tsx';
import { OptionSheet } from '../sheets/OptionSheet.tsx';
import { useSheet } from '../sheets/use-sheet.ts';
import { ToggleRow } from '../ToggleRow.tsx';
import { PickerRow } from './FieldRow.tsx';
import type { FieldProps } from './form.ts';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  options: readonly Option<Value>[];
  /** What the row says while no option is chosen. */
  placeholder?: string;
  /** Takes over from the form, for options that may be refused. */
  onPick?: (value: Value) => void;
}

/** One of several options, picked in a sheet. */
export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  label,
  icon,
  look,
  placeholder,
  onPick,
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useSheet();
  const chosen = options.find((option) => option.value === field.value);
  return (
    <>
      <PickerRow
        label={label}
        icon={chosen?.icon ?? icon}
        look={chosen?.look ?? look}
        text={chosen?.label ?? placeholder}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        value={chosen?.value}
        onPick={onPick ?? field.onChange}
      />
    </>
  );
}

/** One of two or three options, all in sight. It stands outside a Group. */
export function SegmentsField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  label,
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { field } = useController({ control, name });
  return <Segments label={label} options={options} value={field.value} onChange={field.onChange} />;
}

const MONTHS_OFFERED = 12;

/** This month or one of the coming ones. A month already past stays on offer while it is chosen. */
export function MonthField<Values extends FieldValues>(
  props: FieldProps<Values, Month>,
): ReactNode {
  const today = useToday();
  const chosen: Month = useController(props).field.value;
  const coming = Array.from({ length: MONTHS_OFFERED }, (_, ahead) =>
    shiftMonth(monthOf(today), ahead),
  );
  const months = coming.includes(chosen) ? coming : [chosen, ...coming];
  const options = months.map((month) => ({
    value: month,
    label: capitalize(monthLabel(month, today)),
  }));
  return <ChoiceField icon="calendar" {...props} options={options} />;
}

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  label,
  ...row
}: FieldProps<Values, boolean> & { note?: string }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ToggleRow {...row} title={label} value={field.value ?? false} onChange={field.onChange} />
  );
}
