import { goalFieldsSchema, type Goal } from '@foiquanto/contracts/goals';
import { addMonths } from '@foiquanto/domain/calendar';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { DateField } from '../../ui/forms/DateField.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { FigureField, MoneyField } from '../../ui/forms/MoneyField.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { useRecordWrites } from '../planning/record-writes.ts';
import { useGoals } from './queries.ts';

export function GoalForm({ goal }: { goal?: Goal }): ReactNode {
  const blank = { name: '', targetCents: 0, savedCents: 0, deadline: addMonths(useToday(), 12) };
  const form = useSchemaForm(goalFieldsSchema, goal ?? blank);
  const { control } = form;
  const writes = useRecordWrites('/goals', goal?.id, {
    title: 'Excluir meta?',
    message: 'O saldo das suas contas não muda.',
  });
  return (
    <FormScreen title={goal ? 'Editar meta' : 'Nova meta'} form={form} {...writes}>
      <FigureField
        control={control}
        name="targetCents"
        label="Quanto quer juntar?"
        autoFocus={!goal}
      />
      <Group>
        <TextField
          control={control}
          name="name"
          label="Nome"
          icon="text"
          placeholder="Ex.: Viagem de férias"
        />
        <DateField control={control} name="deadline" label="Prazo" />
        <MoneyField control={control} name="savedCents" label="Já guardado" icon="wallet" />
      </Group>
    </FormScreen>
  );
}

export function EditGoalScreen(): ReactNode {
  return (
    <RecordScreen title="Editar meta" list={useGoals()}>
      {(goal) => <GoalForm goal={goal} />}
    </RecordScreen>
  );
}
