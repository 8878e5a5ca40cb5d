import { formatMoney, MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import MaskInput, { createNumberMask, type MaskInputProps } from 'react-native-mask-input';
import { Figure } from '../Amount.tsx';
import { Inline } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { radius, useColors } from '../theme.ts';
import { FieldError } from './Errors.tsx';
import { FieldRow, useInputTheme, useRowInput } from './FieldRow.tsx';
import type { FieldProps } from './form.ts';

const REAIS = createNumberMask({ prefix: ['R', '$', ' '], delimiter: '.', separator: ',' });

/** Digits enter from the right: 1, 5, 0 is R$ 1,50. */
function moneyInput(cents: number, onChange: (cents: number) => void): MaskInputProps {
  const end = formatMoney(cents).length;
  return {
    mask: REAIS,
    value: String(cents).padStart(3, '0'),
    selection: { start: end, end },
    maxLength: formatMoney(MAX_AMOUNT_CENTS).length,
    keyboardType: 'number-pad',
    onChangeText: (_masked, digits) => onChange(Number(digits)),
  };
}

interface MoneyFieldProps<Values extends FieldValues> extends FieldProps<Values, number> {
  autoFocus?: boolean;
}

/** An amount in centavos, as a row of a Group. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  autoFocus,
  ...row
}: MoneyFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldRow {...row} error={fieldState.error?.message}>
      <MaskInput
        {...useRowInput(row.label)}
        {...moneyInput(value ?? 0, onChange)}
        ref={ref}
        autoFocus={autoFocus}
      />
    </FieldRow>
  );
}

/** An amount in centavos, as the form's large figure. */
export function FigureField<Values extends FieldValues>({
  control,
  name,
  label,
  autoFocus,
}: MoneyFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [focused, setFocused] = useState(false);
  const { brandText } = useColors();
  return (
    <View>
      <View aria-hidden>
        <Text variant="label" color="inkMuted">
          {label}
        </Text>
        <Inline gap="xs">
          <Figure cents={value ?? 0} color={value ? 'ink' : 'inkMuted'} />
          {focused && <View style={[styles.caret, { backgroundColor: brandText }]} />}
        </Inline>
      </View>
      <FieldError message={fieldState.error?.message} />
      <MaskInput
        {...useInputTheme()}
        {...moneyInput(value ?? 0, onChange)}
        ref={ref}
        aria-label={label}
        autoFocus={autoFocus}
        caretHidden
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caret: { width: 2, height: 36, borderRadius: radius.capsule },
  // An input cannot mix sizes of type, so an unseen one lies over the figure. iOS passes no
  // touches to a view that is fainter than this.
  unseen: { opacity: 0.02, color: 'transparent' },
});
