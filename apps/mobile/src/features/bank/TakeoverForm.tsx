import type { Connection, TakeoverOffer } from '@foiquanto/contracts/bank';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApi } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { ChoiceField } from '../../ui/forms/ChoiceField.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSchemaForm, useSubmit } from '../../ui/forms/form.ts';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import type { Option } from '../../ui/options.ts';
import { TYPE_LABELS } from '../accounts/labels.ts';

const NEW_ACCOUNT = 'new';

// No answer is assumed, since either wrong one would spoil the user's totals.
const formSchema = z.object({
  choices: z.array(
    z.object({ externalId: z.string(), accountId: z.string().min(1, 'Escolha uma opção.') }),
  ),
});

function optionsFor({ candidates }: TakeoverOffer): Option<string>[] {
  return [
    ...candidates.map(({ id, name }) => ({ value: id, label: `Juntar com ${name}` })),
    { value: NEW_ACCOUNT, label: 'Adicionar à parte' },
  ];
}

export function TakeoverForm({ connection }: { connection: Connection }): ReactNode {
  const api = useApi();
  const { id, offers } = connection;
  const form = useSchemaForm(formSchema, {
    choices: offers.map(({ externalId }) => ({ externalId, accountId: '' })),
  });
  const submit = useSubmit(form, ({ choices }) => {
    const takeovers = choices.filter(({ accountId }) => accountId !== NEW_ACCOUNT);
    return api.post(`/connections/${id}/accounts`, { takeovers });
  });

  return (
    <Column gap="l">
      <Group>
        {offers.map((offer, index) => (
          <ChoiceField
            key={offer.externalId}
            control={form.control}
            name={`choices.${index}.accountId`}
            label={offer.name}
            icon={TYPE_LABELS[offer.type].icon}
            options={optionsFor(offer)}
          />
        ))}
      </Group>
      <FormError control={form.control} />
      <Button label="Confirmar" busy={submit.busy} onPress={submit.run} />
    </Column>
  );
}
