import { categorySchema, newCategorySchema, type Category } from '@foiquanto/contracts/categories';
import {
  CATEGORY_KEYS,
  FALLBACK_CATEGORY,
  SYSTEM_CATEGORIES,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSignedIn } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSchemaForm, useSubmit } from '../../ui/forms/form.ts';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Tap } from '../../ui/Tap.tsx';
import { radius, useColors } from '../../ui/theme.ts';
import { categoryEmblem, Tile } from '../../ui/Tile.tsx';

interface NewCategoryFormProps {
  type: CategoryType;
  onCreated: (category: Category) => void;
}

export function NewCategoryForm({ type, onCreated }: NewCategoryFormProps): ReactNode {
  const { api, refresh } = useSignedIn();
  const form = useSchemaForm(newCategorySchema.required(), {
    name: '',
    type,
    look: FALLBACK_CATEGORY[type],
  });
  const { control } = form;
  const { value: look, onChange: setLook } = useController({ control, name: 'look' }).field;

  const submit = useSubmit(form, async (values) => {
    const category = await api.post('/categories', values, categorySchema);
    // Whoever picks it looks it up in the list.
    await refresh();
    onCreated(category);
  });

  return (
    <>
      <Group>
        <TextField
          control={control}
          name="name"
          label="Nome"
          {...categoryEmblem(look)}
          placeholder="Ex.: Filhos"
          autoComplete="off"
        />
      </Group>
      <LookPicker value={look} onChange={setLook} />
      <FormError control={control} />
      <Button label="Criar categoria" busy={submit.busy} onPress={submit.run} />
    </>
  );
}

interface LookPickerProps {
  value: CategoryKey;
  onChange: (look: CategoryKey) => void;
}

function LookPicker({ value, onChange }: LookPickerProps): ReactNode {
  const { brandText } = useColors();
  return (
    <Inline wrap role="radiogroup" aria-label="Ícone e cor" style={styles.looks}>
      {CATEGORY_KEYS.map((look) => (
        <Tap
          key={look}
          role="radio"
          aria-label={`Ícone de ${SYSTEM_CATEGORIES[look].name}`}
          aria-checked={look === value}
          onPress={() => onChange(look)}
          style={[styles.ring, look === value && { borderColor: brandText }]}
        >
          <Tile {...categoryEmblem(look)} />
        </Tap>
      ))}
    </Inline>
  );
}

const SIX_LOOKS_WIDE = 328;

const styles = StyleSheet.create({
  looks: { alignSelf: 'center', justifyContent: 'center', maxWidth: SIX_LOOKS_WIDE },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.tile + 4 },
});
