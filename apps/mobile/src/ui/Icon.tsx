import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName, Look } from './palette.ts';
import { useColors, useTint } from './theme.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Smaller icons stand beside text, and grow with it. */
const USUAL_SIZE = 20;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the place of `color`. */
  look?: Look;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = USUAL_SIZE, color = 'ink', look }: IconProps): ReactNode {
  const colors = useColors();
  const tint = useTint(look ?? 'neutral');
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={look ? tint.ink : colors[color]}
      allowFontScaling={size < USUAL_SIZE}
      maxFontSizeMultiplier={1.5}
    />
  );
}
