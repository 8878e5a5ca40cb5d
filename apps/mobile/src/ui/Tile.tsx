import { SYSTEM_CATEGORIES, type CategoryKey } from '@foiquanto/domain/categories';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import type { Look } from './palette.ts';
import { radius, size, useTint } from './theme.ts';

export interface Emblem {
  icon: IconName;
  look?: Look;
}

/** A category's icon and colour, to spread into a Tile, Row, Chip or option. */
export function categoryEmblem(look: CategoryKey): Required<Emblem> {
  return { icon: SYSTEM_CATEGORIES[look].icon, look };
}

export function Tile({ icon, look = 'neutral', large }: Emblem & { large?: boolean }): ReactNode {
  const { fill } = useTint(look);
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: fill }]}>
      <Icon name={icon} size={large ? 30 : 20} look={look} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: radius.card },
});
