import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline } from '../../ui/Layout.tsx';
import { space, useLargeText } from '../../ui/theme.ts';

/** One line of chips that scrolls on a narrow phone, and wraps when text is large. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  if (useLargeText()) return <Inline wrap>{children}</Inline>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toScreenEdges}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toScreenEdges: { marginHorizontal: -space.l, marginVertical: -space.s },
  // The vertical room is for the chips' hit slop, which ends at their parent's edge.
  chips: { gap: 6, paddingHorizontal: space.l, paddingVertical: space.s },
});
