import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Look } from './palette.ts';
import { duration, radius, useColors, useTint } from './theme.ts';

interface ProgressBarProps {
  /** From 0 to 1; more fills the bar. */
  share: number;
  label: string;
  look?: Look;
  /** A chart's bar: half as high, with no track. */
  thin?: boolean;
  onBrand?: boolean;
}

export function ProgressBar({
  share,
  label,
  look = 'brand',
  thin,
  onBrand,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const { ink } = useTint(look);
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  const track = { backgroundColor: onBrand ? colors.brandWell : colors.well };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin ? styles.thin : track]}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: onBrand ? colors.onBrand : ink,
            transitionProperty: 'width',
            transitionDuration: duration.change,
            transitionTimingFunction: 'ease-out',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.capsule, overflow: 'hidden' },
  thin: { height: 4 },
  bar: { height: '100%', borderRadius: radius.capsule },
});
