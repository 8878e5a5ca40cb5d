import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Group } from '../../ui/Group.tsx';
import { haptics } from '../../ui/haptics.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, space, useColors, useLargeText } from '../../ui/theme.ts';

interface ConfirmationCardProps {
  heading: string;
  /** What it confirms, with that thing's form. A card for several has none. */
  subject?: { name: string; form: Href };
  onUndo: () => Promise<unknown>;
  children: ReactNode;
}

export function ConfirmationCard({
  heading,
  subject,
  onUndo,
  children,
}: ConfirmationCardProps): ReactNode {
  const borderColor = useColors().hairline;
  const isWide = useLargeText() || !subject;
  const undo = useAction(() => {
    haptics.tap();
    return onUndo();
  });

  return (
    <Card style={[styles.card, !isWide && styles.narrow]}>
      <Inline gap="xs">
        <Icon name="checkmark-circle" size={16} color="gain" />
        <Text variant="note" weight="600" color="gain">
          {heading}
        </Text>
      </Inline>
      {children}
      <View style={[styles.actions, { borderColor }]}>
        {subject && (
          <Button
            kind="link"
            icon="pencil"
            label="Editar"
            spokenLabel={`Editar ${subject.name}`}
            onPress={() => router.navigate(subject.form)}
            style={[styles.action, styles.divided, { borderColor }]}
          />
        )}
        <Button
          kind="secondary"
          compact
          icon="arrow-undo-outline"
          label={subject ? 'Desfazer' : 'Desfazer tudo'}
          spokenLabel={`Desfazer ${subject?.name ?? 'tudo'}`}
          busy={undo.busy}
          onPress={undo.run}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

/** Rows that fill the card between its heading and its actions. */
export function CardRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      <Group>{children}</Group>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, borderTopLeftRadius: radius.tight, overflow: 'hidden' },
  narrow: { width: '90%' },
  rows: { marginVertical: -space.s },
  actions: { flexDirection: 'row', marginHorizontal: -space.l, borderTopWidth: 1 },
  action: { flex: 1, minHeight: 48, borderRadius: 0, backgroundColor: 'transparent' },
  divided: { paddingHorizontal: space.l, borderRightWidth: 1 },
});
