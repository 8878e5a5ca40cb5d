import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { Tap } from './Tap.tsx';
import { Text } from './Text.tsx';
import { radius, size, space, TARGET_SLOP, useColors, useTint } from './theme.ts';
import type { Emblem } from './Tile.tsx';

interface ChipProps extends Partial<Emblem> {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  /** Adds the chevron of a chip that opens a sheet. */
  opens?: boolean;
  /** As high as a button, for quick replies. */
  tall?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  chosen = false,
  icon,
  look = chosen ? 'brand' : undefined,
  opens,
  tall,
  spokenLabel = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const tint = useTint(look ?? 'neutral');
  const plain = { backgroundColor: colors.card, borderColor: colors.hairline };
  const tinted = { backgroundColor: tint.fill, borderColor: chosen ? tint.ink : 'transparent' };

  function press(): void {
    haptics.select();
    onPress();
  }

  return (
    <Tap
      aria-label={spokenLabel}
      aria-selected={chosen}
      hitSlop={(size.target - size.chip) / 2 + TARGET_SLOP}
      onPress={press}
      style={[styles.chip, tall && styles.tall, look ? tinted : plain]}
    >
      {icon && <Icon name={icon} size={16} look={look} />}
      <Text variant="label" weight={look ? '600' : '500'} style={look && { color: tint.ink }}>
        {label}
      </Text>
      {opens && <Icon name="chevron-down" size={14} look={look} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.chip,
    minWidth: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.capsule,
    borderWidth: 1,
  },
  tall: { minHeight: size.target, paddingHorizontal: space.l },
});
