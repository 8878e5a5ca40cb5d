import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { duration, space } from './theme.ts';

const RISE = FadeInDown.duration(duration.appear).withInitialValues({
  opacity: 0,
  transform: [{ translateY: space.s }],
});
const FADE = FadeIn.duration(duration.appear).reduceMotion(ReduceMotion.Never);

/** Fades in and rises when it is first shown. */
export function Appear(props: ViewProps): ReactNode {
  return <Animated.View {...props} entering={useReducedMotion() ? FADE : RISE} />;
}
