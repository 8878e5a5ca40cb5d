import type { Day } from '@foiquanto/domain/calendar';
import { dateLabel, dayLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useToday } from '../../services/signed-in.ts';
import { Button } from '../Button.tsx';
import { Sheet } from '../sheets/Sheet.tsx';
import { useSheet } from '../sheets/use-sheet.ts';
import { useColors, useScheme } from '../theme.ts';
import type { Emblem } from '../Tile.tsx';
import { PickerRow } from './FieldRow.tsx';
import type { FieldProps } from './form.ts';

/** A day, held as YYYY-MM-DD. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...row
}: FieldProps<Values, Day>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  return (
    <SystemPickerRow
      icon="calendar-clear"
      {...row}
      mode="date"
      text={field.value ? describeDay(field.value, today) : undefined}
      error={fieldState.error?.message}
      value={parseISO(field.value || today)}
      onPick={(date) => field.onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}

/** A time of day, held as HH:mm. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  ...row
}: FieldProps<Values, string>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const time: string = field.value;
  return (
    <SystemPickerRow
      icon="time"
      {...row}
      mode="time"
      text={time}
      error={fieldState.error?.message}
      value={parseISO(`${useToday()}T${time}`)}
      onPick={(date) => field.onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}

/** "Hoje, 21 de janeiro" or "Sexta, 29 de janeiro". */
function describeDay(day: Day, today: Day): string {
  const label = capitalize(dayLabel(day, today));
  const date = dateLabel(day, today);
  return label.endsWith(date) ? label : `${label}, ${date}`;
}

interface SystemPickerRowProps extends Emblem {
  label: string;
  text: string | undefined;
  error: string | undefined;
  mode: 'date' | 'time';
  value: Date;
  onPick: (date: Date) => void;
}

/** Android brings its own dialog; the iOS picker needs a sheet around it. */
function SystemPickerRow({ mode, value, onPick, ...row }: SystemPickerRowProps): ReactNode {
  const sheet = useSheet();
  const picker = { mode, value, onValueChange: (_event: unknown, date: Date) => onPick(date) };

  function open(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    else sheet.open();
  }

  function accept(): void {
    onPick(value);
    sheet.props.onClose();
  }

  return (
    <>
      <PickerRow {...row} onPress={open} />
      <Sheet {...sheet.props} title={row.label}>
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="pt-BR"
          themeVariant={useScheme()}
          accentColor={useColors().brandText}
          style={styles.picker}
        />
        <Button label="Pronto" onPress={accept} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
