import { daySchema } from '@foiquanto/contracts/common';
import { monthOf, type Period } from '@foiquanto/domain/calendar';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useToday } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { DateField } from '../../ui/forms/DateField.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { Group } from '../../ui/Group.tsx';

const rangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'O fim não pode vir antes do início.',
  });

interface RangeFormProps {
  /** This month so far, unless told otherwise. */
  initial?: Period;
  onPick: (period: Period) => void;
}

export function RangeForm({ initial, onPick }: RangeFormProps): ReactNode {
  const today = useToday();
  const { control, handleSubmit } = useSchemaForm(
    rangeSchema,
    initial ?? { from: `${monthOf(today)}-01`, to: today },
  );
  const submit = handleSubmit((period) => onPick(period));
  return (
    <>
      <Group>
        <DateField control={control} name="from" label="De" />
        <DateField control={control} name="to" label="Até" />
      </Group>
      <Button label="Aplicar" onPress={() => void submit()} />
    </>
  );
}
