import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  ReduceMotion,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button.tsx';
import { SurfaceContext } from '../Card.tsx';
import { Inline } from '../Layout.tsx';
import { useAndroidBack } from '../navigation.ts';
import { Text } from '../Text.tsx';
import { duration, radius, space, useColors } from '../theme.ts';
import type { SheetContent } from './open-sheets.ts';

const DARKEN = FadeIn.duration(duration.appear).reduceMotion(ReduceMotion.Never);
const LIGHTEN = FadeOut.duration(duration.close).reduceMotion(ReduceMotion.Never);
const RISE = SlideInDown.duration(duration.open).easing(Easing.out(Easing.cubic));
const SINK = SlideOutDown.duration(duration.close);

interface SheetFrameProps extends SheetContent {
  onTop: boolean;
}

export function SheetFrame({ title, onClose, children, onTop }: SheetFrameProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.l;
  const heading = useRef<NativeText>(null);

  useEffect(() => {
    if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, []);

  useAndroidBack(onTop ? onClose : undefined);

  return (
    <Animated.View
      entering={DARKEN}
      exiting={LIGHTEN}
      aria-hidden={!onTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable aria-hidden onPress={onClose} style={styles.outside} />
        <Animated.View
          entering={RISE}
          exiting={SINK}
          role="dialog"
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <View style={[styles.grabber, { backgroundColor: colors.hairline }]} />
          <Inline spread gap="l" style={styles.heading}>
            <Text ref={heading} variant="heading" role="heading">
              {title}
            </Text>
            <Button kind="link" label="Fechar" onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <SurfaceContext value="card">{children}</SurfaceContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { flexGrow: 1, minHeight: '10%' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: space.s,
    borderRadius: radius.capsule,
  },
  heading: { paddingHorizontal: space.l },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs },
});
