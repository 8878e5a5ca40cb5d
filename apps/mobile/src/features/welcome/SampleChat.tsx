import { SYSTEM_CATEGORIES } from '@foiquanto/domain/categories';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, space, useColors } from '../../ui/theme.ts';
import { categoryEmblem, Tile } from '../../ui/Tile.tsx';

const IN_WORDS = 'Exemplo: a mensagem "paguei 150 de luz" vira uma despesa de 150 reais.';

export function SampleChat(): ReactNode {
  return (
    <Column gap="l" accessible aria-label={IN_WORDS} style={styles.chat}>
      <View style={[styles.message, { backgroundColor: useColors().onBrand }]}>
        <Text color="onBarPick">paguei 150 de luz</Text>
      </View>
      <Card style={styles.card}>
        <Inline gap="xs">
          <Icon name="checkmark-circle" size={16} color="gain" />
          <Text variant="note" color="gain" weight="600">
            Despesa anotada
          </Text>
        </Inline>
        <Figure cents={15_000} variant="cardFigure" />
        <Inline gap="m">
          <Tile {...categoryEmblem('utilities')} />
          <Column grow>
            <Text weight="500">Luz</Text>
            <Text variant="note">{SYSTEM_CATEGORIES.utilities.name} · Hoje</Text>
          </Column>
        </Inline>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  chat: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.s },
  message: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.tight,
  },
  card: { width: '82%', borderBottomLeftRadius: radius.tight },
});
