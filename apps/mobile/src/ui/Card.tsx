import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from './palette.ts';
import { Tap } from './Tap.tsx';
import { radius, space, useColors } from './theme.ts';

/** The colours of a secondary control, which must stand out from the fill that it lies on. */
const CONTROL_ON = {
  canvas: { fill: 'card', ink: 'ink' },
  card: { fill: 'well', ink: 'ink' },
  brand: { fill: 'brandWell', ink: 'onBrand' },
} as const;

export const SurfaceContext = createContext<keyof typeof CONTROL_ON>('canvas');

export function useControlColors(): { fill: ColorName; ink: ColorName } {
  return CONTROL_ON[use(SurfaceContext)];
}

export interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps): ReactNode {
  const card = [styles.card, { backgroundColor: useColors().card }, style];
  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Tap {...props} onPress={onPress} style={card} />
      ) : (
        <View {...props} style={card} />
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.l, gap: space.s },
});
