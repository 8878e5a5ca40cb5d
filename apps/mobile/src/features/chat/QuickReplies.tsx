import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { space } from '../../ui/theme.ts';

interface QuickRepliesProps {
  /** The last one drops the question. */
  choices: string[];
  onPick: (words: string) => void;
}

export function QuickReplies({ choices, onPick }: QuickRepliesProps): ReactNode {
  return (
    <Inline wrap style={styles.choices}>
      {choices.map((words) => (
        <Chip
          key={words}
          tall
          label={words}
          look={words === choices.at(-1) ? undefined : 'brand'}
          onPress={() => onPick(words)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  choices: { paddingBottom: space.xs },
});
