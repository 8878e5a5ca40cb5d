import type { Category } from '@foiquanto/contracts/categories';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { FALLBACK_CATEGORY } from '@foiquanto/domain/categories';
import { purchaseOf } from '@foiquanto/domain/installments';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Figure } from '../../ui/Amount.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column } from '../../ui/Layout.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { categoryEmblem } from '../../ui/Tile.tsx';
import { CategorySheet } from '../categories/CategorySheet.tsx';
import { TYPE_NAMES } from '../transactions/labels.ts';
import { useNames } from '../transactions/names.ts';
import { ConfirmationCard } from './ConfirmationCard.tsx';
import { useParticulars } from './particulars.ts';

export function RecordCard({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, type, description } = transaction;
  const api = useApi();
  const { category } = useNames(transaction);
  const particulars = useParticulars(transaction);
  return (
    <ConfirmationCard
      heading={`${capitalize(TYPE_NAMES[type])} anotada`}
      subject={{ name: description, form: `/transaction/${id}` }}
      onUndo={() => api.delete(`/transactions/${id}`)}
    >
      <Column gap="m" style={styles.body}>
        <Column accessible>
          <Figure
            cents={purchaseOf(transaction).amountCents}
            variant="cardFigure"
            color={type === 'income' ? 'gain' : 'ink'}
          />
          <Text variant="label" weight="400" color="inkMuted">
            <Text variant="label" weight="600">
              {description}
            </Text>
            {` · ${particulars}`}
          </Text>
        </Column>
        {category && <CategoryChip transactionId={id} category={category} />}
      </Column>
    </ConfirmationCard>
  );
}

interface CategoryChipProps {
  transactionId: string;
  category: Category;
}

function CategoryChip({ transactionId, category }: CategoryChipProps): ReactNode {
  const api = useApi();
  const sheet = useSheet();
  const change = useAction(({ id }: Category) =>
    api.patch(`/transactions/${transactionId}`, { categoryId: id }),
  );
  const face =
    category.key === FALLBACK_CATEGORY[category.type]
      ? ({ label: 'Escolher categoria', icon: 'pricetag', look: 'brand' } as const)
      : {
          label: category.name,
          spokenLabel: `Categoria: ${category.name}`,
          ...categoryEmblem(category.look),
        };
  return (
    <>
      <Chip {...face} opens onPress={sheet.open} />
      <CategorySheet
        {...sheet.props}
        type={category.type}
        selectedId={category.id}
        onPick={change.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -space.xs, marginBottom: space.xs },
});
