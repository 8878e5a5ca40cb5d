import type { Receipt } from '@foiquanto/contracts/capture';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Amount } from '../../ui/Amount.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { RowFrame } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { Text } from '../../ui/Text.tsx';
import { Tile } from '../../ui/Tile.tsx';
import { radius, size } from '../../ui/theme.ts';
import { useReceipt, useReceiptPhoto } from './queries.ts';

function Items({ items }: Pick<Receipt, 'items'>): ReactNode {
  if (items.length === 0) return null;
  return (
    <RowFrame>
      <Column gap="s">
        {items.map((item, index) => (
          <Inline key={index} gap="l" accessible>
            <Column grow>
              <Text variant="label" color="inkMuted">
                {item.description}
              </Text>
            </Column>
            <Amount cents={item.amountCents} variant="label" weight="500" />
          </Inline>
        ))}
      </Column>
    </RowFrame>
  );
}

interface ReceiptCardProps {
  receiptKey: string;
  onRemove: () => void;
}

export function ReceiptCard({ receiptKey, onRemove }: ReceiptCardProps): ReactNode {
  const receipt = useReceipt(receiptKey);
  const photo = useReceiptPhoto(receiptKey);
  const sheet = useSheet();

  return (
    <Section
      title="Comprovante"
      link={{ label: 'Remover', spokenLabel: 'Remover comprovante', onPress: onRemove }}
    >
      <Group>
        <RowFrame onPress={sheet.open}>
          <Inline gap="m">
            {photo.data ? (
              <Image source={{ uri: photo.data }} style={styles.thumbnail} />
            ) : (
              <Tile icon="receipt" />
            )}
            <Text weight="500">Ver foto</Text>
          </Inline>
        </RowFrame>
        <Items items={receipt.data?.items ?? []} />
      </Group>
      <Sheet {...sheet.props} title="Comprovante">
        <QueryView query={photo}>
          {(uri) => (
            <Image
              source={{ uri }}
              accessible
              aria-label="Foto do comprovante"
              resizeMode="contain"
              style={styles.photo}
            />
          )}
        </QueryView>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.tile, height: size.tile, borderRadius: radius.tile },
  photo: { width: '100%', aspectRatio: 2 / 3 },
});
