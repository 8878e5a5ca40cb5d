import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from './haptics.ts';
import { PALETTES } from './palette.ts';
import { Row, type RowProps } from './Row.tsx';
import { radius, useColors } from './theme.ts';

export interface ToggleRowProps extends Pick<RowProps, 'title' | 'note' | 'icon' | 'look'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// The tick is always white, so its box keeps the darker turquoise in both themes.
const TICKED = PALETTES.light.brandText;

export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const { outline } = useColors();

  function toggle(): void {
    haptics.select();
    onChange(!value);
  }

  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={toggle}
      accessory={
        <View aria-hidden style={styles.untouchable}>
          <Checkbox value={value} color={value ? TICKED : outline} style={styles.box} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  box: { width: 24, height: 24, borderRadius: radius.tight },
});
