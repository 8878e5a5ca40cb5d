import type { CategoryType } from '@foiquanto/domain/categories';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerRow } from '../../ui/forms/FieldRow.tsx';
import type { FieldProps } from '../../ui/forms/form.ts';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { categoryEmblem, type Emblem } from '../../ui/Tile.tsx';
import { CategorySheet } from './CategorySheet.tsx';
import { useCategories } from './queries.ts';

interface CategoryFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, string>,
  'control' | 'name'
> {
  type?: CategoryType;
}

export function CategoryField<Values extends FieldValues>({
  control,
  name,
  type = 'expense',
}: CategoryFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { data: categories = [] } = useCategories();
  const sheet = useSheet();
  const chosen = categories.find(
    (category) => category.id === field.value && category.type === type,
  );
  const emblem: Emblem = chosen ? categoryEmblem(chosen.look) : { icon: 'pricetag' };
  return (
    <>
      <PickerRow
        {...emblem}
        label="Categoria"
        text={chosen?.name}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <CategorySheet
        {...sheet.props}
        type={type}
        selectedId={chosen?.id}
        onPick={(category) => field.onChange(category.id)}
      />
    </>
  );
}
