import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from './haptics.ts';
import { Icon } from './Icon.tsx';
import type { Option } from './options.ts';
import { Tap } from './Tap.tsx';
import { Text } from './Text.tsx';
import { radius, size, space, TARGET_SLOP, useColors } from './theme.ts';

const TRACK_PADDING = 3;

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. They also read each option's note. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const colors = useColors();

  function pick(picked: Value): void {
    haptics.select();
    onChange(picked);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            accessibilityHint={option.note}
            hitSlop={TRACK_PADDING + TARGET_SLOP}
            onPress={() => pick(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.raised }]}
          >
            {option.icon && <Icon name={option.icon} size={14} color="inkMuted" />}
            <Text
              variant="label"
              weight={chosen ? '600' : '500'}
              color={chosen ? 'ink' : 'inkMuted'}
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: size.target / 2,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.target - 2 * TRACK_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.capsule,
  },
});
