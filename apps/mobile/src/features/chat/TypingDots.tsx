import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Inline } from '../../ui/Layout.tsx';
import { radius, space, typography, useColors } from '../../ui/theme.ts';

const DELAYS_MS = [0, 150, 300];

const PULSE = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingDots(): ReactNode {
  const backgroundColor = useColors().inkMuted;
  const moves = !useReducedMotion();
  return (
    <Inline gap="xs" accessible aria-label="Aguardando a resposta" aria-busy style={styles.line}>
      {DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, { backgroundColor }, moves && { ...PULSE, animationDelay }]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { height: typography.body.lineHeight },
  dot: { width: space.s, height: space.s, borderRadius: radius.capsule },
});
