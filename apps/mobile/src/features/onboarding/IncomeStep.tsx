import { amountCentsSchema } from '@foiquanto/contracts/common';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSignedIn } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSchemaForm, useSubmit } from '../../ui/forms/form.ts';
import { FigureField } from '../../ui/forms/MoneyField.tsx';
import { Step } from './Step.tsx';

const incomeSchema = z.object({ monthlyIncomeCents: amountCentsSchema });

interface IncomeStepProps {
  onBack: () => void;
  onNext: () => void;
}

export function IncomeStep({ onBack, onNext }: IncomeStepProps): ReactNode {
  const { api, user } = useSignedIn();
  const form = useSchemaForm(incomeSchema, { monthlyIncomeCents: user.monthlyIncomeCents ?? 0 });
  const save = useSubmit(form, async (changes) => {
    await api.patch('/me', changes);
    onNext();
  });
  return (
    <Step
      number={2}
      question="Quanto você recebe por mês?"
      reason="Um valor aproximado já ajuda a planejar metas e medir sua saúde financeira."
      onBack={onBack}
      buttons={
        <>
          <FormError control={form.control} />
          <Button label="Continuar" busy={save.busy} onPress={save.run} />
          <Button label="Pular" kind="link" onPress={onNext} />
        </>
      }
    >
      <FigureField
        control={form.control}
        name="monthlyIncomeCents"
        label="Renda mensal"
        autoFocus
      />
    </Step>
  );
}
