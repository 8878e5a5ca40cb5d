import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GridCard } from './Grid.tsx';
import { Inline } from './Layout.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';

interface ScoreTileProps {
  label: string;
  value: string;
  note: string;
  /** From 0 to 1. */
  share: number;
  onPress: () => void;
}

/** A score and its bar, as a card of a Grid. */
export function ScoreTile({ label, value, note, share, onPress }: ScoreTileProps): ReactNode {
  return (
    <GridCard onPress={onPress} style={styles.tile}>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Inline wrap style={styles.score}>
        <Text variant="title">{value}</Text>
        <Text variant="note">{note}</Text>
      </Inline>
      <ProgressBar share={share} label="Progresso" />
    </GridCard>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between' },
  score: { alignItems: 'baseline', rowGap: 0 },
});
