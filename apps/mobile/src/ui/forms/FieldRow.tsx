import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { RowFrame, type RowFrameProps } from '../Row.tsx';
import { Text } from '../Text.tsx';
import { space, typography, useColors, useScheme } from '../theme.ts';
import { FieldError } from './Errors.tsx';

interface FieldRowProps extends RowFrameProps {
  label: string;
  error?: string;
}

/** A form's row: the label, then the input or value, then its error. */
export function FieldRow({ label, error, children, ...frame }: FieldRowProps): ReactNode {
  return (
    <RowFrame {...frame}>
      <Text variant="note" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </RowFrame>
  );
}

interface PickerRowProps extends Omit<FieldRowProps, 'children'> {
  /** The choice in words, once there is one. */
  text: string | undefined;
  onPress: () => void;
}

/** A form's row that opens a sheet or a system picker. */
export function PickerRow({ text, ...row }: PickerRowProps): ReactNode {
  const shown = text ?? 'Escolher';
  return (
    <FieldRow {...row} aria-label={row.label} aria-valuetext={shown} accessibilityHint={row.error}>
      <Text weight={text ? '500' : '400'} color={text ? 'ink' : 'inkMuted'}>
        {shown}
      </Text>
    </FieldRow>
  );
}

/** The theme's colours for any text input and its keyboard. */
export function useInputTheme(): TextInputProps {
  const colors = useColors();
  return {
    placeholderTextColor: colors.inkMuted,
    cursorColor: colors.brandText,
    keyboardAppearance: useScheme(),
    style: { color: colors.ink, fontSize: typography.body.fontSize },
  };
}

/** Props for the text input in a FieldRow. */
export function useRowInput(label: string): TextInputProps {
  const theme = useInputTheme();
  return { ...theme, 'aria-label': label, style: [theme.style, styles.input] };
}

const LABEL_HEIGHT = space.m + typography.note.lineHeight;

const styles = StyleSheet.create({
  // It reaches over the label to the row's edges, so that a tap anywhere there focuses it.
  input: {
    minHeight: LABEL_HEIGHT + typography.body.lineHeight + space.m,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    marginBottom: -space.m,
    paddingBottom: space.m,
    paddingHorizontal: 0,
    fontWeight: '500',
  },
});
