import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from './Card.tsx';
import { Inline } from './Layout.tsx';
import { useLargeText } from './theme.ts';

/** Cards in pairs, or one under another when text is large. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap gap="m" style={styles.grid}>
      {children}
    </Inline>
  );
}

export function GridCard({ style, ...card }: CardProps): ReactNode {
  const flexBasis = useLargeText() ? '100%' : '40%';
  return <Card {...card} style={[{ flexGrow: 1, flexBasis }, style]} />;
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
});
