import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { duration, TARGET_SLOP } from './theme.ts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TapProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed and is no row: it shrinks and dims under the finger. */
export function Tap({ style, ...props }: TapProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const shrinks = !useReducedMotion() && pressed;
  return (
    <AnimatedPressable
      role="button"
      hitSlop={TARGET_SLOP}
      {...props}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        {
          opacity: pressed ? 0.8 : 1,
          transform: [{ scale: shrinks ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: duration.press,
        },
        style,
      ]}
    />
  );
}
