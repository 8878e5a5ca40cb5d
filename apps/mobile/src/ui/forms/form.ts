import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, isPlanLimit, messageOf } from '../../services/api-error.ts';
import { useAction, type Action } from '../action.ts';
import { haptics } from '../haptics.ts';
import type { Emblem } from '../Tile.tsx';

/** `Values` is what the fields hold, and `Valid` what the schema makes of them. */
export type Form<Values extends FieldValues, Valid = Values> = UseFormReturn<
  Values,
  unknown,
  Valid
>;

export type FormControl<Values extends FieldValues> = Control<Values, unknown, unknown>;

export interface FieldProps<Values extends FieldValues, Value> extends Partial<Emblem> {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value | null | undefined>;
  label: string;
}

export function useSchemaForm<Values extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): Form<Values, Valid> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

function showRefusal<Values extends FieldValues, Valid>(
  form: Form<Values, Valid>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const place = field && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
  form.setError(place, { message: messageOf(error) });
}

/** Checks the fields, then saves. A refusal shows at the field it names, or as the form's error. */
export function useSubmit<Values extends FieldValues, Valid>(
  form: Form<Values, Valid>,
  save: (values: Valid) => Promise<unknown>,
): Action<[]> {
  async function saveValid(values: Valid): Promise<void> {
    try {
      await save(values);
      haptics.success();
    } catch (error) {
      if (isPlanLimit(error)) throw error;
      haptics.warning();
      showRefusal(form, error);
    }
  }

  return useAction(() => form.handleSubmit(saveValid, haptics.warning)());
}
