import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon.tsx';
import { Column, Inline } from './Layout.tsx';
import { Text } from './Text.tsx';
import { size, space, useColors, useLargeText, useNarrowScreen } from './theme.ts';
import { Tile, type Emblem } from './Tile.tsx';

export interface RowFrameProps extends Partial<Emblem>, AccessibilityProps {
  onPress?: () => void;
  /** What ends the row. One that can be pressed has a chevron, unless this is given or null. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** The tile, padding, hairline and pressed state that rows and form fields share. */
export function RowFrame({
  icon,
  look,
  onPress,
  accessory = onPress && <Icon name="chevron-forward" size={18} color="inkMuted" />,
  children,
  ...accessibility
}: RowFrameProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      <View style={[styles.hairline, icon && styles.afterTile, { borderColor: colors.hairline }]} />
      {icon && <Tile icon={icon} look={look} />}
      <Column grow>{children}</Column>
      {accessory}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibility} style={[styles.row, { backgroundColor: colors.card }]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.well : colors.card },
      ]}
    >
      {content}
    </Pressable>
  );
}

export interface RowProps extends RowFrameProps {
  title: string;
  note?: ReactNode;
  /** Stands at the right, or under the title when it is long or text is large. */
  value?: ReactNode;
}

/** Its children, such as a progress bar, go under the title and value. */
export function Row({ title, note, value, children, ...frame }: RowProps): ReactNode {
  const largeText = useLargeText();
  const wideNote = useNarrowScreen() && !largeText;
  const noteLine = typeof note === 'string' ? <Text variant="note">{note}</Text> : note;
  return (
    <RowFrame {...frame}>
      <Column gap="s">
        <Column>
          <Inline wrap style={styles.line}>
            <Column style={[styles.titles, largeText && styles.wholeLine]}>
              <Text weight="500" numberOfLines={value && !largeText ? 3 : undefined}>
                {title}
              </Text>
              {!wideNote && noteLine}
            </Column>
            {typeof value === 'string' ? <Text color="inkMuted">{value}</Text> : value}
          </Inline>
          {wideNote && noteLine}
        </Column>
        {children}
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  hairline: { position: 'absolute', top: 0, left: space.l, right: 0, borderTopWidth: 1 },
  afterTile: { left: space.l + size.tile + space.m },
  line: { rowGap: 0 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '46%' },
  wholeLine: { flexBasis: '100%' },
});
