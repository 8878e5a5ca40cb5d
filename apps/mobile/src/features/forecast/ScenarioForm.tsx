import { amountCentsSchema } from '@foiquanto/contracts/common';
import { newScenarioSchema, type NewScenario, type Scenario } from '@foiquanto/contracts/forecast';
import { monthOf } from '@foiquanto/domain/calendar';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useToday } from '../../services/signed-in.ts';
import { MonthField, SegmentsField } from '../../ui/forms/ChoiceField.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { FigureField } from '../../ui/forms/MoneyField.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { useRecordWrites } from '../planning/record-writes.ts';
import { useScenarios } from './queries.ts';

const SIGNS = [
  { value: -1, label: 'Gasto' },
  { value: 1, label: 'Ganho ou economia' },
];

const formSchema = newScenarioSchema
  .extend({
    sign: z.number(),
    monthlyDeltaCents: amountCentsSchema,
    months: z.string().transform(Number).pipe(newScenarioSchema.shape.months),
  })
  .transform(({ sign, ...scenario }) => ({
    ...scenario,
    monthlyDeltaCents: sign * scenario.monthlyDeltaCents,
  }));

function toFields({
  name,
  startMonth,
  months,
  monthlyDeltaCents,
}: NewScenario): z.input<typeof formSchema> {
  return {
    name,
    startMonth,
    months: String(months),
    sign: monthlyDeltaCents > 0 ? 1 : -1,
    monthlyDeltaCents: Math.abs(monthlyDeltaCents),
  };
}

export function ScenarioForm({ scenario }: { scenario?: Scenario }): ReactNode {
  const blank = { name: '', monthlyDeltaCents: 0, startMonth: monthOf(useToday()), months: 6 };
  const form = useSchemaForm(formSchema, toFields(scenario ?? blank));
  const { control } = form;
  const writes = useRecordWrites('/scenarios', scenario?.id, {
    title: 'Excluir cenário?',
    message: 'Ele deixa de contar na previsão.',
  });
  return (
    <FormScreen title={scenario ? 'Editar cenário' : 'Novo cenário'} form={form} {...writes}>
      <SegmentsField control={control} name="sign" label="Tipo" options={SIGNS} />
      <FigureField
        control={control}
        name="monthlyDeltaCents"
        label="Quanto por mês?"
        autoFocus={!scenario}
      />
      <Group>
        <TextField
          control={control}
          name="name"
          label="Nome"
          icon="text"
          placeholder="Ex.: Academia"
        />
        <MonthField control={control} name="startMonth" label="Começa em" />
        <TextField
          control={control}
          name="months"
          label="Duração em meses"
          icon="repeat"
          keyboardType="number-pad"
        />
      </Group>
    </FormScreen>
  );
}

export function EditScenarioScreen(): ReactNode {
  return (
    <RecordScreen title="Editar cenário" list={useScenarios()}>
      {(scenario) => <ScenarioForm scenario={scenario} />}
    </RecordScreen>
  );
}
