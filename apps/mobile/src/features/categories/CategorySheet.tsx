import type { Category } from '@foiquanto/contracts/categories';
import type { CategoryType } from '@foiquanto/domain/categories';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { Sheet, type SheetProps } from '../../ui/sheets/Sheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { categoryOption } from './labels.ts';
import { NewCategoryForm } from './NewCategoryForm.tsx';
import { useCategories } from './queries.ts';

interface CategorySheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  type?: CategoryType;
  selectedId?: string | null;
  onPick: (category: Category) => void;
}

export function CategorySheet({
  type = 'expense',
  selectedId,
  onPick,
  ...sheet
}: CategorySheetProps): ReactNode {
  const { data: categories = [] } = useCategories();
  const creation = useSheet();
  const offered = categories.filter((category) => category.type === type);

  function pick(id: string): void {
    const picked = offered.find((category) => category.id === id);
    if (picked) onPick(picked);
  }

  function pickCreated(category: Category): void {
    creation.props.onClose();
    sheet.onClose();
    onPick(category);
  }

  return (
    <>
      <OptionSheet
        {...sheet}
        title="Categoria"
        options={offered.map(categoryOption)}
        value={selectedId ?? undefined}
        onPick={pick}
      >
        <Row icon="add" look="brand" title="Nova categoria" onPress={creation.open} />
      </OptionSheet>
      <Sheet {...creation.props} title="Nova categoria">
        <NewCategoryForm type={type} onCreated={pickCreated} />
      </Sheet>
    </>
  );
}
