import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName, Look } from './palette.ts';
import { useColors, useTint } from './theme.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the place of `color`. */
  look?: Look;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', look }: IconProps): ReactNode {
  const colors = useColors();
  const tint = useTint(look ?? 'neutral');
  return <Ionicons aria-hidden name={name} size={size} color={look ? tint.ink : colors[color]} />;
}
