import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './palette.ts';
import { typography, useColors, type TextVariant } from './theme.ts';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  /** Notes are muted and all else is ink, unless told otherwise. */
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = variant === 'note' ? 'inkMuted' : 'ink',
  weight = typography[variant].fontWeight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const chosen = { color: useColors()[color], fontWeight: weight, textAlign: align, flexShrink: 1 };
  return <NativeText {...props} style={[typography[variant], chosen, style]} />;
}
