import type { Capture } from '@foiquanto/contracts/capture';
import { applyChanges } from '@foiquanto/domain/drafts';
import { formatMoney } from '@foiquanto/domain/money';
import { capitalize } from '@foiquanto/domain/text';
import {
  TRANSACTION_TYPES,
  type Draft,
  type TransactionType,
} from '@foiquanto/domain/transactions';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../services/signed-in.ts';
import { SegmentsField } from '../../ui/forms/ChoiceField.tsx';
import type { Form } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { FigureField } from '../../ui/forms/MoneyField.tsx';
import { Column } from '../../ui/Layout.tsx';
import { useCategories } from '../categories/queries.ts';
import { CaptureActions } from '../receipts/CaptureActions.tsx';
import { ReceiptCard } from '../receipts/ReceiptCard.tsx';
import { TYPE_NAMES } from '../transactions/labels.ts';
import { DetailFields } from './DetailFields.tsx';
import { formSchema } from './form-schema.ts';

const TYPES = TRANSACTION_TYPES.map((value) => ({ value, label: capitalize(TYPE_NAMES[value]) }));

const AS_TYPED = { shouldDirty: true };

function saveLabel(type: TransactionType, amountCents: number): string {
  const label = `Salvar ${TYPE_NAMES[type]}`;
  return amountCents > 0 ? `${label} · ${formatMoney(amountCents)}` : label;
}

/** Fields that the user has not touched follow `before`, should it change elsewhere meanwhile. */
function useDraftForm(before: Draft): Form<Draft> {
  const today = useToday();
  const { data: categories = [] } = useCategories();
  return useForm({
    resolver: zodResolver(formSchema({ today, categories, before })),
    values: before,
    resetOptions: { keepDirtyValues: true },
  });
}

interface TransactionFormProps {
  title: string;
  before: Draft;
  prefill?: Capture | null;
  /** What the user should know before filling it in. */
  notice?: ReactNode;
  onSave: (draft: Draft) => Promise<unknown>;
  onDelete?: () => Promise<boolean>;
}

export function TransactionForm({
  title,
  before,
  prefill = null,
  notice,
  onSave,
  onDelete,
}: TransactionFormProps): ReactNode {
  const form = useDraftForm(before);
  const { control, setValue, setValues } = form;
  const [type, amountCents, receiptKey] = useWatch({
    control,
    name: ['type', 'amountCents', 'receiptKey'],
  });
  const [capture, setCapture] = useState(prefill);

  useEffect(() => {
    if (capture) setValues((typed) => applyChanges(typed, capture.fields), AS_TYPED);
  }, [capture, setValues]);

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={capture ? 'Confirmar' : saveLabel(type, amountCents)}
      onSubmit={onSave}
      onDelete={onDelete}
    >
      {notice}
      <SegmentsField control={control} name="type" label="Tipo" options={TYPES} />
      <Column gap="m">
        <FigureField
          control={control}
          name="amountCents"
          label="Foi quanto?"
          autoFocus={before.amountCents === 0 && prefill === null}
        />
        <CaptureActions capture={capture} onCapture={setCapture} />
      </Column>
      <DetailFields control={control} before={before} />
      {receiptKey !== null && (
        <ReceiptCard
          receiptKey={receiptKey}
          onRemove={() => setValue('receiptKey', null, AS_TYPED)}
        />
      )}
    </FormScreen>
  );
}
