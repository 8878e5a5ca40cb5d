import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from './dock-geometry.ts';
import { Header, type HeaderProps } from './Header.tsx';
import { Column } from './Layout.tsx';
import { usePullToRefresh } from './pull-to-refresh.ts';
import { space, useColors } from './theme.ts';

export interface BodyProps {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A header over sections that scroll. */
export function Screen({
  footer,
  onRefresh,
  children,
  ...header
}: HeaderProps & BodyProps): ReactNode {
  return (
    <Column grow>
      <Header {...header} />
      <ScreenBody footer={footer} onRefresh={onRefresh}>
        {children}
      </ScreenBody>
    </Column>
  );
}

export function ScreenBody({ footer, onRefresh, children }: BodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const pull = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        contentContainerStyle={[styles.sections, { paddingBottom: footer ? space.xxl : clearance }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

type ListScreenProps = HeaderProps & Omit<BodyProps, 'onRefresh'>;

/** A header over content that scrolls by itself, such as a virtualised list. */
export function ListScreen({ footer, children, ...header }: ListScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Header {...header} />
      <Column grow>{children}</Column>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.s;
  const backgroundColor = useColors().canvas;
  return <View style={[styles.footer, { paddingBottom, backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sections: { flexGrow: 1, gap: space.xxl, paddingHorizontal: space.l, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
});
