import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext } from './Card.tsx';
import { Column } from './Layout.tsx';
import { ScreenBody, type BodyProps } from './Screen.tsx';
import { radius, space, useColors } from './theme.ts';

interface BrandScreenProps extends BodyProps {
  header: ReactNode;
  /** The header takes the height that the sections leave. */
  tall?: boolean;
}

/** A screen whose turquoise header runs under the status bar and scrolls with its sections. */
export function BrandScreen({ header, tall, children, ...body }: BrandScreenProps): ReactNode {
  const brand = { backgroundColor: useColors().brand };
  const { top } = useSafeAreaInsets();
  return (
    <Column grow>
      {useIsFocused() && <StatusBar style="dark" />}
      <View style={[brand, { height: top }]} />
      <ScreenBody {...body}>
        <SurfaceContext value="brand">
          <View style={[styles.header, tall && styles.tall, brand]}>{header}</View>
        </SurfaceContext>
        {children}
      </ScreenBody>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.m,
    marginVertical: -space.s,
    marginHorizontal: -space.l,
    padding: space.xl,
    paddingTop: space.s,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1 },
});
