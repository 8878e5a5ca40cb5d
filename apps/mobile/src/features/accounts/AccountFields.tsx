import type { Account } from '@foiquanto/contracts/accounts';
import { ACCOUNT_KINDS, ACCOUNT_TYPES, isCard } from '@foiquanto/domain/accounts';
import { dateLabel } from '@foiquanto/domain/day-labels';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../services/signed-in.ts';
import { ChoiceField, ToggleField } from '../../ui/forms/ChoiceField.tsx';
import type { FormControl } from '../../ui/forms/form.ts';
import { MoneyField } from '../../ui/forms/MoneyField.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Section } from '../../ui/Section.tsx';
import type { AccountValues } from './account-form.ts';
import { KIND_LABELS, TYPE_LABELS } from './labels.ts';

const TYPES = ACCOUNT_TYPES.map((value) => ({ value, ...TYPE_LABELS[value] }));
const KINDS = ACCOUNT_KINDS.map((value) => ({ value, ...KIND_LABELS[value] }));

const CARD_WORDS = { amount: 'Fatura em aberto', reversed: 'É crédito a meu favor' };
const ACCOUNT_WORDS = { amount: 'Saldo', reversed: 'O saldo é negativo' };

interface AccountFieldsProps {
  control: FormControl<AccountValues>;
  /** The one being edited, if any. */
  account?: Account;
}

export function AccountFields({ control, account }: AccountFieldsProps): ReactNode {
  const isManual = account?.source !== 'openFinance';
  return (
    <>
      <Group>
        <TextField
          control={control}
          name="name"
          label="Nome"
          icon="text"
          placeholder="Ex.: Nubank"
          autoCapitalize="words"
          autoComplete="off"
        />
        {isManual && <ChoiceField control={control} name="type" label="Tipo" options={TYPES} />}
        <ChoiceField control={control} name="kind" label="Uso" options={KINDS} />
      </Group>
      {isManual && <OpeningBalance control={control} account={account} />}
    </>
  );
}

function OpeningBalance({ control, account }: AccountFieldsProps): ReactNode {
  const today = useToday();
  const [type, cents] = useWatch({ control, name: ['type', 'openingBalanceCents'] });
  const words = isCard({ type }) ? CARD_WORDS : ACCOUNT_WORDS;
  const when = account ? `em ${dateLabel(account.openedOn, today)}` : 'hoje';
  return (
    <Section footnote="Transações de dias anteriores entram nos gastos, mas não mudam o saldo.">
      <Group>
        <MoneyField
          control={control}
          name="openingBalanceCents"
          label={`${words.amount} ${when}`}
          icon="cash"
        />
        {cents > 0 && (
          <ToggleField
            control={control}
            name="reversed"
            label={words.reversed}
            icon="swap-vertical"
          />
        )}
      </Group>
    </Section>
  );
}
