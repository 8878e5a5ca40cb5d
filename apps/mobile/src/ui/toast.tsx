import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useDockTop } from './dock-geometry.ts';
import { Text } from './Text.tsx';
import { radius, SHADOW, space, useColors } from './theme.ts';

export function toast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBubble({ message }: { message?: string }): ReactNode {
  const backgroundColor = useColors().bar;
  if (!message) return null;
  return (
    <View style={[styles.bubble, { backgroundColor }]}>
      <Text variant="label" color="onBarPick">
        {message}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = { plain: ({ text1 }) => <ToastBubble message={text1} /> };

export function ToastHost(): ReactNode {
  // The library's own way of clearing the keyboard works on iOS alone.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomOffset = Math.max(keyboardHeight, useDockTop()) + space.l;
  return (
    <Toast
      config={CONFIG}
      type="plain"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginHorizontal: space.l,
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    borderRadius: radius.card,
    boxShadow: SHADOW,
  },
});
