import { Stack, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAction } from '../action.ts';
import { Button } from '../Button.tsx';
import { goBack } from '../navigation.ts';
import { Screen } from '../Screen.tsx';
import { confirm } from '../sheets/confirm.tsx';
import { FormError } from './Errors.tsx';
import { useSubmit, type Form } from './form.ts';

const DISCARD = {
  title: 'Descartar alterações?',
  message: 'O que você preencheu não foi salvo.',
  label: 'Descartar',
};

/** Asks before a changed form is left, by any way. Gives the way out that does not ask. */
function useDiscardGuard(changed: boolean, leave: () => void): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(changed, ({ data }) => {
    if (finished.current) return navigation.dispatch(data.action);
    void confirm(DISCARD).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });

  return () => {
    finished.current = true;
    // A slow save may end after the user has already left.
    if (navigation.isFocused()) leave();
  };
}

interface FormScreenProps<Values extends FieldValues, Valid> {
  title: string;
  form: Form<Values, Valid>;
  submitLabel?: string;
  onSubmit: (values: Valid) => Promise<unknown>;
  /** Adds Excluir at the end. It says whether the record was deleted. */
  onDelete?: () => Promise<boolean>;
  /** Where a save or a deletion leads. Back, unless told otherwise. */
  onDone?: () => void;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Valid>({
  title,
  form,
  submitLabel = 'Salvar',
  onSubmit,
  onDelete,
  onDone = goBack,
  children,
}: FormScreenProps<Values, Valid>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const finish = useDiscardGuard(isDirty, onDone);

  const submit = useSubmit(form, async (values) => {
    await onSubmit(values);
    finish();
  });
  const remove = useAction(async () => {
    if (await onDelete?.()) finish();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
    </>
  );
  return (
    <Screen title={title} exit="close" footer={footer}>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {children}
      {onDelete && (
        <Button kind="destructive" label="Excluir" busy={remove.busy} onPress={remove.run} />
      )}
    </Screen>
  );
}
