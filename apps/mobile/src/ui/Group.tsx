import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceContext } from './Card.tsx';
import { radius, space, useColors } from './theme.ts';

interface GroupProps {
  /** A virtualised list wraps each row in its own Group, and says which ones end the card. */
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** Rows that share one card. In a sheet or another card, they run to its edges. */
export function Group({ first = true, last = true, children }: GroupProps): ReactNode {
  const backgroundColor = useColors().card;
  const onCard = use(SurfaceContext) === 'card';
  const shape = onCard ? styles.flush : [first && styles.first, last && styles.last];
  return (
    <View style={[styles.clip, shape, { backgroundColor }]}>
      <SurfaceContext value="card">
        <View style={first && styles.withoutTopHairline}>{children}</View>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  flush: { marginHorizontal: -space.l },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  // Every row draws a hairline above itself, so none has to know whether it is the first.
  withoutTopHairline: { marginTop: -1 },
});
