import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type SpaceName } from './theme.ts';

interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

interface InlineProps extends ColumnProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Inline({ gap = 's', spread, wrap, style, ...props }: InlineProps): ReactNode {
  const line = [styles.line, spread && styles.spread, wrap && styles.wrap, style];
  return <Column {...props} gap={gap} style={line} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
