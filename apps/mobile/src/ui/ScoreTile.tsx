import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import { Inline } from './Layout.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';

interface ScoreTileProps {
  label: string;
  value: string;
  note?: string;
  /** From 0 to 1. */
  share: number;
  onPress: () => void;
}

/** A small card with a score and its bar, to stand beside another. */
export function ScoreTile({ label, value, note, share, onPress }: ScoreTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Inline wrap style={styles.score}>
        <Text variant="title">{value}</Text>
        {note !== undefined && <Text variant="note">{note}</Text>}
      </Inline>
      <ProgressBar share={share} label="Progresso" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between' },
  score: { alignItems: 'baseline' },
});
