import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { FieldRow, useRowInput } from './FieldRow.tsx';
import type { FieldProps } from './form.ts';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<MaskInputProps, 'value' | 'onChangeText'> & { accessory?: ReactNode };

/** With a `mask`, the form holds only what was typed, without the mask's own characters. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  look,
  accessory,
  style,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const rowInput = useRowInput(label);
  return (
    <FieldRow
      label={label}
      icon={icon}
      look={look}
      accessory={accessory}
      error={fieldState.error?.message}
    >
      <MaskInput
        {...rowInput}
        returnKeyType={input.multiline ? 'default' : 'done'}
        {...input}
        ref={ref}
        value={value ?? ''}
        onChangeText={(_masked, typed) => onChange(typed)}
        style={[rowInput.style, !value && styles.placeholder, style]}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  placeholder: { fontWeight: '400' },
});
